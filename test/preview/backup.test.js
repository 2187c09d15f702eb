const assert = require('node:assert/strict');
const {
  chooseBackupFile,
  downloadFile,
  goBack,
  openBackupScreen,
  openQuestion,
} = require('../../scripts/support/appSteps');
const {
  FOUR_DAY_WEEK,
  LISBON,
  WASHER,
} = require('../../scripts/support/datasetTexts');
const {
  chainSteps,
  pressControl,
  reloadPage,
  waitForText,
} = require('../../scripts/support/steps');
const {assertText, readMapRows} = require('./support/assertions');
const {describePreview} = require('./support/describePreview');

const TITLES = [WASHER, LISBON, FOUR_DAY_WEEK];

const readMaps = async page => {
  const maps = [];
  for (const title of TITLES) {
    maps.push(await chainSteps(openQuestion(title), readMapRows)(page));
    await goBack(page);
  }
  return maps;
};

/** Clears the site's storage and opens the preview as a fresh install. */
const clearData = async page => {
  const {origin} = new URL(page.url());
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin,
    storageTypes: 'all',
  });
  await page.goto(origin);
};

describePreview('Backup', testPage => {
  testPage(
    'a restore into a cleared library gives the same maps',
    {dataset: 'sample'},
    async ({runSteps}) => {
      const expectedMaps = await runSteps(readMaps);
      const file = await runSteps(
        openBackupScreen,
        downloadFile('Back up now'),
      );
      await runSteps(
        waitForText('Backup saved'),
        clearData,
        assertText('No questions yet'),
        openBackupScreen,
        chooseBackupFile(file),
        pressControl('Add 3 questions'),
        waitForText('3 questions added'),
        reloadPage,
      );

      assert.deepEqual(await runSteps(readMaps), expectedMaps);
    },
  );

  testPage('a truncated file adds nothing', {}, ({runSteps}) =>
    runSteps(
      openBackupScreen,
      chooseBackupFile({
        name: 'backup.json',
        text: '{"format": "weighpoint-backup", "vers',
      }),
      assertText('incomplete or damaged'),
      goBack,
      assertText('No questions yet'),
    ),
  );
});
