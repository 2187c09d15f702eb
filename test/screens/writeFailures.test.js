import {screen} from '@testing-library/react-native';
import {deferCalls} from '../support/deferCalls';
import {listAnnouncements} from '../support/fakeDevice';
import {
  FORMS,
  getForm,
  isFormOpen,
  listStoredValues,
  renderForm,
} from '../support/formCases';
import {getByRole, getField, listAllLabels} from '../support/queries';
import {renderQuestion} from '../support/renderApp';
import {buildDecidedMap, CALL_TASK} from '../support/sampleMaps';
import {
  enterText,
  tapButton,
  tapCheckbox,
  tapTab,
} from '../support/userActions';
import {WRITES} from '../support/writeCases';

const SAVE_FAILED = "Couldn't save, try again";
const DRAFT_TEXT = 'A draft';

describe.each(FORMS)('a failed save in $title', form => {
  let dataStore;

  beforeEach(async () => {
    ({dataStore} = await renderForm(form));
    await enterText(form.fieldLabel, DRAFT_TEXT);
    dataStore.setWriteError(new Error('Disk full'));
    await tapButton('Save');
  });

  test('shows and announces the message, and keeps the draft', () => {
    expect(getByRole('alert', SAVE_FAILED)).toBeOnTheScreen();
    expect(listAnnouncements()).toEqual([SAVE_FAILED]);
    expect(getField(form.fieldLabel)).toHaveDisplayValue(DRAFT_TEXT);
  });

  test('succeeds on retry', async () => {
    dataStore.setWriteError(null);

    await tapButton('Save');

    expect(isFormOpen()).toBe(false);
    expect(await listStoredValues(dataStore)).toContain(DRAFT_TEXT);
  });
});

describe.each(WRITES)('a failure in $name', ({prepare, commit}) => {
  let dataStore;
  let labelsBeforeWrite;

  beforeEach(async () => {
    ({dataStore} = await renderQuestion(buildDecidedMap()));
    await prepare?.();
    labelsBeforeWrite = listAllLabels();
    dataStore.setWriteError(new Error('Disk full'));
    await commit();
  });

  test('shows and announces the message, and leaves the screen as it was', () => {
    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(listAnnouncements()).toEqual([SAVE_FAILED]);
    expect(listAllLabels()).toEqual(labelsBeforeWrite);
  });

  test('succeeds on retry', async () => {
    dataStore.setWriteError(null);

    await commit();

    expect(await dataStore.getArgumentMap('washer')).not.toEqual(
      buildDecidedMap(),
    );
  });

  test('no longer shows the message after the retry', async () => {
    dataStore.setWriteError(null);

    await commit();

    expect(screen.queryByText(SAVE_FAILED)).not.toBeOnTheScreen();
  });
});

test('a failed toggle leaves the checkbox unchecked', async () => {
  const {dataStore} = await renderQuestion();
  await tapTab('Actions');
  dataStore.setWriteError(new Error('Disk full'));

  await tapCheckbox(CALL_TASK);

  expect(getByRole('checkbox', CALL_TASK)).not.toBeChecked();
});

test('a second failure is announced again', async () => {
  const {dataStore} = await renderForm(getForm('Edit point'));
  dataStore.setWriteError(new Error('Disk full'));
  const resumeSave = deferCalls(dataStore, 'savePoint');

  await tapButton('Save');
  await resumeSave(0);
  await tapButton('Save');
  await resumeSave(1);

  expect(listAnnouncements()).toEqual([SAVE_FAILED, SAVE_FAILED]);
});
