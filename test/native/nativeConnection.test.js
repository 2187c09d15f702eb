import {
  createAndroidConnection,
  failNextCall,
} from './support/createAndroidConnection';

const openConnection = async () => {
  const {connection, nativeModule} = await createAndroidConnection();
  await connection.open();
  await connection.execute('CREATE TABLE item (value UNIQUE)');
  return {connection, nativeModule};
};

const insertValue = (connection, value) =>
  connection.execute('INSERT INTO item VALUES (?)', [value]);

const selectValues = connection => connection.execute('SELECT value FROM item');

test.each([
  ['an empty string', ''],
  ['null', null],
  ['an integer', 3],
  ['emoji, Japanese and Arabic', '👩‍👩‍👧 決める قرار'],
])('stores and returns %s', async (description, value) => {
  const {connection} = await openConnection();

  await insertValue(connection, value);

  expect(await selectValues(connection)).toEqual([{value}]);
});

test('resolves with an empty array for a result without rows', async () => {
  const {connection} = await openConnection();

  expect(await selectValues(connection)).toEqual([]);
});

test("rejects with an Error that has SQLite's message", async () => {
  const {connection} = await openConnection();
  await insertValue(connection, 1);

  const error = await insertValue(connection, 1).catch(reason => reason);

  expect(error).toBeInstanceOf(Error);
  expect(error.message).toBe('UNIQUE constraint failed: item.value');
});

test('leaves a transaction open across statements', async () => {
  const {connection} = await openConnection();

  await connection.execute('BEGIN');
  await insertValue(connection, 1);
  await connection.execute('ROLLBACK');

  expect(await selectValues(connection)).toEqual([]);
});

test('sends each statement to the native module alone', async () => {
  const {connection, nativeModule} = await openConnection();
  const executeBatch = jest.spyOn(nativeModule, 'backgroundExecuteSqlBatch');

  await selectValues(connection);

  expect(executeBatch.mock.calls.map(([{executes}]) => executes)).toEqual([
    [expect.objectContaining({sql: 'SELECT value FROM item'})],
  ]);
});

test('rejects when the native module refuses the whole batch', async () => {
  const {connection, nativeModule} = await openConnection();
  failNextCall(nativeModule, 'backgroundExecuteSqlBatch', 'database not open');

  await expect(selectValues(connection)).rejects.toThrow('database not open');
});

test('rejects a failed open with the native message', async () => {
  const {connection, nativeModule} = await createAndroidConnection();
  failNextCall(nativeModule, 'open', 'disk I/O error');

  await expect(connection.open()).rejects.toThrow('disk I/O error');
});

test('rejects a statement after close', async () => {
  const {connection} = await openConnection();
  await connection.close();

  await expect(selectValues(connection)).rejects.toThrow('is not open');
});

test('ignores close when the database is not open', async () => {
  const {connection} = await createAndroidConnection();

  await expect(connection.close()).resolves.toBeUndefined();
});

test('opens again after close', async () => {
  const {connection} = await openConnection();
  await insertValue(connection, 1);

  await connection.close();
  await connection.open();

  expect(await selectValues(connection)).toEqual([{value: 1}]);
});

test('opens the iOS location that is excluded from backups', async () => {
  const {connection, nativeModule} = await createAndroidConnection();
  const open = jest.spyOn(nativeModule, 'open');

  await connection.open();

  expect(open.mock.calls[0][0].dblocation).toBe('nosync');
});
