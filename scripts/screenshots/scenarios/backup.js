const {
  chooseQuestionOption,
  openBackupScreen,
} = require('../../support/appSteps');
const {chainSteps, pressControl} = require('../../support/steps');
const {
  startInChain,
  startInEmpty,
  startInFourDayWeek,
  startInLongestText,
  startInNewQuestion,
  startInSample,
  startInWasher,
} = require('./builders');

const startBackup = chainSteps(openBackupScreen, pressControl('Back up now'));
const openQuestionBackup = chooseQuestionOption('Save as backup file');
const saveQuestion = chainSteps(openQuestionBackup, pressControl('Save file'));
const openShare = chooseQuestionOption('Share as text');
const includeNotes = pressControl('Include notes', 'checkbox');

module.exports = {
  'backup-empty-library': startInEmpty([openBackupScreen], 'Once you have'),
  'backup-sample': startInSample([openBackupScreen], 'No backup yet'),
  'backup-date-loading': startInSample([openBackupScreen], 'Loading', {
    fault: 'hang:getSetting',
  }),
  'backup-date-read-error': startInSample([openBackupScreen], 'Couldn’t read', {
    fault: 'fail:getSetting',
  }),
  'backup-saving': startInSample([startBackup], 'Saving…', {
    fault: 'hang:saveTextFile',
  }),
  'backup-saved': startInSample([startBackup], 'Last backup: Today'),
  'backup-write-error': startInSample([startBackup], 'Couldn’t save the file', {
    fault: 'fail:saveTextFile',
  }),
  'backup-too-large': startInSample([startBackup], 'one at a time', {
    fault: 'backupTooLarge',
  }),

  'question-backup-sample': startInWasher([openQuestionBackup], 'Save file'),
  'question-backup-longest': startInLongestText(
    [openQuestionBackup],
    'Save file',
  ),
  'question-backup-saved': startInWasher([saveQuestion], 'Backup saved'),
  'question-backup-write-error': startInWasher(
    [saveQuestion],
    'Couldn’t save',
    {
      fault: 'fail:saveTextFile',
    },
  ),

  'share-empty': startInNewQuestion([openShare], 'Preview'),
  'share-sample': startInWasher([openShare], 'Preview'),
  'share-decided': startInFourDayWeek([openShare, includeNotes], 'Notes:'),
  'share-longest': startInLongestText([openShare, includeNotes], 'Notes:'),
  'share-error': startInWasher(
    [openShare, pressControl('Share')],
    'Couldn’t share',
    {fault: 'fail:shareText'},
  ),
  'share-too-long': startInChain([openShare], 'too long', {
    shouldSkipEnd: true,
  }),
  'share-too-long-saved': startInChain(
    [openShare, pressControl('Save as text file')],
    'Text file saved',
    {shouldSkipEnd: true},
  ),
};
