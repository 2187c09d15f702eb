const {
  goBack,
  openActionsTab,
  openPoint,
  openQuestion,
  saveForm,
} = require('../../scripts/support/appSteps');
const {E_BIKE} = require('../../scripts/support/datasetTexts');
const {
  chainSteps,
  chooseOption,
  fillField,
  pressControl,
} = require('../../scripts/support/steps');
const {
  assertFieldValue,
  assertFocus,
  assertLabels,
  assertTasks,
} = require('./support/assertions');
const {describePreview} = require('./support/describePreview');

const SINGLE = {dataset: 'single'};
const TASK = 'Book a test ride';
const POINT = 'The commute would take 20 minutes';

const completeTask = chainSteps(
  openQuestion(E_BIKE),
  openActionsTab,
  pressControl(TASK, 'checkbox'),
);

describePreview('Tasks', testPage => {
  testPage('a task added to a point is linked to it', SINGLE, ({runSteps}) =>
    runSteps(
      openQuestion(E_BIKE),
      openPoint(POINT),
      pressControl('Add task'),
      fillField('Task', 'Time the route'),
      saveForm,
      goBack,
      openActionsTab,
      assertLabels(/^Edit task Time/, [
        `Edit task Time the route, helps verify ${POINT}`,
      ]),
    ),
  );

  testPage('a completed task moves from Open to Done', SINGLE, ({runSteps}) =>
    runSteps(
      completeTask,
      assertTasks([]),
      chooseOption('Done 1'),
      assertTasks([TASK]),
    ),
  );

  testPage(
    '"Update point" opens the linked point at its notes',
    SINGLE,
    ({runSteps}) =>
      runSteps(
        completeTask,
        pressControl('Update point'),
        assertFieldValue('Point', POINT),
        assertFocus('Notes'),
      ),
  );
});
