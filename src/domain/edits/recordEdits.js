// The functions in this directory validate an edit and return the resulting
// record. An edit that changes nothing returns the same object. `editContext`
// is `{createId, currentTime}`.
import {AppError, ErrorCode} from '../errorCodes';

/** Returns `record`, or throws RECORD_NOT_FOUND if it is null or undefined. */
export const requireRecord = (record, recordType, id) => {
  if (!record) {
    throw new AppError(
      ErrorCode.RECORD_NOT_FOUND,
      `No ${recordType} found for id "${id}"`,
    );
  }
  return record;
};

/**
 * Returns `record` if it already has the values in `fields`. Otherwise
 * returns a copy with `fields` and `derivedFields`.
 */
export const mergeFields = (record, fields, derivedFields = {}) =>
  Object.keys(fields).every(name => record[name] === fields[name])
    ? record
    : {...record, ...fields, ...derivedFields};
