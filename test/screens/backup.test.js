import {screen} from '@testing-library/react-native';
import {parseBackup} from 'domain/backup';
import {AppError, ErrorCode} from 'domain/errorCodes';
import {buildRecordSet} from '../support/builders';
import {deferCalls} from '../support/deferCalls';
import {listAnnouncements} from '../support/fakeDevice';
import {getButton, getByRole, queryByRole} from '../support/queries';
import {readAllRecords, sortRecordSet} from '../support/recordSets';
import {renderApp} from '../support/renderApp';
import {buildDecidedMap, buildLisbonMap, LISBON} from '../support/sampleMaps';
import {
  doubleTapElement,
  openBackup,
  selectMenuItem,
  tapButton,
} from '../support/userActions';

const SAVE_FAILED = 'Couldn’t save the file, try again';

const parseRecords = ({text}) => sortRecordSet(parseBackup(text).records);

let dataStore;
let fileService;

const renderLibrary = async () => {
  ({dataStore, fileService} = await renderApp({
    argumentMaps: [buildDecidedMap(), buildLisbonMap()],
  }));
};

describe('backing up the library', () => {
  beforeEach(async () => {
    await renderLibrary();
    await openBackup();
  });

  test('saves every record in a file named after the local date', async () => {
    await tapButton('Back up now');

    const [file] = fileService.savedFiles;
    expect(file.fileName).toBe('weighpoint-2025-06-15.json');
    expect(parseRecords(file)).toEqual(await readAllRecords(dataStore));
  });

  test('reports success only after the file is written', async () => {
    const resumeSave = deferCalls(fileService, 'saveTextFile');
    await tapButton('Back up now');
    expect(getButton('Saving…')).toBeDisabled();
    expect(listAnnouncements()).toEqual([]);

    await resumeSave();

    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
    expect(listAnnouncements()).toEqual(['Backup saved']);
  });

  test('updates the last backup date', async () => {
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();

    await tapButton('Back up now');

    expect(screen.getByText('Last backup: Today')).toBeOnTheScreen();
  });

  test('remembers the date on a later day', async () => {
    await tapButton('Back up now');
    await tapButton('Back');
    jest.setSystemTime(new Date(2025, 5, 16, 12));

    await openBackup();

    expect(screen.getByText('Last backup: Yesterday')).toBeOnTheScreen();
  });

  test('treats cancelling as neither an error nor a backup', async () => {
    fileService.saveTextFile.mockResolvedValueOnce(false);

    await tapButton('Back up now');

    expect(listAnnouncements()).toEqual([]);
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  test('reports a failed file write, and succeeds on retry', async () => {
    fileService.saveTextFile.mockRejectedValueOnce(new Error('Disk full'));
    await tapButton('Back up now');
    expect(getByRole('alert', SAVE_FAILED)).toBeOnTheScreen();
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();

    await tapButton('Back up now');

    expect(queryByRole('alert')).not.toBeOnTheScreen();
    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  });

  test('succeeds even when its date cannot be stored', async () => {
    dataStore.setWriteError(new Error('Disk full'));

    await tapButton('Back up now');

    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  });

  test('points to per-question files above the size limit', async () => {
    fileService.saveTextFile.mockRejectedValueOnce(
      new AppError(ErrorCode.BACKUP_TOO_LARGE, 'Too large'),
    );

    await tapButton('Back up now');

    expect(getByRole('alert', /Save questions one at a time/)).toBeVisible();
  });

  test('saves one file on a double tap', async () => {
    await doubleTapElement(getButton('Back up now'));

    expect(fileService.savedFiles).toHaveLength(1);
    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  });
});

test('an empty library has nothing to back up', async () => {
  await renderApp();

  await openBackup();

  expect(getButton('Back up now')).toBeDisabled();
});

test('an unreadable last backup date offers Retry', async () => {
  await renderLibrary();
  dataStore.setReadError(new Error('Disk I/O error'));
  await openBackup();
  dataStore.setReadError(null);

  await tapButton('Retry');

  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

describe('saving one question', () => {
  beforeEach(async () => {
    await renderLibrary();
    await tapButton(LISBON);
    await selectMenuItem('Question options', 'Save as backup file');
  });

  test('writes only that question', async () => {
    await tapButton('Save file');

    expect(parseRecords(fileService.savedFiles[0])).toEqual(
      sortRecordSet(buildRecordSet(buildLisbonMap())),
    );
  });

  test('does not count as a backup of the library', async () => {
    await tapButton('Save file');
    await tapButton('Back');
    await tapButton('Back');

    await openBackup();

    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  test('reports a failed file write', async () => {
    fileService.saveTextFile.mockRejectedValueOnce(new Error('Disk full'));

    await tapButton('Save file');

    expect(getByRole('alert', SAVE_FAILED)).toBeOnTheScreen();
  });
});
