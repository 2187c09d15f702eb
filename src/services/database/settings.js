import {parseFields, settingSchema} from 'domain/schemas';

export const getSetting = async (connection, key) => {
  const [row] = await connection.execute(
    'SELECT value FROM setting WHERE key = ?',
    [key],
  );
  return row?.value ?? null;
};

export const saveSetting = async ({connection}, setting) => {
  const {key, value} = parseFields(settingSchema, setting);
  // SQLite 3.9 has no UPSERT.
  await connection.execute('DELETE FROM setting WHERE key = ?', [key]);
  await connection.execute('INSERT INTO setting (key, value) VALUES (?, ?)', [
    key,
    value,
  ]);
};
