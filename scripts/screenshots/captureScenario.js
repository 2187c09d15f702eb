const path = require('path');
const {openPage} = require('../support/browser');
const {buildPreviewUrl} = require('../support/previewServer');
const {
  getScrollPosition,
  setScrollOffset,
  scrollToEnd,
  waitForIdle,
} = require('../support/scrolling');
const {chainSteps, waitForText} = require('../support/steps');
const {setViewport, showKeyboard, VIEWPORTS} = require('../support/viewports');
const {enlargeText} = require('./largeText');

const COLOR_SCHEMES = ['light', 'dark'];
// A scroll view that overflows by less has only its padding out of view.
const MIN_HIDDEN_HEIGHT = 16;

/** Keeps toasts on screen, by dropping every timer of 2 seconds or more. */
const disableLongTimers = page =>
  page.evaluate(() => {
    const startTimer = window.setTimeout;
    window.setTimeout = (callback, delay, ...parameters) =>
      delay >= 2000 ? 0 : startTimer(callback, delay, ...parameters);
  });

/** Resolves with the names of the files that it wrote. */
const captureColorSchemes = async (page, {baseName, outputDirectory}) => {
  const fileNames = [];
  for (const colorScheme of COLOR_SCHEMES) {
    const fileName = `${baseName}.${colorScheme}.png`;
    await page.emulateMedia({colorScheme});
    await waitForIdle(page);
    await page.screenshot({path: path.join(outputDirectory, fileName)});
    fileNames.push(fileName);
  }
  return fileNames;
};

const captureViewport = async (page, {scenario, viewport, ...output}) => {
  await chainSteps(setViewport(viewport), waitForIdle)(page);
  if (scenario.hasKeyboard) {
    await showKeyboard(viewport)(page);
    return captureColorSchemes(page, output);
  }
  await setScrollOffset(0)(page);
  const fileNames = await captureColorSchemes(page, output);
  const {maxOffset} = await getScrollPosition(page);
  if (scenario.shouldSkipEnd || maxOffset <= MIN_HIDDEN_HEIGHT) {
    return fileNames;
  }
  await scrollToEnd(page);
  const baseName = `${output.baseName}.end`;
  return fileNames.concat(
    await captureColorSchemes(page, {...output, baseName}),
  );
};

const captureViewports = async (page, {baseName, ...options}) => {
  const fileNames = [];
  for (const viewport of Object.values(VIEWPORTS)) {
    fileNames.push(
      ...(await captureViewport(page, {
        ...options,
        viewport,
        baseName: `${baseName}.${viewport.width}x${viewport.height}`,
      })),
    );
  }
  return fileNames;
};

/**
 * Navigates to the state of `scenario` once, captures it in every text size,
 * viewport and color scheme, and resolves with the file names.
 */
const captureScenario = async (
  scenario,
  {browser, serverUrl, outputDirectory, deviceScaleFactor},
) => {
  const {
    name,
    dataset,
    fault,
    steps = [],
    expectedText,
    expectedError,
  } = scenario;
  const {page, errors} = await openPage(
    browser,
    buildPreviewUrl(serverUrl, {dataset, fault, persist: false}),
    {deviceScaleFactor, reducedMotion: 'reduce'},
  );
  try {
    await chainSteps(disableLongTimers, ...steps)(page);
    if (expectedText) {
      await waitForText(expectedText)(page);
    }
    const options = {scenario, outputDirectory};
    const fileNames = await captureViewports(page, {
      ...options,
      baseName: name,
    });
    await enlargeText(page);
    fileNames.push(
      ...(await captureViewports(page, {
        ...options,
        baseName: `${name}.large-text`,
      })),
    );
    const unexpectedErrors = errors.filter(text => !expectedError?.test(text));
    if (unexpectedErrors.length > 0) {
      throw new Error(`Console errors:\n${unexpectedErrors.join('\n')}`);
    }
    return fileNames;
  } finally {
    await page.close();
  }
};

module.exports = {captureScenario};
