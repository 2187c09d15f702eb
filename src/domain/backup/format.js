import {formatLocalDate} from '../decision';

export const BACKUP_FORMAT = 'weighpoint-backup';
export const BACKUP_VERSION = 1;
export const BACKUP_MIME_TYPE = 'application/json';
export const MAX_BACKUP_BYTE_COUNT = 100 * 1000 * 1000;

/**
 * A UTF-8 decoder substitutes this character for invalid bytes. The serializer
 * escapes it, so an unescaped one in a file indicates another encoding.
 */
export const REPLACEMENT_CHARACTER = '\uFFFD';

export const getBackupFileName = date =>
  `weighpoint-${formatLocalDate(date)}.json`;

/** Differs from the library's file name, so that it never replaces that file. */
export const getQuestionBackupFileName = date =>
  `weighpoint-question-${formatLocalDate(date)}.json`;
