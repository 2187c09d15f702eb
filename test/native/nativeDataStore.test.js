import {ErrorCode} from 'domain/errorCodes';
import {createSqliteDataStore} from 'services/database/sqliteDataStore';
import {buildRecordSet, buildWideMap} from '../support/builders';
import {
  createAndroidConnection,
  failNextCall,
} from './support/createAndroidConnection';

const createDataStore = async file => {
  const {connection, nativeModule} = await createAndroidConnection(file);
  const dataStore = createSqliteDataStore({connection});
  return {connection, nativeModule, dataStore};
};

const openDataStoreWithQuestion = async file => {
  const context = await createDataStore(file);
  await context.dataStore.open();
  const {savedRecords} = await context.dataStore.createQuestion({
    title: 'Repair the washer',
  });
  return {...context, question: savedRecords.questions[0]};
};

// The notes are longer than a database page, so the file has to grow.
const createLongPoint = ({dataStore, question}) =>
  dataStore.createPoint({
    questionId: question.id,
    parentPointId: question.rootPointId,
    kind: 'support',
    fields: {
      text: 'It is cheaper',
      importance: 3,
      sourceCaption: '',
      notes: 'n'.repeat(4000),
    },
  });

const exportAllRecords = ({dataStore}) =>
  dataStore.exportRecords({questionId: null});

test('reads a contributor snapshot larger than the cursor window', async () => {
  const reasonCount = 1200;
  // 2,000 bytes per reason in UTF-8.
  const argumentMap = buildWideMap(reasonCount, {text: '😀'.repeat(500)});
  const {dataStore} = await createDataStore();
  await dataStore.open();
  await dataStore.importRecords({records: buildRecordSet(argumentMap)});
  await dataStore.saveDecision({
    questionId: argumentMap.question.id,
    fields: {choice: 'Accept', rationale: '', reviewDueDate: null},
  });

  const {decisions} = await exportAllRecords({dataStore});

  expect(decisions[0].contributorSnapshot).toHaveLength(reasonCount);
});

describe('a full disk', () => {
  // SQLite raises a limit below the file's size to that size.
  const fillDisk = ({connection}) =>
    connection.execute('PRAGMA max_page_count = 1');

  test('fails the write and leaves the records unchanged', async () => {
    const context = await openDataStoreWithQuestion();
    const recordsBefore = await exportAllRecords(context);
    await fillDisk(context);

    await expect(createLongPoint(context)).rejects.toThrow('disk is full');

    expect(await exportAllRecords(context)).toEqual(recordsBefore);
  });

  test('commits the next write once there is space', async () => {
    const file = {};
    const context = await openDataStoreWithQuestion(file);
    await fillDisk(context);
    await expect(createLongPoint(context)).rejects.toThrow('disk is full');

    await context.connection.execute('PRAGMA max_page_count = 1000');
    await createLongPoint(context);
    await context.connection.close();

    const relaunchedContext = await createDataStore(file);
    await relaunchedContext.dataStore.open();
    expect((await exportAllRecords(relaunchedContext)).points).toHaveLength(2);
  });
});

describe('a failed open', () => {
  test('succeeds on retry', async () => {
    const {dataStore, nativeModule} = await createDataStore();
    failNextCall(nativeModule, 'open', 'disk I/O error');
    await expect(dataStore.open()).rejects.toThrow('disk I/O error');

    await dataStore.open();

    expect(await dataStore.listQuestionSummaries()).toEqual([]);
  });

  test('reports a file that is not a database as corrupt', async () => {
    const {dataStore} = await createDataStore({
      bytes: new Uint8Array(8192).fill(7),
    });

    await expect(dataStore.open()).rejects.toMatchObject({
      code: ErrorCode.DATABASE_CORRUPT,
    });
  });

  test('reports a database from a newer version', async () => {
    const file = {};
    const {connection} = await openDataStoreWithQuestion(file);
    await connection.execute('PRAGMA user_version = 1000');
    await connection.close();
    const {dataStore} = await createDataStore(file);

    await expect(dataStore.open()).rejects.toMatchObject({
      code: ErrorCode.DATABASE_TOO_NEW,
    });
  });
});

describe('a write that fails after it inserted the point', () => {
  const rejectLinkInserts = ({connection}) =>
    connection.execute(
      `CREATE TRIGGER rejectLink BEFORE INSERT ON link
      BEGIN SELECT RAISE(ABORT, 'link rejected'); END`,
    );

  test('is rolled back', async () => {
    const context = await openDataStoreWithQuestion();
    const recordsBefore = await exportAllRecords(context);
    await rejectLinkInserts(context);

    await expect(createLongPoint(context)).rejects.toThrow('link rejected');

    expect(await exportAllRecords(context)).toEqual(recordsBefore);
  });

  test('is invisible to a read issued during it', async () => {
    const context = await openDataStoreWithQuestion();
    await rejectLinkInserts(context);
    const {nativeModule, dataStore} = context;
    const executeBatch = nativeModule.backgroundExecuteSqlBatch;
    let readResult;
    nativeModule.backgroundExecuteSqlBatch = (batch, ...callbacks) => {
      executeBatch(batch, ...callbacks);
      if (batch.executes[0].sql.startsWith('INSERT INTO point')) {
        readResult = dataStore.listQuestionSummaries();
      }
    };

    await expect(createLongPoint(context)).rejects.toThrow('link rejected');

    expect(await readResult).toMatchObject([{pointCount: 1}]);
  });
});

test('a read issued before a write resolves returns the whole write', async () => {
  const context = await openDataStoreWithQuestion();

  const [, summaries] = await Promise.all([
    createLongPoint(context),
    context.dataStore.listQuestionSummaries(),
  ]);

  expect(summaries).toMatchObject([{pointCount: 2, forTotal: 3}]);
});
