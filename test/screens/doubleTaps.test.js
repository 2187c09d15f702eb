import {deferCalls} from '../support/deferCalls';
import {listAnnouncements} from '../support/fakeDevice';
import {FORMS, getForm, renderForm} from '../support/formCases';
import {getButton, getByRole, getHeading} from '../support/queries';
import {renderApp, renderQuestion} from '../support/renderApp';
import {CALL_TASK, COST, DELIVERY, WASHER, WASTE} from '../support/sampleMaps';
import {
  doubleTapElement,
  enterText,
  getScrim,
  longPressButton,
  openLinkPicker,
  openPointEditor,
  openTaskEditor,
  selectMenuItem,
  selectRowMenuItem,
  tapButton,
  tapCheckbox,
  tapElement,
  tapRadio,
  tapTab,
} from '../support/userActions';

describe('a double tap on Save', () => {
  test.each(FORMS)('in $title writes once', async form => {
    const {dataStore} = await renderForm(form);
    const writeSpy = jest.spyOn(dataStore, form.methodName);
    await enterText(form.fieldLabel, 'A draft');

    await doubleTapElement(getButton('Save'));

    expect(writeSpy).toHaveBeenCalledTimes(1);
  });

  test('during a slow write writes once and closes one screen', async () => {
    const {dataStore} = await renderForm(getForm('Edit point'));
    const resumeSave = deferCalls(dataStore, 'savePoint');
    await enterText('Notes', 'A draft');

    await tapButton('Save');
    await tapButton('Save');
    await resumeSave();

    expect(dataStore.savePoint).toHaveBeenCalledTimes(1);
    expect(getHeading(WASTE)).toBeOnTheScreen();
  });

  test('and add another reports no error on the new draft', async () => {
    await renderForm(getForm('New support'));
    await enterText('Point', 'A draft');

    await tapButton('Save and add another');
    await tapButton('Save and add another');

    expect(listAnnouncements()).toEqual(['Added “A draft”']);
  });
});

describe('a double tap', () => {
  let dataStore;

  beforeEach(async () => {
    ({dataStore} = await renderQuestion());
  });

  test('on Link writes once and closes one screen', async () => {
    const writeSpy = jest.spyOn(dataStore, 'saveLink');
    await openLinkPicker(WASTE);
    await tapRadio(DELIVERY);

    await doubleTapElement(getButton('Link as support'));

    expect(writeSpy).toHaveBeenCalledTimes(1);
    expect(getHeading(WASTE)).toBeOnTheScreen();
  });

  test('on a Delete confirmation writes once and closes one screen', async () => {
    const writeSpy = jest.spyOn(dataStore, 'deletePoint');
    await tapButton(WASTE);
    await selectMenuItem('Point options', 'Delete point');

    await doubleTapElement(getButton('Delete'));

    expect(writeSpy).toHaveBeenCalledTimes(1);
    expect(getHeading(WASHER)).toBeOnTheScreen();
  });

  test('on Delete task writes once and closes one screen', async () => {
    const writeSpy = jest.spyOn(dataStore, 'deleteTask');
    await openTaskEditor(CALL_TASK);

    await doubleTapElement(getButton('Delete task'));

    expect(writeSpy).toHaveBeenCalledTimes(1);
    expect(getByRole('tab', 'Actions')).toBeSelected();
  });

  test('on a menu item writes once', async () => {
    const writeSpy = jest.spyOn(dataStore, 'deleteLink');
    await longPressButton(WASTE);

    await doubleTapElement(getByRole('menuitem', 'Unlink'));

    expect(writeSpy).toHaveBeenCalledTimes(1);
  });

  test('on Undo writes once', async () => {
    const writeSpy = jest.spyOn(dataStore, 'restoreRecords');
    await selectRowMenuItem(WASTE, 'Unlink');

    await doubleTapElement(getButton('Undo'));

    expect(writeSpy).toHaveBeenCalledTimes(1);
  });

  test('on a checkbox leaves the task done', async () => {
    const writeSpy = jest.spyOn(dataStore, 'setTaskStatus');
    await tapTab('Actions');

    await tapCheckbox(CALL_TASK);
    await tapCheckbox(CALL_TASK);

    expect(writeSpy).toHaveBeenCalledTimes(1);
    expect(getByRole('checkbox', CALL_TASK)).toBeChecked();
  });

  test.each([
    ['a Map row', COST, 'Back'],
    ['Add support', 'Add support', 'Close'],
    ['a menu button', 'Question options', 'Close'],
  ])('on %s opens one layer', async (_, buttonName, exitName) => {
    await doubleTapElement(getButton(buttonName));

    await tapButton(exitName);

    expect(getByRole('tab', 'Map')).toBeSelected();
  });

  test('on a Library row opens one screen', async () => {
    await tapButton('Back');
    await doubleTapElement(getButton(WASHER));

    await tapButton('Back');

    expect(getHeading('Questions')).toBeOnTheScreen();
  });

  test('on Back closes one screen', async () => {
    await tapButton(COST);

    await doubleTapElement(getButton('Back'));

    expect(getHeading(WASHER)).toBeOnTheScreen();
  });

  test('on Close of a dirty form asks once', async () => {
    await openPointEditor(WASTE);
    await enterText('Notes', 'A draft');
    await doubleTapElement(getButton('Close'));

    await tapButton('Discard');

    expect(getHeading(WASTE)).toBeOnTheScreen();
  });
});

test('a double tap keeps the sheet that it opened, also with reduced motion', async () => {
  await renderApp({isReduceMotionEnabled: true});
  await tapButton('New question');

  await tapElement(getScrim());

  expect(getHeading('New question')).toBeOnTheScreen();
});
