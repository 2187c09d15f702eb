import {getLastFocusedLabel} from '../support/fakeDevice';
import {getField, listReasonLabels} from '../support/queries';
import {renderApp} from '../support/renderApp';
import {WASHER} from '../support/sampleMaps';
import {
  enterText,
  longPressButton,
  tapButton,
  tapMenuItem,
  tapRadio,
  tapTab,
} from '../support/userActions';

const MAX_TAP_COUNT = 24;

const REASONS = [
  {text: 'Cheaper', importance: 5},
  {text: 'Less waste', importance: 4},
  {text: 'No delivery', importance: 2},
  {text: 'Old', importance: 5, isFirstObjection: true},
  {text: 'Loud', importance: 2},
  {text: 'Slow', importance: 1},
];

let tapCount;

const countTap = (performTap, name) => {
  tapCount += 1;
  return performTap(name);
};

/** Typing is free, but reaching a field that has no focus costs a tap. */
const typeText = (label, text) => {
  if (!getField(label).props.autoFocus && getLastFocusedLabel() !== label) {
    tapCount += 1;
  }
  return enterText(label, text);
};

const enterQuestionAndReasons = async () => {
  await countTap(tapButton, 'New question');
  await typeText('Question', WASHER);
  await countTap(tapButton, 'Save');
  await countTap(tapButton, 'Add support');
  for (const reason of REASONS) {
    if (reason.isFirstObjection) {
      await countTap(tapButton, 'Change to objection');
    }
    await typeText('Point', reason.text);
    await countTap(tapRadio, `Importance ${reason.importance} of 5`);
    await countTap(
      tapButton,
      reason === REASONS.at(-1) ? 'Save' : 'Save and add another',
    );
  }
};

const addTasksFromMap = async () => {
  for (const pointText of ['Cheaper', 'Old']) {
    await countTap(longPressButton, pointText);
    await countTap(tapMenuItem, 'Add task');
    await typeText('Task', `Check ${pointText}`);
    await countTap(tapButton, 'Save');
  }
};

const addTasksFromActions = async () => {
  await countTap(tapTab, 'Actions');
  await countTap(tapButton, 'Add task');
  for (const [pointText, saveButtonName] of [
    ['Cheaper', 'Save and add another'],
    ['Old', 'Save'],
  ]) {
    await typeText('Task', `Check ${pointText}`);
    await countTap(tapButton, /^Helps verify, /);
    await countTap(tapRadio, pointText);
    await countTap(tapButton, saveButtonName);
  }
};

test.each([
  ['Map', addTasksFromMap],
  ['Actions tab', addTasksFromActions],
])(
  'a question with 6 weighted reasons and 2 tasks linked from the %s takes at most 24 taps',
  async (_, addTasks) => {
    await renderApp();
    tapCount = 0;

    await enterQuestionAndReasons();
    await addTasks();

    await tapTab('Map');
    expect(listReasonLabels()).toEqual([
      'Support, Importance 5 of 5, Cheaper, Level 1, 1 open task',
      'Support, Importance 4 of 5, Less waste, Level 1',
      'Support, Importance 2 of 5, No delivery, Level 1',
      'Objection, Importance 5 of 5, Old, Level 1, 1 open task',
      'Objection, Importance 2 of 5, Loud, Level 1',
      'Objection, Importance 1 of 5, Slow, Level 1',
    ]);
    expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  },
);
