import {AppError} from 'domain/errorCodes';
import {readAllRecords} from '../../support/recordSets';

/** Expects `write()` to reject with the AppError `code` and change nothing. */
export const expectRefusal = async (dataStore, code, write) => {
  const previousRecords = await readAllRecords(dataStore);

  const result = write();

  await expect(result).rejects.toBeInstanceOf(AppError);
  await expect(result).rejects.toMatchObject({code});
  expect(await readAllRecords(dataStore)).toEqual(previousRecords);
};
