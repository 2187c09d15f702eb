import {MAX_BACKUP_BYTE_COUNT} from 'domain/backup';
import {ErrorCode} from 'domain/errorCodes';

const SIZE_LIMIT = `${MAX_BACKUP_BYTE_COUNT / 1e6} MB`;

const FILE_MESSAGES = {
  [ErrorCode.BACKUP_TOO_LARGE]: `This is more than the ${SIZE_LIMIT} that one backup can hold. Save questions one at a time instead, with “Save as backup file” in each question’s menu.`,
  [ErrorCode.FILE_TOO_LARGE]: `This file is larger than ${SIZE_LIMIT}, the most a backup can be.`,
  [ErrorCode.BACKUP_EMPTY]:
    'This file is empty. Try another copy of the backup.',
  [ErrorCode.BACKUP_TRUNCATED]:
    'This backup is incomplete or damaged. It may have been cut off while it was copied.',
  [ErrorCode.BACKUP_NOT_UTF8]:
    'This file was saved in another text encoding. Use the original backup, or save it again as UTF-8.',
  [ErrorCode.NOT_A_BACKUP]:
    'This file isn’t a Weighpoint backup. Look for one named like weighpoint-2027-01-31.json.',
  [ErrorCode.BACKUP_TOO_NEW]:
    'This backup comes from a newer version of Weighpoint. Update the app, then try again.',
};

const RECORD_FAULTS = {
  [ErrorCode.INVALID_FIELD]: ({recordType, field}) =>
    `${recordType ? `a ${recordType}` : 'the file'} has a missing or invalid ${field ? `“${field}”` : 'value'}`,
  [ErrorCode.DUPLICATE_ID]: ({recordType}) =>
    `the same ${recordType} appears twice`,
  [ErrorCode.DANGLING_REFERENCE]: ({recordType}) =>
    `a ${recordType} refers to something that isn’t there`,
  [ErrorCode.MISSING_ROOT]: () => 'a map has lost its main question',
  [ErrorCode.CYCLE]: () => 'its links form a loop',
  [ErrorCode.ROOT_AS_CHILD]: () => 'a main question is linked as a reason',
  [ErrorCode.DUPLICATE_LINK]: () => 'two points are linked twice',
  [ErrorCode.CROSS_QUESTION_LINK]: ({recordType}) =>
    `a ${recordType} connects two different questions`,
};

/** Returns the message for a backup or restore error, or null if it has none. */
const describeFileError = (errorCode, details) => {
  if (errorCode in RECORD_FAULTS) {
    const subject = details.questionTitle
      ? `“${details.questionTitle}” is damaged in this backup`
      : 'This backup is damaged';
    return `${subject}: ${RECORD_FAULTS[errorCode](details)}. Nothing was changed. Try another backup.`;
  }
  return FILE_MESSAGES[errorCode] ?? null;
};

export default describeFileError;
