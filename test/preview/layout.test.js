const assert = require('node:assert/strict');
const {
  openActionsTab,
  openQuestion,
} = require('../../scripts/support/appSteps');
const {
  QUOTE_TASK,
  TWELVE_LEVELS,
  WASHER,
} = require('../../scripts/support/datasetTexts');
const {locateControl, locateText} = require('../../scripts/support/locators');
const {scrollToEnd, waitForIdle} = require('../../scripts/support/scrolling');
const {chainSteps, pressControl} = require('../../scripts/support/steps');
const {
  setViewport,
  showKeyboard,
  VIEWPORTS,
} = require('../../scripts/support/viewports');
const {
  assertEqualWithRetry,
  assertFocus,
  assertText,
} = require('./support/assertions');
const {describePreview} = require('./support/describePreview');

const MIN_ROW_TEXT_WIDTH = 160;

/** Asserts that no scroll view or viewport edge clips the control `name`. */
const assertUnclipped = (name, role) => page =>
  assertEqualWithRetry(
    () =>
      locateControl(page, name, role).evaluate(
        element =>
          new Promise(resolve => {
            const observer = new IntersectionObserver(([entry]) => {
              observer.disconnect();
              resolve(Math.round(entry.intersectionRatio * 100));
            });
            observer.observe(element);
          }),
      ),
    100,
  );

const openNewSupport = chainSteps(
  openQuestion(WASHER),
  pressControl('Add support'),
);

/** Maps a form to the step that opens it, and to the field that gets focus. */
const FORMS = {
  'New question': [pressControl('New question'), 'Question'],
  'New support': [openNewSupport, 'Point'],
  'New support, at its last field,': [openNewSupport, 'Notes'],
  'New task': [
    chainSteps(openQuestion(WASHER), openActionsTab, pressControl('Add task')),
    'Task',
  ],
};

describePreview('Layout', testPage => {
  testPage(
    'a desktop window shows a centered phone-width column',
    {},
    async ({page}) => {
      await page.setViewportSize({width: 1280, height: 900});
      await page.reload();
      const frame = page.locator('iframe');
      await assertText('No questions yet')(frame.contentFrame());

      const {x, width} = await frame.boundingBox();
      assert.deepEqual({x, width}, {x: 445, width: 390});
    },
  );

  testPage(
    'row text at level 12 is at least 160 px wide at 320 px',
    {dataset: 'extreme'},
    async ({page, runSteps}) => {
      await runSteps(
        setViewport(VIEWPORTS.small),
        openQuestion(TWELVE_LEVELS),
        waitForIdle,
        scrollToEnd,
      );

      const {width} = await locateText(page, 'Level 12. ').boundingBox();
      assert.ok(width >= MIN_ROW_TEXT_WIDTH, `The text is ${width} px wide`);
    },
  );

  for (const viewportName of ['phone', 'small']) {
    for (const [formName, [openForm, label]] of Object.entries(FORMS)) {
      const viewport = VIEWPORTS[viewportName];
      testPage(
        `${formName} keeps the field and Save above the keyboard at ${viewport.width} px`,
        {dataset: 'sample'},
        ({runSteps}) =>
          runSteps(
            setViewport(viewport),
            openForm,
            pressControl(label, 'textbox'),
            showKeyboard(viewport),
            assertFocus(label),
            assertUnclipped(label, 'textbox'),
            assertUnclipped('Save'),
          ),
      );
    }
  }

  testPage(
    'a field that is focused on opening scrolls above the keyboard',
    {dataset: 'sample'},
    ({runSteps}) =>
      runSteps(
        openQuestion(WASHER),
        openActionsTab,
        pressControl(QUOTE_TASK, 'checkbox'),
        pressControl('Update point'),
        assertFocus('Notes'),
        showKeyboard(VIEWPORTS.phone),
        assertUnclipped('Notes', 'textbox'),
      ),
  );
});
