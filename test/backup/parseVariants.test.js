import {parseBackup, parseBackupInSteps} from 'domain/backup';
import {COLLECTION_NAMES} from 'domain/recordSets';
import {
  buildChainMap,
  buildDiamondChainMap,
  buildRecordSet,
} from '../support/builders';
import {
  buildExpectedBackup,
  createBackupText,
  editBackupText,
} from './backupFixtures';

const isObject = value => value?.constructor === Object;

const transformObjects = transformObject =>
  JSON.stringify(JSON.parse(createBackupText()), (key, value) =>
    isObject(value) ? transformObject(value) : value,
  );

test.each([
  ['the clean file', createBackupText()],
  ['a byte-order mark', `\uFEFF${createBackupText()}`],
  ['CRLF line endings', createBackupText().replaceAll('\n', '\r\n')],
  ['no whitespace', JSON.stringify(JSON.parse(createBackupText()))],
  ['tabs', JSON.stringify(JSON.parse(createBackupText()), null, '\t')],
  ['escaped characters', createBackupText().replaceAll('é', '\\u00e9')],
  [
    'reordered keys',
    transformObjects(value =>
      Object.fromEntries(Object.entries(value).reverse()),
    ),
  ],
  ['unknown keys', transformObjects(value => ({...value, color: 'red'}))],
  [
    'reordered records',
    editBackupText(file =>
      COLLECTION_NAMES.forEach(name => file[name].reverse()),
    ),
  ],
  [
    'an absent isPointRemoved',
    editBackupText(file => delete file.tasks[0].isPointRemoved),
  ],
  [
    'timestamps without milliseconds',
    createBackupText().replaceAll('.000Z', 'Z'),
  ],
  [
    'timestamps with an offset',
    createBackupText().replace(/T00:(.{9})Z/g, 'T02:$1+02:00'),
  ],
  [
    'padding and NUL in text',
    editBackupText(file => (file.points[0].text = ' ro\0ot\n')),
  ],
])('reads the same backup from %s', (_, text) => {
  expect(parseBackup(text)).toEqual(buildExpectedBackup());
});

test('reads an absent decisions array as empty', () => {
  const text = editBackupText(file => delete file.decisions);

  expect(parseBackup(text).records.decisions).toEqual([]);
});

test('counts a length in code points', () => {
  const title = '😀'.repeat(200);
  const text = editBackupText(file => (file.questions[1].title = title));

  expect(parseBackup(text).records.questions[0].title).toBe(title);
});

test('replaces lone surrogates in text and retains pairs', () => {
  const text = editBackupText(file => {
    file.questions[1].title = 'a\uDC00b😀\uD800';
  });

  expect(parseBackup(text).records.questions[0].title).toBe('a\uFFFDb😀\uFFFD');
});

test.each([
  ['a chain 10,000 deep', buildChainMap(10000)],
  ['a chain of 1,000 diamonds', buildDiamondChainMap(1000)],
])('reads %s', (_, argumentMap) => {
  const {records} = parseBackup(createBackupText(buildRecordSet(argumentMap)));

  expect(records.links).toHaveLength(argumentMap.links.length);
});

test('parseBackupInSteps yields more often for more records', () => {
  const countSteps = depth => {
    const text = createBackupText(buildRecordSet(buildChainMap(depth)));
    return [...parseBackupInSteps(text)].length;
  };

  expect(countSteps(2000)).toBeGreaterThan(countSteps(2));
});
