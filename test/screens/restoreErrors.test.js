import {AppError, ErrorCode} from 'domain/errorCodes';
import {listAnnouncements} from '../support/fakeDevice';
import {getButton, getByRole, queryByRole} from '../support/queries';
import {renderApp} from '../support/renderApp';
import {
  buildLisbonMap,
  buildWasherMap,
  serializeMaps,
} from '../support/sampleMaps';
import {chooseBackupFile, openBackup, tapButton} from '../support/userActions';

const BACKUP_TEXT = serializeMaps(buildWasherMap(), buildLisbonMap());

const editBackup = mutateFile => {
  const file = JSON.parse(BACKUP_TEXT);
  mutateFile(file);
  return JSON.stringify(file);
};

const findRecord = (records, id) => records.find(record => record.id === id);

const addLink = (childPointId, parentPointId) =>
  editBackup(({links}) =>
    links.push({
      ...findRecord(links, 'cost-root'),
      id: 'added',
      childPointId,
      parentPointId,
    }),
  );

let dataStore;
let fileService;

beforeEach(async () => {
  ({dataStore, fileService} = await renderApp());
  await openBackup();
});

test.each([
  ['an empty file', '', /^This file is empty/],
  ['a truncated file', BACKUP_TEXT.slice(0, 200), /incomplete or damaged/],
  ['another kind of file', '{"notes": []}', /isn’t a Weighpoint backup/],
  [
    'another encoding',
    Buffer.from(BACKUP_TEXT, 'utf16le').toString(),
    /another text encoding/,
  ],
  [
    'a newer version',
    editBackup(file => (file.version = 2)),
    /newer version of Weighpoint/,
  ],
  [
    'an invalid field',
    editBackup(({points}) => (findRecord(points, 'cost').importance = 9)),
    /“Repair the washer\?” is damaged in this backup: a point has a missing or invalid “importance”/,
  ],
  [
    'a duplicate id',
    editBackup(({tasks}) => tasks.push(tasks[0])),
    /the same task appears twice/,
  ],
  [
    'a dangling reference',
    addLink('unknown', 'root'),
    /a link refers to something that isn’t there/,
  ],
  [
    'a missing root',
    editBackup(({questions}) => (questions[0].rootPointId = 'unknown')),
    /a map has lost its main question/,
  ],
  ['a cycle', addLink('cost', 'quote'), /its links form a loop/],
  [
    'the root as a child',
    addLink('root', 'delivery'),
    /a main question is linked as a reason/,
  ],
  ['a duplicate pair', addLink('cost', 'root'), /two points are linked twice/],
  [
    'a cross-question link',
    addLink('rent', 'root'),
    /a link connects two different questions/,
  ],
])('%s gets its own message and adds nothing', async (_, text, message) => {
  await chooseBackupFile(fileService, text);

  expect(getByRole('alert', message)).toBeOnTheScreen();
  expect(await dataStore.listQuestionSummaries()).toEqual([]);
});

test('a file over 100 MB is refused by the picker with its own message', async () => {
  fileService.pickTextFile.mockRejectedValueOnce(
    new AppError(ErrorCode.FILE_TOO_LARGE, 'Too large'),
  );

  await tapButton('Choose a backup file');

  expect(fileService.pickTextFile).toHaveBeenCalledWith({maxByteCount: 1e8});
  expect(getByRole('alert', /larger than 100 MB/)).toBeOnTheScreen();
});

test('an unreadable file asks to try again', async () => {
  fileService.pickTextFile.mockRejectedValueOnce(new Error('I/O error'));

  await tapButton('Choose a backup file');

  expect(listAnnouncements()).toEqual(['Couldn’t read the file, try again']);
});

test('cancelling the picker is not an error and clears an earlier one', async () => {
  await chooseBackupFile(fileService, '');

  await tapButton('Choose a backup file');

  expect(queryByRole('alert')).not.toBeOnTheScreen();
  expect(getButton('Choose a backup file')).toBeEnabled();
});
