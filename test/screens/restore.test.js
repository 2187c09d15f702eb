import {act, screen} from '@testing-library/react-native';
import {deferCalls} from '../support/deferCalls';
import {
  getButton,
  getByRole,
  getHeading,
  listAllLabels,
  listQuestionLabels,
  queryButton,
} from '../support/queries';
import {renderApp, renderQuestion} from '../support/renderApp';
import {
  buildDecidedMap,
  buildLisbonMap,
  buildSharedQuoteMap,
  buildWasherMap,
  LISBON,
  serializeMaps,
  WASHER,
} from '../support/sampleMaps';
import {
  chooseBackupFile,
  doubleTapElement,
  openBackup,
  pressAndroidBack,
  selectMenuItem,
  tapButton,
  tapRadio,
} from '../support/userActions';

let dataStore;
let fileService;

const renderPreview = async (storedMaps, backupMaps) => {
  ({dataStore, fileService} = await renderApp({argumentMaps: storedMaps}));
  await openBackup();
  await chooseBackupFile(fileService, serializeMaps(...backupMaps));
};

const listStoredTitles = async () =>
  (await dataStore.listQuestionSummaries()).map(({title}) => title).sort();

describe('a backup with a new and an identical question', () => {
  beforeEach(() =>
    renderPreview([buildLisbonMap()], [buildDecidedMap(), buildLisbonMap()]),
  );

  test('shows what the file contains before anything is added', async () => {
    expect(
      screen.getByText('2 questions · 8 points · 3 tasks · 1 decision'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(`${WASHER}, New, 6 points`)).toBeVisible();
    expect(
      screen.getByLabelText(`${LISBON}, Already here, 2 points`),
    ).toBeVisible();
    expect(await listStoredTitles()).toEqual([LISBON]);
  });

  test('adds the new question to the Library and says so', async () => {
    await tapButton('Add 1 question');
    expect(screen.getByText('1 question added')).toBeOnTheScreen();

    await tapButton('Back');

    expect(listQuestionLabels()).toHaveLength(2);
    expect(getButton(WASHER)).toHaveAccessibleName(/Decided, 6 points/);
  });

  test.each([
    ['Back', () => tapButton('Back')],
    ['Android back', pressAndroidBack],
  ])('%s cancels to the Backup screen', async (_, exitPreview) => {
    await exitPreview();

    expect(getHeading('Back up and restore')).toBeOnTheScreen();
    expect(await listStoredTitles()).toEqual([LISBON]);
  });

  test('shows the progress that the data store reports', async () => {
    deferCalls(dataStore, 'importRecords');
    await tapButton('Add 1 question');
    const [[{onProgress}]] = dataStore.importRecords.mock.calls;

    await act(async () => onProgress(0.4));

    expect(getByRole('progressbar')).toHaveAccessibilityValue({now: 40});
  });

  test('cannot be left while it is being restored', async () => {
    deferCalls(dataStore, 'importRecords');
    await tapButton('Add 1 question');

    await pressAndroidBack();

    expect(getByRole('progressbar', 'Restoring…')).toBeOnTheScreen();
  });

  test('is restored once on a double tap', async () => {
    const importSpy = jest.spyOn(dataStore, 'importRecords');

    await doubleTapElement(getButton('Add 1 question'));

    expect(importSpy).toHaveBeenCalledTimes(1);
  });

  test('reports a failed write, and succeeds on retry', async () => {
    dataStore.setWriteError(new Error('Disk full'));
    await tapButton('Add 1 question');
    expect(getByRole('alert', "Couldn't save, try again")).toBeOnTheScreen();
    dataStore.setWriteError(null);

    await tapButton('Add 1 question');

    expect(await listStoredTitles()).toEqual([LISBON, WASHER]);
  });
});

describe('a backup whose question differs from the stored one', () => {
  beforeEach(() =>
    renderPreview([buildWasherMap()], [buildDecidedMap(), buildLisbonMap()]),
  );

  test('adds a marked copy with "Keep both", the default', async () => {
    expect(getByRole('radio', 'Keep both')).toBeChecked();

    await tapButton('Add 2 questions');

    expect(await listStoredTitles()).toEqual([
      LISBON,
      WASHER,
      `${WASHER} (from backup)`,
    ]);
    expect(await dataStore.getArgumentMap('washer')).toEqual(buildWasherMap());
  });

  test('skips it with "Keep mine"', async () => {
    await tapRadio('Keep mine');

    await tapButton('Add 1 question');

    expect(await listStoredTitles()).toEqual([LISBON, WASHER]);
    expect(await dataStore.getArgumentMap('washer')).toEqual(buildWasherMap());
  });
});

test('a backup that is already stored has nothing to add', async () => {
  await renderPreview([buildWasherMap()], [buildWasherMap()]);

  await tapButton('Nothing to add, go back');

  expect(getHeading('Back up and restore')).toBeOnTheScreen();
});

describe('restoring a deleted question', () => {
  let originalLabels;

  beforeEach(async () => {
    ({fileService} = await renderQuestion(buildSharedQuoteMap()));
    originalLabels = listAllLabels();
    await selectMenuItem('Question options', 'Save as backup file');
    await tapButton('Save file');
    await tapButton('Back');
    await selectMenuItem('Question options', 'Delete');
    await tapButton('Delete');
    await openBackup();
    await chooseBackupFile(fileService, fileService.savedFiles[0].text);
  });

  test('brings back its links and tasks', async () => {
    await tapButton('Add 1 question');
    await tapButton('Back');
    await tapButton(WASHER);

    expect(listAllLabels()).toEqual(originalLabels);
  });

  test('withdraws the Undo that would outdate the preview', () => {
    expect(queryButton('Undo')).not.toBeOnTheScreen();
  });
});
