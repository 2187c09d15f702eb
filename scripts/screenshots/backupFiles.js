const fs = require('fs');
const os = require('os');
const path = require('path');
const {
  chooseBackupFile,
  downloadFile,
  goBack,
  openBackupScreen,
} = require('../support/appSteps');
const {chainSteps, waitForText} = require('../support/steps');

const OVERSIZED_BYTE_COUNT = 100 * 1000 * 1000 + 1;

/** Backs up the library, and picks a file with the text `editText(backup)`. */
const chooseEditedText = editText => async page => {
  const {name, text} = await chainSteps(
    openBackupScreen,
    downloadFile('Back up now'),
  )(page);
  // Reopening the screen clears its "Backup saved" notice.
  await chainSteps(
    goBack,
    openBackupScreen,
    chooseBackupFile({name, text: editText(text)}),
  )(page);
};

/** `editBackup(backup)` returns the top-level fields to replace. */
const chooseEditedBackup = editBackup =>
  chooseEditedText(text => {
    const backup = JSON.parse(text);
    return JSON.stringify({...backup, ...editBackup(backup)});
  });

/** Picks a sparse file that is one byte over the size limit. */
const chooseOversizedFile = async page => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'weighpoint-'));
  const filePath = path.join(directory, 'oversized.json');
  try {
    fs.writeFileSync(filePath, '');
    fs.truncateSync(filePath, OVERSIZED_BYTE_COUNT);
    await chainSteps(
      openBackupScreen,
      chooseBackupFile(filePath),
      waitForText('larger than'),
    )(page);
  } finally {
    fs.rmSync(directory, {recursive: true});
  }
};

module.exports = {chooseEditedBackup, chooseEditedText, chooseOversizedFile};
