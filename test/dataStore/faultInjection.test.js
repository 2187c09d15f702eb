import {
  buildArgumentMap,
  buildChainMap,
  buildRecordSet,
} from '../support/builders';
import {INJECTED_ERROR} from '../support/faultyConnection';
import {readAllRecords} from '../support/recordSets';
import {openSampleSqliteStore} from './openSampleSqliteStore';
import {questionId, UNDOABLE_CASES, WRITE_CASES} from './sampleLibrary';

// Fills every table, and needs two batches of points.
const IMPORTED_RECORDS = buildRecordSet(
  buildChainMap(100),
  buildArgumentMap({
    question: {id: 'decided'},
    points: [{id: 'decidedRoot'}],
    tasks: [{id: 'decidedTask'}],
    decision: {},
  }),
);

// `prepareWrite(dataStore)` runs any setup and resolves with the write.
const CASES = [
  ...[
    ...WRITE_CASES,
    {
      name: 'importRecords',
      method: 'importRecords',
      input: {records: IMPORTED_RECORDS},
    },
  ].map(({name, method, input}) => ({
    name,
    prepareWrite: async dataStore => () => dataStore[method](input),
  })),
  ...UNDOABLE_CASES.map(({name, method, input}) => ({
    name: `undo of ${name}`,
    prepareWrite: async dataStore => {
      const {previousRecords} = await dataStore[method](input);
      return () => dataStore.restoreRecords({questionId, previousRecords});
    },
  })),
  {
    name: 'saveSetting',
    prepareWrite: async dataStore => {
      await dataStore.saveSetting({key: 'key', value: 'first'});
      return () => dataStore.saveSetting({key: 'key', value: 'second'});
    },
  },
];

// Reads through the same connection, which would show uncommitted changes.
const readContents = async dataStore => ({
  records: await readAllRecords(dataStore),
  setting: await dataStore.getSetting('key'),
});

const prepareCase = async prepareWrite => {
  const testStore = await openSampleSqliteStore();
  return {...testStore, write: await prepareWrite(testStore.dataStore)};
};

const listWriteStatements = async prepareWrite => {
  const {connection, write} = await prepareCase(prepareWrite);
  const startIndex = connection.statements.length;
  await write();
  return connection.statements.slice(startIndex);
};

describe.each(CASES)('$name', ({prepareWrite}) => {
  test('runs in exactly one transaction', async () => {
    const statements = await listWriteStatements(prepareWrite);

    expect(statements.lastIndexOf('BEGIN')).toBe(0);
    expect(statements.indexOf('COMMIT')).toBe(statements.length - 1);
  });

  test.each([
    ['fails', {shouldRollBack: false}],
    ['fails and SQLite rolls back', {shouldRollBack: true}],
  ])(
    'changes nothing and succeeds on retry when any statement %s',
    async (_, faultOptions) => {
      const statements = await listWriteStatements(prepareWrite);

      for (const index of statements.keys()) {
        const {dataStore, connection, write} = await prepareCase(prepareWrite);
        const previousContents = await readContents(dataStore);
        connection.failStatement(index, faultOptions);

        await expect(write()).rejects.toBe(INJECTED_ERROR);
        expect(await readContents(dataStore)).toEqual(previousContents);

        await write();
        expect(await readContents(dataStore)).not.toEqual(previousContents);
        await connection.close();
      }
    },
  );
});

test('a read queued behind a failing write sees none of its changes', async () => {
  const {dataStore, connection} = await openSampleSqliteStore();
  const previousSummaries = await dataStore.listQuestionSummaries();
  // createQuestion's statement 2 follows the insertion of the question.
  connection.failStatement(2);

  const results = await Promise.allSettled([
    dataStore.createQuestion({title: 'Move?'}),
    dataStore.listQuestionSummaries(),
  ]);

  expect(results).toEqual([
    {status: 'rejected', reason: INJECTED_ERROR},
    {status: 'fulfilled', value: previousSummaries},
  ]);
});

test('an error in onProgress rolls the import back', async () => {
  const {dataStore} = await openSampleSqliteStore();
  const previousContents = await readContents(dataStore);
  const onProgress = () => {
    throw INJECTED_ERROR;
  };

  await expect(
    dataStore.importRecords({records: IMPORTED_RECORDS, onProgress}),
  ).rejects.toBe(INJECTED_ERROR);

  expect(await readContents(dataStore)).toEqual(previousContents);
});
