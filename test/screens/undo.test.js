import {screen} from '@testing-library/react-native';
import {deferCalls} from '../support/deferCalls';
import {
  advanceTime,
  listAnnouncements,
  SETTLE_DURATION,
} from '../support/fakeDevice';
import {
  getButton,
  getLabel,
  listAllLabels,
  listReasonLabels,
  queryButton,
} from '../support/queries';
import {readAllRecords} from '../support/recordSets';
import {renderApp, renderQuestion} from '../support/renderApp';
import {
  AGE,
  buildDecidedMap,
  buildLisbonMap,
  buildWasherMap,
  CALL_TASK,
  LISBON,
  QUOTE,
  WASHER,
  WASTE,
} from '../support/sampleMaps';
import {
  deleteOpenPoint,
  selectMenuItem,
  selectRowMenuItem,
  tapButton,
  tapCheckbox,
  tapTab,
} from '../support/userActions';
import {WRITES} from '../support/writeCases';

const unlinkWaste = () => selectRowMenuItem(WASTE, 'Unlink');

const isWasteAttached = () => getLabel(getButton(WASTE)).startsWith('Support');

describe.each(WRITES.filter(write => write.undoMessage))(
  '$name',
  ({prepare, commit, undoMessage}) => {
    let dataStore;
    let originalRecords;

    beforeEach(async () => {
      ({dataStore} = await renderQuestion(buildDecidedMap()));
      originalRecords = await readAllRecords(dataStore);
      await prepare?.();
      await commit();
    });

    test(`is committed at once and announces "${undoMessage}"`, async () => {
      expect(await readAllRecords(dataStore)).not.toEqual(originalRecords);
      expect(screen.getByText(undoMessage)).toBeOnTheScreen();
      expect(listAnnouncements()).toEqual([`${undoMessage}. Undo`]);
    });

    test('is reversed exactly by Undo, which ends the offer', async () => {
      await tapButton('Undo');

      expect(await readAllRecords(dataStore)).toEqual(originalRecords);
      expect(queryButton('Undo')).not.toBeOnTheScreen();
    });
  },
);

test('Undo of a deleted point shows the same Map again', async () => {
  await renderQuestion();
  const originalLabels = listAllLabels();
  await tapButton(QUOTE);
  await deleteOpenPoint();

  await tapButton('Undo');

  expect(listAllLabels()).toEqual(originalLabels);
});

test('a question that Undo restored opens with its whole Map', async () => {
  await renderQuestion();
  const originalLabels = listAllLabels();
  await selectMenuItem('Question options', 'Delete');
  await tapButton('Delete');

  await tapButton('Undo');
  await tapButton(WASHER);

  expect(listAllLabels()).toEqual(originalLabels);
});

test('Undo from another question leaves that one as it is', async () => {
  await renderApp({argumentMaps: [buildWasherMap(), buildLisbonMap()]});
  await tapButton(WASHER);
  await unlinkWaste();
  await tapButton('Back');
  await tapButton(LISBON);

  await tapButton('Undo');

  expect(screen.getByText('2 points · 0 open tasks')).toBeOnTheScreen();
  expect(listReasonLabels()).toHaveLength(1);
});

describe('the offer', () => {
  test('lasts 8 seconds', async () => {
    await renderQuestion();
    await unlinkWaste();

    await advanceTime(8000 - SETTLE_DURATION - 1);
    expect(getButton('Undo')).toBeOnTheScreen();
    await advanceTime(SETTLE_DURATION + 1);

    expect(queryButton('Undo')).not.toBeOnTheScreen();
  });

  test('lasts longer with a screen reader', async () => {
    await renderQuestion(buildWasherMap(), {isScreenReaderEnabled: true});
    await unlinkWaste();

    await advanceTime(20000);
    await tapButton('Undo');

    expect(isWasteAttached()).toBe(true);
  });

  test('is withdrawn by a later write', async () => {
    await renderQuestion();
    await unlinkWaste();

    await selectRowMenuItem(AGE, 'Change to support');

    expect(queryButton('Undo')).not.toBeOnTheScreen();
  });

  test('survives a Save without changes, which writes nothing', async () => {
    await renderQuestion();
    await unlinkWaste();
    await selectMenuItem('Question options', 'Rename');

    await tapButton('Save');

    expect(getButton('Undo')).toBeOnTheScreen();
  });

  test('is replaced by a later one, which gets its own 8 seconds', async () => {
    await renderQuestion();
    await unlinkWaste();
    await advanceTime(7000);
    await selectRowMenuItem(AGE, 'Unlink');
    await advanceTime(7000);

    await tapButton('Undo');

    expect(getButton(AGE)).toHaveAccessibleName(/^Objection/);
    expect(isWasteAttached()).toBe(false);
  });

  test('gives way to the "Update point" toast of a later write', async () => {
    await renderQuestion();
    await unlinkWaste();
    await tapTab('Actions');

    await tapCheckbox(CALL_TASK);

    expect(getButton('Update point')).toBeOnTheScreen();
  });
});

describe('a failed Undo', () => {
  let dataStore;

  beforeEach(async () => {
    ({dataStore} = await renderQuestion());
    await unlinkWaste();
    dataStore.setWriteError(new Error('Disk full'));
  });

  test('shows the message and the stored state', async () => {
    await tapButton('Undo');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(isWasteAttached()).toBe(false);
  });

  test('succeeds on retry', async () => {
    await tapButton('Undo');
    dataStore.setWriteError(null);

    await tapButton('Undo');

    expect(isWasteAttached()).toBe(true);
  });

  test('can be retried when it fails after the 8 seconds', async () => {
    const resumeUndo = deferCalls(dataStore, 'restoreRecords');
    await tapButton('Undo');
    await advanceTime(8000);
    await resumeUndo(0);
    dataStore.setWriteError(null);

    await tapButton('Undo');
    await resumeUndo(1);

    expect(isWasteAttached()).toBe(true);
  });
});
