import {
  getBackupFileName,
  MAX_BACKUP_BYTE_COUNT,
  parseBackup,
  serializeBackup,
} from 'domain/backup';
import {ErrorCode} from 'domain/errorCodes';
import {createRecordSet} from 'domain/records';
import {buildArgumentMap, buildRecordSet} from '../support/builders';
import {buildLibrary, createBackupText, EXPORTED_AT} from './backupFixtures';

const buildRecordsWithNotes = (pointCount, notes) =>
  buildRecordSet(
    buildArgumentMap({
      points: Array.from({length: pointCount}, (_, index) => ({
        id: `point-${index}`,
        notes,
      })),
    }),
  );

test('names the file after the local date', () => {
  expect(getBackupFileName(new Date(2026, 0, 5, 23, 59))).toBe(
    'weighpoint-2026-01-05.json',
  );
});

test('writes the format, the version, the time and every record', () => {
  expect(JSON.parse(createBackupText())).toEqual({
    format: 'weighpoint-backup',
    version: 1,
    exportedAt: EXPORTED_AT,
    ...buildLibrary(),
  });
});

test('omits derived columns', () => {
  const records = buildLibrary();
  records.points[0].normalizedText = 'root';

  expect(createBackupText(records)).toBe(createBackupText());
});

test('writes a readable backup of an empty library', () => {
  const {records} = parseBackup(createBackupText(createRecordSet()));

  expect(records).toEqual(createRecordSet());
});

test('writes a readable backup of text with a replacement character', () => {
  const records = buildRecordsWithNotes(1, 'Pasted as caf\uFFFD');

  expect(parseBackup(createBackupText(records)).records).toEqual(records);
});

describe('a large library', () => {
  const records = buildRecordsWithNotes(400, '😀'.repeat(4000));

  test('is split into chunks of about 1 MB', () => {
    const chunks = serializeBackup(records, EXPORTED_AT);

    expect(chunks.map(chunk => Math.round(chunk.length / 1e6))).toEqual([
      1, 1, 1, 0,
    ]);
  });

  test('is intact when each chunk is encoded separately', () => {
    const chunks = serializeBackup(records, EXPORTED_AT);
    const bytes = Buffer.concat(chunks.map(chunk => Buffer.from(chunk)));

    expect(JSON.parse(bytes.toString()).points).toEqual(records.points);
  });
});

describe('the size limit', () => {
  // Each euro sign is one code unit and three bytes.
  const buildRecordsOfSize = byteCount => {
    const overhead = createBackupText(buildRecordsWithNotes(1, '')).length;
    const notesByteCount = byteCount - overhead;
    return buildRecordsWithNotes(
      1,
      '€'.repeat(notesByteCount / 3) + 'x'.repeat(notesByteCount % 3),
    );
  };

  test('allows a backup of exactly the limit', () => {
    const text = createBackupText(buildRecordsOfSize(MAX_BACKUP_BYTE_COUNT));

    expect(Buffer.byteLength(text)).toBe(MAX_BACKUP_BYTE_COUNT);
  });

  test('refuses a backup one byte over the limit', () => {
    const records = buildRecordsOfSize(MAX_BACKUP_BYTE_COUNT + 1);

    expect(() => serializeBackup(records, EXPORTED_AT)).toThrow(
      expect.objectContaining({code: ErrorCode.BACKUP_TOO_LARGE}),
    );
  });
});
