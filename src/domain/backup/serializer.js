/* global TextEncoder */
import {AppError, ErrorCode} from '../errorCodes';
import {CONTRIBUTOR_FIELDS, RECORD_FIELDS} from '../recordSchemas';
import {COLLECTION_NAMES} from '../recordSets';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_BACKUP_BYTE_COUNT,
  REPLACEMENT_CHARACTER,
} from './format';

const CHUNK_LENGTH = 1000 * 1000;

// JSON.stringify applies a key list to nested objects too.
const RECORD_KEYS = {
  ...RECORD_FIELDS,
  decisions: [...RECORD_FIELDS.decisions, ...CONTRIBUTOR_FIELDS],
};

/** Returns one line of JSON with only the format's keys, in a fixed order. */
const serializeRecord = (collectionName, record) =>
  JSON.stringify(record, RECORD_KEYS[collectionName]);

/** Joins appended text into chunks and enforces MAX_BACKUP_BYTE_COUNT. */
const createChunkWriter = () => {
  const chunks = [];
  let byteCount = 0;
  let pendingText = '';

  const flushText = () => {
    const chunk = pendingText.replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
    byteCount += new TextEncoder().encode(chunk).length;
    if (byteCount > MAX_BACKUP_BYTE_COUNT) {
      throw new AppError(
        ErrorCode.BACKUP_TOO_LARGE,
        `The backup exceeds ${MAX_BACKUP_BYTE_COUNT} bytes`,
      );
    }
    chunks.push(chunk);
    pendingText = '';
  };

  return {
    appendText: text => {
      if (pendingText.length >= CHUNK_LENGTH) {
        flushText();
      }
      pendingText += text;
    },
    finishChunks: () => {
      flushText();
      return chunks;
    },
  };
};

/**
 * Returns the file's text as chunks of about 1 MB. No chunk splits a record,
 * so each can be encoded separately. `exportedAt` is an ISO timestamp.
 */
export const serializeBackup = (records, exportedAt) => {
  const {appendText, finishChunks} = createChunkWriter();
  appendText(`{\n"format": "${BACKUP_FORMAT}"`);
  appendText(`,\n"version": ${BACKUP_VERSION}`);
  appendText(`,\n"exportedAt": ${JSON.stringify(exportedAt)}`);
  COLLECTION_NAMES.forEach(name => {
    appendText(`,\n"${name}": [`);
    records[name].forEach((record, index) =>
      appendText(`${index === 0 ? '' : ','}\n${serializeRecord(name, record)}`),
    );
    appendText('\n]');
  });
  appendText('\n}\n');
  return finishChunks();
};
