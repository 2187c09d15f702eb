const {filterCandidates, openActionsTab} = require('../../support/appSteps');
const {QUOTE_TASK, SALES} = require('../../support/datasetTexts');
const {matchPrefix} = require('../../support/locators');
const {
  chainSteps,
  chooseOption,
  pressControl,
  waitForRemoval,
} = require('../../support/steps');
const {
  describeFormStates,
  SAVE_FAILED,
  startInEBike,
  startInFortyReasons,
  startInLongestText,
  startInNewQuestion,
  startInWasher,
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
  'actions-empty-open': startInNewQuestion([openActionsTab], 'No open tasks'),
  'actions-empty-done': startInNewQuestion([showTasks('Done')], 'No completed'),
  'actions-empty-all': startInNewQuestion([showTasks('All')], 'No tasks yet'),
  'actions-one': startInEBike([openActionsTab], 'Book a test ride'),
  'actions-sample': startInWasher([showTasks('All')], 'Look up the price'),
  'actions-many': startInFortyReasons([showTasks('All')], 'Check reason 1'),
  'actions-longest': startInLongestText(
    [showTasks('All')],
    'Longest done task',
  ),
  'actions-done-toast': startInWasher(
    [completeTask, waitForRemoval(QUOTE_TASK, 'checkbox')],
    'Update point',
  ),
  'actions-write-error-toast': startInWasher([completeTask], SAVE_FAILED, {
    fault: 'fail:writes',
  }),

  'task-editor-new': startInWasher([openNewTask], 'New task'),
  'task-editor-sample': startInWasher([openTask(QUOTE_TASK)], 'Delete task'),
  'task-editor-point-removed': startInWasher(
    [openTask('Measure')],
    'Delete task',
  ),
  'task-editor-longest': startInLongestText(
    [openTask('Longest task')],
    '300/300',
  ),
  ...describeFormStates('task-editor', {
    buildScenario: startInWasher,
    steps: [openNewTask],
    label: 'Task',
    text: 'Call a second repair shop',
    maxLength: 300,
    requiredText: 'Write the task first',
  }),
  'task-point-sheet': startInWasher(
    [openTask(QUOTE_TASK), openPointSheet],
    SALES,
  ),
  'task-point-sheet-keyboard': startInWasher(
    [openNewTask, openPointSheet, filterCandidates('parts')],
    'Spare parts',
    {hasKeyboard: true},
  ),
};
