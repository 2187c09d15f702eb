import fs from 'fs';
import path from 'path';
import {createRecordSet} from 'domain/records';
import {MIGRATIONS, SCHEMA_VERSION} from 'services/database/migrations';
import fixtureRecords from '../fixtures/databases/records.json';
import {INJECTED_ERROR} from '../support/faultyConnection';
import {readAllRecords, sortRecordSet} from '../support/recordSets';
import {
  createSqliteTestStore,
  openSqliteTestStore,
} from '../support/sqliteTestStore';

const VERSIONS = MIGRATIONS.map((_, index) => index + 1);
const DECISION_VERSION = 2;
const SETTING_VERSION = 3;

const readFixtureBytes = version =>
  fs.readFileSync(
    path.join(__dirname, `../fixtures/databases/version${version}.sqlite`),
  );

const openFixture = version =>
  openSqliteTestStore({bytes: readFixtureBytes(version)});

const getExpectedRecords = version =>
  sortRecordSet({
    ...fixtureRecords,
    decisions: version >= DECISION_VERSION ? fixtureRecords.decisions : [],
  });

const readSchema = async connection => {
  const rows = await connection.execute(
    'SELECT sql FROM sqlite_master WHERE sql IS NOT NULL ORDER BY name',
  );
  return rows.map(({sql}) => sql.replace(/\s+/g, ' '));
};

describe.each(VERSIONS)('the fixture of schema version %i', version => {
  test('opens with all of its records', async () => {
    const {dataStore} = await openFixture(version);

    expect(await readAllRecords(dataStore)).toEqual(
      getExpectedRecords(version),
    );
  });

  test('opens with its settings', async () => {
    const {dataStore} = await openFixture(version);

    expect(await dataStore.getSetting('fixtureKey')).toBe(
      version >= SETTING_VERSION ? 'fixture value' : null,
    );
  });

  test('is searchable with the current normalization', async () => {
    const {dataStore} = await openFixture(version);
    const request = {query: 'STRASSE', cursor: null, pageSize: 10};

    const {matches} = await dataStore.searchPoints(request);

    expect(matches).toMatchObject([{pointId: 'cost', field: 'source'}]);
  });

  test('migrates to the current user_version', async () => {
    const {connection} = await openFixture(version);

    expect(await connection.execute('PRAGMA user_version')).toEqual([
      {user_version: SCHEMA_VERSION},
    ]);
  });

  // Fails when a released migration is edited instead of a new one appended.
  test('migrates to the schema of a new database', async () => {
    const migratedStore = await openFixture(version);
    const newStore = await openSqliteTestStore();

    expect(await readSchema(migratedStore.connection)).toEqual(
      await readSchema(newStore.connection),
    );
  });
});

test.each([
  ['a new database', undefined, createRecordSet()],
  ['the version 1 fixture', readFixtureBytes(1), getExpectedRecords(1)],
])(
  'opening %s succeeds on retry when any statement fails',
  async (_, bytes, expectedRecords) => {
    const {connection: completeRun} = await openSqliteTestStore({bytes});

    for (const index of completeRun.statements.keys()) {
      const {dataStore, connection} = createSqliteTestStore({bytes});
      connection.failStatement(index);
      await expect(dataStore.open()).rejects.toBe(INJECTED_ERROR);

      await dataStore.open();

      expect(await readAllRecords(dataStore)).toEqual(expectedRecords);
    }
  },
);
