const {goBack} = require('../../../scripts/support/appSteps');
const {
  getScrollPosition,
  setScrollOffset,
  waitForIdle,
} = require('../../../scripts/support/scrolling');
const {
  chainSteps,
  pressControl,
  waitForControl,
} = require('../../../scripts/support/steps');
const {assertEqualWithRetry} = require('./assertions');

const SCROLL_OFFSET = 1500;

const scrollToOffset = page =>
  assertEqualWithRetry(async () => {
    // Repeats, because the list may not have rendered enough rows yet.
    await setScrollOffset(SCROLL_OFFSET)(page);
    return (await getScrollPosition(page)).offset;
  }, SCROLL_OFFSET);

/** Resolves with the label of a matching row in the middle of the viewport. */
const findVisibleRow = (page, rowPattern) =>
  page
    .getByRole('button', {name: rowPattern})
    .evaluateAll(
      rows =>
        rows.find(row => row.getBoundingClientRect().top > innerHeight / 3)
          .ariaLabel,
    );

/** Scrolls the list, opens the point of a visible row, and goes back. */
const assertScrollSurvivesVisit = rowPattern => async page => {
  await scrollToOffset(page);
  const label = await findVisibleRow(page, rowPattern);
  await chainSteps(
    pressControl(label),
    waitForControl('Point options'),
    waitForIdle,
    goBack,
    waitForIdle,
  )(page);

  await assertEqualWithRetry(
    async () => ({
      offset: (await getScrollPosition(page)).offset,
      label: await findVisibleRow(page, rowPattern),
    }),
    {offset: SCROLL_OFFSET, label},
  );
};

module.exports = {assertScrollSurvivesVisit};
