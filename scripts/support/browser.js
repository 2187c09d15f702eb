const fs = require('fs');
const path = require('path');
const {chromium} = require('playwright-core');
const {VIEWPORTS} = require('./viewports');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const CHROMIUM_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

// Long enough for a slow machine to seed the largest dataset.
const STEP_TIMEOUT = 60 * 1000;

const findChromium = () => {
  const {CHROMIUM_PATH, PATH} = process.env;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(path.delimiter).flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      );
  const executablePath = candidatePaths.find(fs.existsSync);
  if (!executablePath) {
    throw new Error(
      `Chromium was not found ${CHROMIUM_PATH ? `at ${CHROMIUM_PATH}` : 'on PATH'}. ` +
        'Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
    );
  }
  return executablePath;
};

/** Resolves with a headless Playwright browser, which the caller closes. */
const launchBrowser = () =>
  chromium.launch({executablePath: findChromium(), args: CHROMIUM_FLAGS});

/**
 * Opens `url` in a new browser context with empty storage, and resolves with
 * `{page, errors}`. `errors` accumulates the text of every console error and
 * uncaught exception. `contextOptions` are those of `browser.newPage`.
 */
const openPage = async (browser, url, contextOptions = {}) => {
  const {width, height} = VIEWPORTS.phone;
  const page = await browser.newPage({
    viewport: {width, height},
    ...contextOptions,
  });
  page.setDefaultTimeout(STEP_TIMEOUT);
  const errors = [];
  page.on('console', message => {
    if (message.type() === 'error') {
      errors.push(message.text());
    }
  });
  page.on('pageerror', error => errors.push(error.stack));
  await page.goto(url);
  return {page, errors};
};

module.exports = {launchBrowser, openPage, STEP_TIMEOUT};
