const {
  openActionsTab,
  openQuestion,
  openQuestionRowMenu,
} = require('../../scripts/support/appSteps');
const {E_BIKE} = require('../../scripts/support/datasetTexts');
const {locateControl, matchPrefix} = require('../../scripts/support/locators');
const {waitForIdle} = require('../../scripts/support/scrolling');
const {
  chainSteps,
  fillField,
  pressControl,
  reloadPage,
  waitForRemoval,
} = require('../../scripts/support/steps');
const {
  assertEqualWithRetry,
  assertLabels,
  assertTasks,
  assertText,
} = require('./support/assertions');
const {describePreview} = require('./support/describePreview');

const SINGLE = {dataset: 'single'};

const doubleClickControl = (name, role) =>
  chainSteps(page => locateControl(page, name, role).dblclick(), waitForIdle);

describePreview('Gestures', testPage => {
  testPage(
    'a long press on a Library row opens its menu, not the question',
    SINGLE,
    ({runSteps}) =>
      runSteps(
        openQuestionRowMenu(E_BIKE),
        assertLabels(/./, ['Rename', 'Delete'], 'menuitem'),
        pressControl('Close'),
        waitForRemoval('Close'),
        assertLabels(/^(More|Question) options$/, ['More options']),
      ),
  );

  testPage('a double click on Save creates one question', {}, ({runSteps}) =>
    runSteps(
      pressControl('New question'),
      fillField('Question', 'Get a dog?'),
      doubleClickControl('Save'),
      waitForRemoval('Save'),
      reloadPage,
      assertLabels(/^Get a dog/, [
        'Get a dog?, No reasons yet, 1 point, No open tasks, edited Today',
      ]),
    ),
  );

  testPage('a double click on Save creates one reason', SINGLE, ({runSteps}) =>
    runSteps(
      openQuestion(E_BIKE),
      pressControl('Add objection'),
      fillField('Point', 'It could be stolen'),
      doubleClickControl('Save'),
      waitForRemoval('Save'),
      reloadPage,
      assertText('3 points'),
    ),
  );

  testPage(
    'a double click on a checkbox completes the task',
    SINGLE,
    ({runSteps}) =>
      runSteps(
        openQuestion(E_BIKE),
        openActionsTab,
        doubleClickControl('Book a test ride', 'checkbox'),
        assertTasks([]),
        reloadPage,
        assertText('No open tasks'),
      ),
  );

  testPage(
    'a double click on a row opens its question once',
    SINGLE,
    async ({page, runSteps}) => {
      await runSteps(doubleClickControl(matchPrefix(E_BIKE)));

      // getByLabel also counts the hidden screens of the navigation stack.
      await assertEqualWithRetry(
        () => page.getByLabel('Question options').count(),
        1,
      );
    },
  );
});
