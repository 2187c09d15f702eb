import {ErrorCode} from 'domain/errorCodes';
import {
  createBackupText,
  editBackupText,
  getParseError,
} from './backupFixtures';

const encodeUtf16 = text => Buffer.from(text, 'utf16le');

test.each(['', ' \r\n', '\uFEFF'])('reports %j as empty', text => {
  expect(getParseError(text).code).toBe(ErrorCode.BACKUP_EMPTY);
});

test('reports every prefix of a backup as truncated', () => {
  const text = createBackupText().trim();
  const codes = Array.from(
    {length: text.length - 1},
    (_, index) => getParseError(text.slice(0, index + 1)).code,
  );

  expect(new Set(codes)).toEqual(new Set([ErrorCode.BACKUP_TRUNCATED]));
});

test.each([
  ['plain text', 'Repair the washer?'],
  ['rich text', '{\\rtf1\\ansi Repair}'],
  ['an image', '\uFFFDPNG\r\n\0\0'],
  ['null', 'null'],
  ['a number', '1'],
  ['a string', '"weighpoint-backup"'],
  ['an array', '[]'],
  ['an object without a format', '{"questions": []}'],
  ['another format', '{"format": "notes", "version": 2}'],
])('reports %s as not a backup', (_, text) => {
  expect(getParseError(text).code).toBe(ErrorCode.NOT_A_BACKUP);
});

test.each([
  ['UTF-16LE', encodeUtf16(`\uFEFF${createBackupText()}`)],
  ['UTF-16BE', encodeUtf16(`\uFEFF${createBackupText()}`).swap16()],
  ['UTF-16LE without a byte-order mark', encodeUtf16(createBackupText())],
  ['Latin-1', Buffer.from(createBackupText().replace('😀', ''), 'latin1')],
])('reports %s as not UTF-8', (_, bytes) => {
  expect(getParseError(bytes.toString()).code).toBe(ErrorCode.BACKUP_NOT_UTF8);
});

test('reports a newer version whatever its structure', () => {
  const text = '{"format": "weighpoint-backup", "version": 2, "maps": {}}';

  expect(getParseError(text).code).toBe(ErrorCode.BACKUP_TOO_NEW);
});

test.each([
  ['version', undefined],
  ['version', '1'],
  ['version', 0],
  ['exportedAt', 'yesterday'],
  ['questions', {}],
  ['links', undefined],
  ['decisions', null],
])('reports a top-level %s of %j as an invalid field', (field, value) => {
  const text = editBackupText(file => (file[field] = value));

  expect(getParseError(text)).toMatchObject({
    code: ErrorCode.INVALID_FIELD,
    details: {recordType: null, field, questionTitle: null},
  });
});
