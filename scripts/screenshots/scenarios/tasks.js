const {openActionsTab} = require('../../support/appSteps');
const {QUOTE_TASK, SALES} = require('../../support/datasetTexts');
const {matchPrefix} = require('../../support/locators');
const {
  chainSteps,
  chooseOption,
  fillField,
  pressControl,
  waitForRemoval,
} = require('../../support/steps');
const {
  describeFormStates,
  inEBike,
  inFortyReasons,
  inLongestText,
  inNewQuestion,
  inWasher,
  SAVE_FAILED,
} = require('./builders');

const showTasks = filterName =>
  chainSteps(openActionsTab, chooseOption(matchPrefix(filterName)));
const openNewTask = chainSteps(openActionsTab, pressControl('Add task'));
const openTask = text =>
  chainSteps(openActionsTab, pressControl(matchPrefix(`Edit task ${text}`)));
const openPointSheet = pressControl(/^Helps verify/);
const completeTask = chainSteps(
  openActionsTab,
  pressControl(QUOTE_TASK, 'checkbox'),
);

module.exports = {
  'actions-empty-open': inNewQuestion([openActionsTab], 'No open tasks'),
  'actions-empty-done': inNewQuestion([showTasks('Done')], 'No completed'),
  'actions-empty-all': inNewQuestion([showTasks('All')], 'No tasks yet'),
  'actions-one': inEBike([openActionsTab], 'Book a test ride'),
  'actions-sample': inWasher([showTasks('All')], 'Look up the price'),
  'actions-many': inFortyReasons([showTasks('All')], 'Check reason 1'),
  'actions-longest': inLongestText([showTasks('All')], 'Longest done task'),
  'actions-done-toast': inWasher(
    [completeTask, waitForRemoval(QUOTE_TASK, 'checkbox')],
    'Update point',
  ),
  'actions-write-error-toast': inWasher([completeTask], SAVE_FAILED, {
    fault: 'fail:writes',
  }),

  'task-editor-new': inWasher([openNewTask], 'New task'),
  'task-editor-sample': inWasher([openTask(QUOTE_TASK)], 'Delete task'),
  'task-editor-point-removed': inWasher([openTask('Measure')], 'Delete task'),
  'task-editor-longest': inLongestText([openTask('Longest task')], '300/300'),
  ...describeFormStates('task-editor', {
    buildScenario: inWasher,
    steps: [openNewTask],
    label: 'Task',
    text: 'Call a second repair shop',
    maxLength: 300,
    requiredText: 'Write the task first',
  }),
  'task-point-sheet': inWasher([openTask(QUOTE_TASK), openPointSheet], SALES),
  'task-point-sheet-keyboard': inWasher(
    [
      openNewTask,
      openPointSheet,
      fillField('Search this question’s points', 'parts', 'searchbox'),
    ],
    'Spare parts',
    {hasKeyboard: true},
  ),
};
