import {screen} from '@testing-library/react-native';
import {deferCalls} from '../support/deferCalls';
import {getForm, renderForm} from '../support/formCases';
import {
  getByRole,
  getField,
  getHeading,
  listReasonLabels,
  queryButton,
  queryHeading,
} from '../support/queries';
import {renderApp, renderQuestion} from '../support/renderApp';
import {
  buildDecidedMap,
  buildLisbonMap,
  buildWasherMap,
  CALL_TASK,
  DELIVERY,
  LISBON,
  MEASURE_TASK,
  RENT,
  WASHER,
  WASTE,
} from '../support/sampleMaps';
import {
  deleteOpenPoint,
  enterText,
  openDecision,
  openLinkPicker,
  openTaskEditor,
  pressAndroidBack,
  removeOpenDecision,
  tapButton,
  tapCheckbox,
  tapRadio,
  tapTab,
} from '../support/userActions';

const SAVE_FAILED = "Couldn't save, try again";

describe.each(['Edit point', 'Rename question'])(
  'Back during a save in %s',
  title => {
    const form = getForm(title);
    let dataStore;
    let resumeSave;

    beforeEach(async () => {
      ({dataStore} = await renderForm(form));
      resumeSave = deferCalls(dataStore, form.methodName);
      await enterText(form.fieldLabel, 'A draft');
      await tapButton('Save');
      await pressAndroidBack();
    });

    test('closes only the form when the save succeeds', async () => {
      await resumeSave();

      expect(getHeading('A draft')).toBeOnTheScreen();
    });

    test('keeps the draft when the save fails', async () => {
      dataStore.setWriteError(new Error('Disk full'));

      await resumeSave();

      expect(getByRole('alert', SAVE_FAILED)).toBeOnTheScreen();
      expect(getField(form.fieldLabel)).toHaveDisplayValue('A draft');
    });
  },
);

describe('a slow write', () => {
  let dataStore;

  beforeEach(async () => {
    ({dataStore} = await renderQuestion(buildDecidedMap()));
  });

  test('that fails after the picker was closed is still reported', async () => {
    const resumeSave = deferCalls(dataStore, 'saveLink');
    await openLinkPicker(WASTE);
    await tapRadio(DELIVERY);
    await tapButton('Link as support');
    await pressAndroidBack();
    dataStore.setWriteError(new Error('Disk full'));

    await resumeSave();

    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
  });

  test('that succeeds after the picker was closed closes no other screen', async () => {
    const resumeSave = deferCalls(dataStore, 'saveLink');
    await openLinkPicker(WASTE);
    await tapRadio(DELIVERY);
    await tapButton('Link as support');
    await pressAndroidBack();

    await resumeSave();

    expect(getHeading(WASTE)).toBeOnTheScreen();
  });

  test('does not swallow a tap on another checkbox', async () => {
    const resumeToggle = deferCalls(dataStore, 'setTaskStatus');
    await tapTab('Actions');

    await tapCheckbox(CALL_TASK);
    await tapCheckbox(MEASURE_TASK);
    await resumeToggle(0);
    await resumeToggle(1);

    expect(screen.getByText('6 points · 0 open tasks')).toBeOnTheScreen();
  });

  test('offers no "Update point" after its list was left', async () => {
    const resumeToggle = deferCalls(dataStore, 'setTaskStatus');
    await tapTab('Actions');
    await tapCheckbox(CALL_TASK);
    await tapButton('Back');

    await resumeToggle();

    expect(queryButton('Update point')).not.toBeOnTheScreen();
  });

  test('that deletes a point also closes an editor opened on it meanwhile', async () => {
    const resumeDelete = deferCalls(dataStore, 'deletePoint');
    await tapButton(WASTE);
    await deleteOpenPoint();
    await tapButton('Edit');

    await resumeDelete();

    expect(getByRole('tab', 'Map')).toBeSelected();
  });

  test('that deletes a point keeps a draft opened elsewhere meanwhile', async () => {
    const resumeDelete = deferCalls(dataStore, 'deletePoint');
    await tapButton(WASTE);
    await deleteOpenPoint();
    await tapButton('Back');
    await tapButton('Add support');
    await enterText('Point', 'A draft');

    await resumeDelete();

    expect(getField('Point')).toHaveDisplayValue('A draft');
  });

  test('that deletes a task replaces its reopened editor with a message', async () => {
    const resumeDelete = deferCalls(dataStore, 'deleteTask');
    await openTaskEditor(CALL_TASK);
    await tapButton('Delete task');
    await pressAndroidBack();
    await tapButton(CALL_TASK);

    await resumeDelete();

    expect(getHeading('This task no longer exists')).toBeOnTheScreen();
  });

  test('that removes a decision replaces its review editor with a message', async () => {
    const resumeDelete = deferCalls(dataStore, 'deleteDecision');
    await openDecision();
    await removeOpenDecision();
    await tapButton('Write review');

    await resumeDelete();

    expect(getHeading('This decision no longer exists')).toBeOnTheScreen();
  });
});

test.each([
  ['first', [0, 1]],
  ['last', [1, 0]],
])(
  'opening B while A loads shows B when A arrives %s',
  async (_, callIndexes) => {
    const {dataStore} = await renderApp({
      argumentMaps: [buildWasherMap(), buildLisbonMap()],
    });
    const resumeRead = deferCalls(dataStore, 'getArgumentMap');
    await tapButton(WASHER);
    await tapButton('Back');
    await tapButton(LISBON);

    await resumeRead(callIndexes[0]);
    expect(queryHeading(WASHER)).not.toBeOnTheScreen();
    await resumeRead(callIndexes[1]);

    expect(listReasonLabels()).toEqual([
      `Objection, Importance 3 of 5, ${RENT}, Level 1`,
    ]);
  },
);
