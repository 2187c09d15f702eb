export const ErrorCode = {
  UNEXPECTED: 'unexpected',

  DATABASE_CORRUPT: 'databaseCorrupt',
  DATABASE_TOO_NEW: 'databaseTooNew',

  RECORD_NOT_FOUND: 'recordNotFound',
  INVALID_FIELD: 'invalidField',
  ROOT_NOT_DELETABLE: 'rootNotDeletable',

  CYCLE: 'cycle',
  ROOT_AS_CHILD: 'rootAsChild',
  CROSS_QUESTION_LINK: 'crossQuestionLink',
  DUPLICATE_LINK: 'duplicateLink',

  FILE_TOO_LARGE: 'fileTooLarge',

  BACKUP_TOO_LARGE: 'backupTooLarge',
  BACKUP_EMPTY: 'backupEmpty',
  BACKUP_TRUNCATED: 'backupTruncated',
  BACKUP_NOT_UTF8: 'backupNotUtf8',
  BACKUP_TOO_NEW: 'backupTooNew',
  NOT_A_BACKUP: 'notABackup',
  DUPLICATE_ID: 'duplicateId',
  DANGLING_REFERENCE: 'danglingReference',
  MISSING_ROOT: 'missingRoot',
};

/** An expected failure. The UI selects its text by `code` and `details`. */
export class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

export const getErrorCode = error =>
  error instanceof AppError ? error.code : ErrorCode.UNEXPECTED;
