import {act, fireEvent, screen} from '@testing-library/react-native';
import {DOUBLE_TAP_INTERVAL} from 'theme/metrics';
import {advanceTime, emitBackPress, settleApp} from './fakeDevice';
import {
  findHostElements,
  getButton,
  getByRole,
  getField,
  queryModal,
} from './queries';

export const SEARCH_LABEL = 'Search points, notes and sources';
export const SEARCH_DEBOUNCE_DELAY = 250;

/** Sends `eventName` to `element`, then lets the app settle. */
export const sendEvent = async (element, eventName, ...parameters) => {
  // Not fireEventAsync: it awaits the handler, which may wait for a dialog.
  await act(async () => {
    fireEvent(element, eventName, ...parameters);
  });
  await settleApp();
};

export const tapElement = element => sendEvent(element, 'press');

export const tapButton = name => tapElement(getButton(name));

export const tapRadio = name => tapElement(getByRole('radio', name));

export const tapCheckbox = name => tapElement(getByRole('checkbox', name));

export const tapTab = name => tapElement(getByRole('tab', name));

export const tapMenuItem = name => tapElement(getByRole('menuitem', name));

export const longPressButton = name => sendEvent(getButton(name), 'longPress');

/** Delivers both taps before React renders the result of the first. */
export const doubleTapElement = async element => {
  await act(async () => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
  await settleApp();
};

/** Replaces the text of the input labeled `label`. */
export const enterText = (label, text) =>
  sendEvent(getField(label), 'changeText', text);

export const runAccessibilityAction = (element, actionName) =>
  sendEvent(element, 'accessibilityAction', {nativeEvent: {actionName}});

export const getScrim = () =>
  screen.getAllByTestId('overlay-scrim', {includeHiddenElements: true}).at(-1);

/** Waits first, because the scrim ignores the second tap of a double tap. */
export const tapScrim = async () => {
  await advanceTime(DOUBLE_TAP_INTERVAL);
  await tapElement(getScrim());
};

/** Android sends the back button to an open Modal and not to BackHandler. */
export const pressAndroidBack = async () => {
  const modal = queryModal();
  if (modal) {
    await sendEvent(modal, 'requestClose');
  } else {
    await act(async () => emitBackPress());
    await settleApp();
  }
};

/** Sends the event with which iOS reports a completed or prevented swipe. */
export const swipeBack = () => {
  const topScreen = findHostElements(
    screen.root,
    element => 'preventNativeDismiss' in element.props,
  ).at(-1);
  return sendEvent(
    topScreen,
    topScreen.props.preventNativeDismiss
      ? 'nativeDismissCancelled'
      : 'dismissed',
    {nativeEvent: {dismissCount: 1}},
  );
};

export const selectMenuItem = async (menuLabel, itemName) => {
  await tapButton(menuLabel);
  await tapMenuItem(itemName);
};

/** Long-presses the Library or Map row `rowName` and selects from its menu. */
export const selectRowMenuItem = async (rowName, itemName) => {
  await longPressButton(rowName);
  await tapMenuItem(itemName);
};

export const openRootDetail = () => tapButton(/^Main question, /);

/** Starts on the Map. */
export const openPointEditor = async pointText => {
  await tapButton(pointText);
  await tapButton('Edit');
};

/** Starts on the Map. */
export const openTaskEditor = async taskText => {
  await tapTab('Actions');
  await tapButton(taskText);
};

/** Starts on the Map. */
export const openLinkPicker = async pointText => {
  await tapButton(pointText);
  await selectMenuItem('Point options', 'Link existing point');
};

/** Starts on the point's detail. */
export const deleteOpenPoint = async () => {
  await selectMenuItem('Point options', 'Delete point');
  await tapButton('Delete');
};

/** Starts in the Library. */
export const createQuestion = async title => {
  await tapButton('New question');
  await enterText('Question', title);
  await tapButton('Save');
};

/** Starts on the Search screen, and waits for the debounce. */
export const enterQuery = async query => {
  await enterText(SEARCH_LABEL, query);
  await advanceTime(SEARCH_DEBOUNCE_DELAY);
  await settleApp();
};

/** Starts in the Library. */
export const searchLibrary = async query => {
  await tapButton(SEARCH_LABEL);
  await enterQuery(query);
};

/** Starts on the Map of a decided question. */
export const openDecision = () =>
  selectMenuItem('Question options', 'View decision');

/** Starts on the Decision screen. */
export const removeOpenDecision = async () => {
  await selectMenuItem('Decision options', 'Remove decision');
  await tapButton('Remove');
};

/** Starts in the Library. */
export const openBackup = () =>
  selectMenuItem('More options', 'Back up and restore');

/** Starts on the Backup screen, and picks a file that contains `text`. */
export const chooseBackupFile = (fileService, text) => {
  fileService.pickTextFile.mockResolvedValueOnce({
    fileName: 'backup.json',
    text,
  });
  return tapButton('Choose a backup file');
};
