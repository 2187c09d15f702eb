const assert = require('node:assert/strict');
const {
  chooseQuestionOption,
  createQuestion,
  downloadFile,
  openBackupScreen,
} = require('../../scripts/support/appSteps');
const {
  answerDialog,
  reloadPage,
  waitForText,
} = require('../../scripts/support/steps');
const {assertText} = require('./support/assertions');
const {describePreview} = require('./support/describePreview');

const CORRUPT_BYTES = Array(4096).fill(7);

/** Stores `bytes`, if given, as the database, and resolves with the stored bytes. */
const accessStoredDatabase = (page, bytes) =>
  page.evaluate(async newBytes => {
    const getResult = request =>
      new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const key = 'weighpoint:default';
    const database = await getResult(indexedDB.open('keyval-store'));
    const openStore = () =>
      database.transaction('keyval', 'readwrite').objectStore('keyval');
    if (newBytes) {
      openStore().put(new Uint8Array(newBytes), key);
    }
    return [...(await getResult(openStore().get(key)))];
  }, bytes);

describePreview('Preview storage', testPage => {
  testPage(
    'a corrupt database is reported and left unchanged',
    {},
    async ({page, runSteps}) => {
      await runSteps(waitForText('No questions yet'));
      await accessStoredDatabase(page, CORRUPT_BYTES);

      await runSteps(reloadPage, assertText('Your saved data is damaged'));

      assert.deepEqual(await accessStoredDatabase(page), CORRUPT_BYTES);
    },
  );

  // The cascade needs PRAGMA foreign_keys to outlast the export of each commit.
  testPage(
    'a delete after another write removes the question’s points',
    {dataset: 'single'},
    async ({runSteps}) => {
      const file = await runSteps(
        createQuestion('Get a dog?'),
        chooseQuestionOption('Delete'),
        answerDialog('Delete'),
        openBackupScreen,
        downloadFile('Back up now'),
      );

      const {points} = JSON.parse(file.text);
      assert.deepEqual(
        [...new Set(points.map(point => point.questionId))],
        ['e-bike'],
      );
    },
  );
});
