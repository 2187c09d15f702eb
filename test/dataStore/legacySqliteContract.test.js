import {createSqliteDataStore} from 'services/database/sqliteDataStore';
import {createLegacySqlJsConnection} from '../support/legacySqlJsConnection';
import {defineDataStoreContract} from './contract';

const connection = createLegacySqlJsConnection();

// This build has a fixed heap, which unclosed databases would exhaust.
afterEach(() => connection.close());

test('runs on SQLite 3.8.7', async () => {
  await connection.open();

  expect(
    await connection.execute('SELECT sqlite_version() AS version'),
  ).toEqual([{version: '3.8.7.4'}]);
});

defineDataStoreContract(options =>
  createSqliteDataStore({connection, ...options}),
);
