import {z} from 'zod/v3';
import {compareStrings} from 'utils/collections';
import {ErrorCode} from '../errorCodes';
import {createRecordSet} from '../records';
import {RECORD_SCHEMAS, timestampSchema} from '../recordSchemas';
import {COLLECTION_NAMES, getRecordKey, mapCollections} from '../recordSets';
import {createBackupError, createRecordError} from './errors';
import {BACKUP_FORMAT, BACKUP_VERSION, REPLACEMENT_CHARACTER} from './format';
import {assertIntegrity} from './integrity';

const RECORDS_PER_STEP = 500;

// z.array would visit every record once more.
const collectionSchema = z.custom(Array.isArray);

/** The top-level object. RECORD_SCHEMAS validates the records one by one. */
const envelopeSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  questions: collectionSchema,
  points: collectionSchema,
  links: collectionSchema,
  tasks: collectionSchema,
  decisions: collectionSchema.default([]),
});

const JSON_OBJECT_START_PATTERN = /^\{\s*("|$)/;
// The opening brace of a UTF-16 file, as a UTF-8 decoder returns it.
const UTF16_OBJECT_START_PATTERN = /^\uFFFD*\0?\{\0/;

const getSyntaxErrorCode = json => {
  if (json === '') {
    return ErrorCode.BACKUP_EMPTY;
  }
  if (UTF16_OBJECT_START_PATTERN.test(json)) {
    return ErrorCode.BACKUP_NOT_UTF8;
  }
  return JSON_OBJECT_START_PATTERN.test(json)
    ? ErrorCode.BACKUP_TRUNCATED
    : ErrorCode.NOT_A_BACKUP;
};

const parseJson = text => {
  // trim() also removes a byte-order mark.
  const json = text.trim();
  try {
    return JSON.parse(json);
  } catch (error) {
    throw createBackupError(getSyntaxErrorCode(json), error.message);
  }
};

const parseEnvelope = text => {
  const value = parseJson(text);
  if (value?.format !== BACKUP_FORMAT) {
    throw createBackupError(
      ErrorCode.NOT_A_BACKUP,
      `"format" is not "${BACKUP_FORMAT}"`,
    );
  }
  if (Number.isFinite(value.version) && value.version > BACKUP_VERSION) {
    throw createBackupError(
      ErrorCode.BACKUP_TOO_NEW,
      `Version ${value.version} is newer than ${BACKUP_VERSION}`,
    );
  }
  if (text.includes(REPLACEMENT_CHARACTER)) {
    throw createBackupError(
      ErrorCode.BACKUP_NOT_UTF8,
      'The file contains bytes that are invalid in UTF-8',
    );
  }
  const result = envelopeSchema.safeParse(value);
  if (!result.success) {
    const [field] = result.error.issues[0].path;
    throw createBackupError(
      ErrorCode.INVALID_FIELD,
      `Invalid value at "${field}"`,
      {field},
    );
  }
  return result.data;
};

const parseRecord = (envelope, collectionName, record) => {
  const result = RECORD_SCHEMAS[collectionName].safeParse(record);
  if (!result.success) {
    throw createRecordError(ErrorCode.INVALID_FIELD, {
      records: envelope,
      collectionName,
      record,
      field: result.error.issues[0].path[0],
    });
  }
  return result.data;
};

const sortByKey = records =>
  mapCollections(name =>
    records[name].sort((left, right) =>
      compareStrings(getRecordKey(left), getRecordKey(right)),
    ),
  );

/**
 * `parseBackup` as a generator that yields between steps, so that its caller
 * can let the screen update while a large file is validated.
 */
export function* parseBackupInSteps(text) {
  const envelope = parseEnvelope(text);
  const records = createRecordSet();
  for (const name of COLLECTION_NAMES) {
    for (let index = 0; index < envelope[name].length; index += 1) {
      if (index % RECORDS_PER_STEP === 0) {
        yield;
      }
      records[name].push(parseRecord(envelope, name, envelope[name][index]));
    }
  }
  yield;
  assertIntegrity(records);
  yield;
  return {exportedAt: envelope.exportedAt, records: sortByKey(records)};
}

/**
 * Returns `{exportedAt, records}`, with each collection sorted by id, or throws
 * an AppError for the first defect. docs/backup-format.md lists the codes.
 */
export const parseBackup = text => {
  const steps = parseBackupInSteps(text);
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
};
