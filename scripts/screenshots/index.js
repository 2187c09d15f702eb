const fs = require('fs');
const os = require('os');
const path = require('path');
const {parseArgs} = require('util');
const {launchBrowser} = require('../support/browser');
const {startPreviewServer} = require('../support/previewServer');
const {captureScenario} = require('./captureScenario');
const {deleteImages, writeContactSheet} = require('./outputFiles');
const SCENARIOS = require('./scenarios');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const PAGE_COUNT = Math.min(os.availableParallelism() + 2, 8);

/** Captures `scenarios` on PAGE_COUNT pages at a time. */
const captureScenarios = async (scenarios, options) => {
  const queue = [...scenarios];
  const failedNames = [];
  let imageCount = 0;

  const drainQueue = async () => {
    while (queue.length > 0) {
      const scenario = queue.shift();
      try {
        const fileNames = await captureScenario(scenario, options);
        imageCount += fileNames.length;
        console.log(`ok     ${scenario.name}`);
      } catch (error) {
        failedNames.push(scenario.name);
        console.error(`FAILED ${scenario.name}: ${error.message}`);
      }
    }
  };
  await Promise.all(Array.from({length: PAGE_COUNT}, drainQueue));
  return {failedNames, imageCount};
};

const captureWithPreview = async (scenarios, deviceScaleFactor) => {
  const browser = await launchBrowser();
  let server;
  try {
    server = await startPreviewServer({isProduction: true});
    return await captureScenarios(scenarios, {
      browser,
      serverUrl: server.url,
      outputDirectory: OUTPUT_DIRECTORY,
      deviceScaleFactor,
    });
  } finally {
    await browser.close();
    await server?.stop();
  }
};

const runScreenshots = async () => {
  const {positionals: filters, values} = parseArgs({
    allowPositionals: true,
    options: {scale: {type: 'string', default: '1'}},
  });
  const isSelected = name =>
    filters.length === 0 || filters.some(filter => name.includes(filter));
  const scenarios = SCENARIOS.filter(({name}) => isSelected(name));
  if (scenarios.length === 0) {
    throw new Error(`No scenario name contains "${filters.join('" or "')}"`);
  }

  fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  deleteImages(OUTPUT_DIRECTORY, isSelected);
  const {failedNames, imageCount} = await captureWithPreview(
    scenarios,
    Number(values.scale),
  );
  const pagePath = writeContactSheet(
    OUTPUT_DIRECTORY,
    SCENARIOS.map(({name}) => name),
  );
  console.log(`${imageCount} images; contact sheet: ${pagePath}`);
  if (failedNames.length > 0) {
    throw new Error(`Failed scenarios: ${failedNames.join(' ')}`);
  }
};

runScreenshots().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
