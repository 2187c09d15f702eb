import initSqlJs from 'sql.js';
import {ErrorCode} from 'domain/errorCodes';
import {SCHEMA_VERSION} from 'services/database/migrations';
import {createSqliteDataStore} from 'services/database/sqliteDataStore';
import {createSqlJsConnection} from '../../dev/sqlJsConnection';
import {readAllRecords, sortRecordSet} from '../support/recordSets';
import {
  createSqliteTestStore,
  createTestConnection,
  reopenSqliteTestStore,
} from '../support/sqliteTestStore';
import {openSampleSqliteStore} from './openSampleSqliteStore';
import {SAMPLE_RECORDS} from './sampleLibrary';

const PAGE_SIZE = 4096;
const HEADER_SIZE = 100;

const createSampleBytes = async () => {
  const {connection} = await openSampleSqliteStore();
  return connection.exportBytes();
};

const createNewerBytes = async () => {
  const {connection} = await openSampleSqliteStore();
  await connection.execute(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  return connection.exportBytes();
};

const defineCorruption = (name, corruptBytes) => ({
  name,
  code: ErrorCode.DATABASE_CORRUPT,
  createBytes: async () => corruptBytes(await createSampleBytes()),
});

const REFUSED_FILES = [
  defineCorruption('an overwritten header', bytes => bytes.fill(7, 0, 16)),
  defineCorruption('an overwritten schema page', bytes =>
    bytes.fill(7, HEADER_SIZE, PAGE_SIZE),
  ),
  defineCorruption('an overwritten table page', bytes =>
    bytes.fill(7, PAGE_SIZE, 2 * PAGE_SIZE),
  ),
  defineCorruption('an overwritten last page', bytes =>
    bytes.fill(0, bytes.length - PAGE_SIZE),
  ),
  defineCorruption('a missing second half', bytes =>
    bytes.slice(0, bytes.length / 2),
  ),
  {
    name: 'a newer schema version',
    code: ErrorCode.DATABASE_TOO_NEW,
    createBytes: createNewerBytes,
  },
];

/**
 * sql.js cannot export a corrupt database. It does use a Buffer as the file's
 * storage without copying it, so that Buffer shows the raw contents.
 */
const createStoreOnFile = async bytes => {
  const {Database} = await initSqlJs();
  const fileBuffer = Buffer.from(bytes);
  const connection = createSqlJsConnection({
    openDatabase: () => new Database(fileBuffer),
  });
  return {
    dataStore: createSqliteDataStore({connection}),
    isFileUnchanged: () => fileBuffer.equals(bytes),
  };
};

const attemptOpenAndWrite = dataStore =>
  Promise.allSettled([
    dataStore.open(),
    dataStore.createQuestion({title: 'Move?'}),
  ]);

describe.each(REFUSED_FILES)('a file with $name', ({code, createBytes}) => {
  test(`gives ${code} on every attempt`, async () => {
    const {dataStore} = await createStoreOnFile(await createBytes());

    await expect(dataStore.open()).rejects.toMatchObject({code});
    await expect(dataStore.open()).rejects.toMatchObject({code});
  });

  test('is unchanged, byte for byte, after an open and a write', async () => {
    const bytes = await createBytes();
    const {dataStore, isFileUnchanged} = await createStoreOnFile(bytes);

    await attemptOpenAndWrite(dataStore);

    expect(isFileUnchanged()).toBe(true);
  });
});

test('an intact file is changed by the same open and write', async () => {
  const bytes = await createSampleBytes();
  const {dataStore, isFileUnchanged} = await createStoreOnFile(bytes);

  await attemptOpenAndWrite(dataStore);

  expect(isFileUnchanged()).toBe(false);
});

test('keeps every record across a restart', async () => {
  const testStore = await openSampleSqliteStore();

  const {dataStore} = await reopenSqliteTestStore(testStore);

  expect(await readAllRecords(dataStore)).toEqual(
    sortRecordSet(SAMPLE_RECORDS),
  );
});

test('does not write to a database of the current version', async () => {
  const bytes = await createSampleBytes();
  const {dataStore, isFileUnchanged} = await createStoreOnFile(bytes);

  await dataStore.open();

  expect(isFileUnchanged()).toBe(true);
});

test('rejects a read before open()', async () => {
  const {dataStore} = createSqliteTestStore();

  await expect(dataStore.listQuestionSummaries()).rejects.toThrow('not open');
});

test('succeeds on retry after the connection failed to open', async () => {
  const connection = createTestConnection();
  const open = jest
    .fn(connection.open)
    .mockRejectedValueOnce(new Error('disk I/O error'));
  const dataStore = createSqliteDataStore({connection: {...connection, open}});
  await expect(dataStore.open()).rejects.toThrow('disk I/O error');

  await dataStore.open();

  expect(await dataStore.listQuestionSummaries()).toEqual([]);
});

test('refuses a connection that ignores PRAGMA foreign_keys', async () => {
  const connection = createTestConnection();
  const execute = async (sql, parameters) =>
    sql === 'PRAGMA foreign_keys = ON'
      ? []
      : connection.execute(sql, parameters);
  const dataStore = createSqliteDataStore({
    connection: {...connection, execute},
  });

  await expect(dataStore.open()).rejects.toThrow('foreign_keys is 0');
});
