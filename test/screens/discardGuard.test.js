import {
  getForm,
  isFormOpen,
  listStoredValues,
  renderForm,
  SCREEN_FORMS,
  SHEET_FORMS,
} from '../support/formCases';
import {
  getButton,
  getByRole,
  getField,
  getHeading,
  queryModal,
} from '../support/queries';
import {WASTE} from '../support/sampleMaps';
import {
  enterText,
  pressAndroidBack,
  sendEvent,
  swipeBack,
  tapButton,
  tapRadio,
  tapScrim,
} from '../support/userActions';

const DRAFT_TEXT = 'A draft';

const tapClose = () => tapButton('Close');

const escapeOverlay = () =>
  sendEvent(getButton('Close'), 'accessibilityEscape');

/** Sends PanResponder the touch history of a 200 dp drag on the sheet's header. */
const dragSheetDown = async () => {
  const createEvent = (timeStamp, previousPageY, currentPageY) => ({
    touchHistory: {
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: timeStamp,
      touchBank: [
        {
          touchActive: true,
          currentTimeStamp: timeStamp,
          previousPageY,
          currentPageY,
        },
      ],
    },
  });
  const title = getByRole('heading');
  await sendEvent(title, 'responderGrant', createEvent(1, 0, 0));
  await sendEvent(title, 'responderMove', createEvent(2, 0, 200));
  await sendEvent(title, 'responderRelease', createEvent(3, 200, 200));
};

const SCREEN_EXITS = [
  ['Close', tapClose],
  ['Android back', pressAndroidBack],
  ['the iOS swipe', swipeBack],
];

const SHEET_EXITS = [
  ['Close', tapClose],
  ['Android back', pressAndroidBack],
  ['the scrim', tapScrim],
  ['the escape gesture', escapeOverlay],
  ['a downward drag', dragSheetDown],
];

const renderDraft = async form => {
  const services = await renderForm(form);
  await enterText(form.fieldLabel, DRAFT_TEXT);
  return services;
};

describe.each([
  ...SHEET_FORMS.map(form => ({...form, exits: SHEET_EXITS})),
  ...SCREEN_FORMS.map(form => ({...form, exits: SCREEN_EXITS})),
])('$title', form => {
  test.each(form.exits)(
    '%s asks, and Keep editing preserves the draft',
    async (_, exitForm) => {
      await renderDraft(form);

      await exitForm();
      await tapButton('Keep editing');

      expect(getField(form.fieldLabel)).toHaveDisplayValue(DRAFT_TEXT);
    },
  );

  test('Discard closes the form and writes nothing', async () => {
    const {dataStore} = await renderDraft(form);

    await tapClose();
    await tapButton('Discard');

    expect(isFormOpen()).toBe(false);
    expect(await listStoredValues(dataStore)).not.toContain(DRAFT_TEXT);
  });

  test('a draft that equals the saved values again closes without asking', async () => {
    await renderDraft(form);
    await enterText(form.fieldLabel, form.savedText);

    await tapClose();

    expect(queryModal()).not.toBeOnTheScreen();
    expect(isFormOpen()).toBe(false);
  });
});

test.each([
  ['an importance', 'Edit point', () => tapRadio('Importance 5 of 5')],
  ['a linked point', 'Edit task', () => tapButton('Remove the linked point')],
  ['a review date', 'Edit decision', () => tapRadio('In a week')],
])('changing only %s makes the draft dirty', async (_, title, changeDraft) => {
  await renderForm(getForm(title));
  await changeDraft();

  await tapClose();

  expect(getHeading('Discard changes?')).toBeOnTheScreen();
});

test.each([
  ['Android back', pressAndroidBack],
  ['the scrim', tapScrim],
])('%s on the discard dialog keeps the draft', async (_, dismissDialog) => {
  await renderDraft(getForm('New question'));
  await tapClose();

  await dismissDialog();

  expect(getField('Question')).toHaveDisplayValue(DRAFT_TEXT);
});

test.each(SCREEN_EXITS)(
  'Discard after %s closes only the editor',
  async (_, exitForm) => {
    await renderDraft(getForm('Edit point'));

    await exitForm();
    await tapButton('Discard');

    expect(getHeading(WASTE)).toBeOnTheScreen();
  },
);

test('the iOS swipe closes an unchanged editor', async () => {
  await renderForm(getForm('Edit point'));

  await swipeBack();

  expect(getHeading(WASTE)).toBeOnTheScreen();
});

test('a draft is still guarded after a failed save', async () => {
  const {dataStore} = await renderDraft(getForm('Edit point'));
  dataStore.setWriteError(new Error('Disk full'));
  await tapButton('Save');

  await pressAndroidBack();

  expect(getHeading('Discard changes?')).toBeOnTheScreen();
});
