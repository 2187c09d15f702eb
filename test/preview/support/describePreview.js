const assert = require('node:assert/strict');
const {after, before, describe, test} = require('node:test');
const {launchBrowser, openPage} = require('../../../scripts/support/browser');
const {
  buildPreviewUrl,
  startPreviewServer,
} = require('../../../scripts/support/previewServer');
const {chainSteps} = require('../../../scripts/support/steps');

/**
 * Describes a suite that runs on the development bundle. `defineTests` receives
 * `testPage(name, parameters, runTest)`, which opens the preview with the URL
 * `parameters` and empty storage, calls `runTest({page, runSteps})`, and fails
 * on any console error.
 */
const describePreview = (suiteName, defineTests) =>
  describe(suiteName, () => {
    let browser;
    let server;

    before(async () => {
      browser = await launchBrowser();
      server = await startPreviewServer();
    });

    after(async () => {
      await browser?.close();
      await server?.stop();
    });

    defineTests((name, parameters, runTest) =>
      test(name, async () => {
        const {page, errors} = await openPage(
          browser,
          buildPreviewUrl(server.url, parameters),
        );
        const runSteps = (...steps) => chainSteps(...steps)(page);
        try {
          await runTest({page, runSteps});
        } finally {
          await page.close();
          // A console error takes precedence, as the likely cause of a failure.
          assert.deepEqual(errors, []);
        }
      }),
    );
  });

module.exports = {describePreview};
