const assert = require('node:assert/strict');
const {setTimeout: sleep} = require('node:timers/promises');
const {isDeepStrictEqual} = require('node:util');
const {STEP_TIMEOUT} = require('../../../scripts/support/browser');
const {
  locateControl,
  locateText,
} = require('../../../scripts/support/locators');
const {
  scrollToEnd,
  waitForIdle,
} = require('../../../scripts/support/scrolling');

const POLL_INTERVAL = 50;
const MAP_ROW_PATTERN = /^(Support|Objection|Unattached), Importance/;

/** Polls `getActual` until it equals `expected`, and fails after a timeout. */
const assertEqualWithRetry = async (getActual, expected) => {
  const deadline = Date.now() + STEP_TIMEOUT;
  let actual = await getActual();
  while (!isDeepStrictEqual(actual, expected) && Date.now() < deadline) {
    await sleep(POLL_INTERVAL);
    actual = await getActual();
  }
  assert.deepEqual(actual, expected);
};

const listLabels = (page, name, role = 'button') =>
  page
    .getByRole(role, {name})
    .evaluateAll(elements => elements.map(element => element.ariaLabel));

/** Asserts the names of the controls whose name matches `pattern`, in order. */
const assertLabels = (pattern, expected, role) => page =>
  assertEqualWithRetry(() => listLabels(page, pattern, role), expected);

/** Resolves with the labels of the open map's rows. */
const readMapRows = async page => {
  await locateControl(page, MAP_ROW_PATTERN).waitFor();
  await waitForIdle(page);
  await scrollToEnd(page);
  return listLabels(page, MAP_ROW_PATTERN);
};

const assertMapRows = expected => assertLabels(MAP_ROW_PATTERN, expected);

const assertTasks = expected => assertLabels(/./, expected, 'checkbox');

const assertText = text => page =>
  assertEqualWithRetry(
    async () => ({text, isVisible: await locateText(page, text).isVisible()}),
    {text, isVisible: true},
  );

const assertFieldValue =
  (label, expected, role = 'textbox') =>
  page =>
    assertEqualWithRetry(
      () => page.getByRole(role, {name: label, exact: true}).inputValue(),
      expected,
    );

const assertFocus = label => page =>
  assertEqualWithRetry(
    () => page.evaluate(() => document.activeElement.ariaLabel),
    label,
  );

module.exports = {
  assertEqualWithRetry,
  assertFieldValue,
  assertFocus,
  assertLabels,
  assertMapRows,
  assertTasks,
  assertText,
  readMapRows,
};
