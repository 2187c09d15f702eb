const {
  chooseQuestionOption,
  openBackupScreen,
} = require('../../support/appSteps');
const {chainSteps, pressControl} = require('../../support/steps');
const {
  inChain,
  inEmpty,
  inFourDayWeek,
  inLongestText,
  inNewQuestion,
  inSample,
  inWasher,
} = require('./builders');

const startBackup = chainSteps(openBackupScreen, pressControl('Back up now'));
const openQuestionBackup = chooseQuestionOption('Save as backup file');
const saveQuestion = chainSteps(openQuestionBackup, pressControl('Save file'));
const openShare = chooseQuestionOption('Share as text');
const includeNotes = pressControl('Include notes', 'checkbox');

module.exports = {
  'backup-empty-library': inEmpty([openBackupScreen], 'Once you have'),
  'backup-sample': inSample([openBackupScreen], 'No backup yet'),
  'backup-date-loading': inSample([openBackupScreen], 'Loading', {
    fault: 'hang:getSetting',
  }),
  'backup-date-read-error': inSample([openBackupScreen], 'Couldn’t read', {
    fault: 'fail:getSetting',
  }),
  'backup-saving': inSample([startBackup], 'Saving…', {
    fault: 'hang:saveTextFile',
  }),
  'backup-saved': inSample([startBackup], 'Last backup: Today'),
  'backup-write-error': inSample([startBackup], 'Couldn’t save the file', {
    fault: 'fail:saveTextFile',
  }),
  'backup-too-large': inSample([startBackup], 'one at a time', {
    fault: 'backupTooLarge',
  }),

  'question-backup-sample': inWasher([openQuestionBackup], 'Save file'),
  'question-backup-longest': inLongestText([openQuestionBackup], 'Save file'),
  'question-backup-saved': inWasher([saveQuestion], 'Backup saved'),
  'question-backup-write-error': inWasher([saveQuestion], 'Couldn’t save', {
    fault: 'fail:saveTextFile',
  }),

  'share-empty': inNewQuestion([openShare], 'Preview'),
  'share-sample': inWasher([openShare], 'Preview'),
  'share-decided': inFourDayWeek([openShare, includeNotes], 'Notes:'),
  'share-longest': inLongestText([openShare, includeNotes], 'Notes:'),
  'share-error': inWasher(
    [openShare, pressControl('Share')],
    'Couldn’t share',
    {fault: 'fail:shareText'},
  ),
  'share-too-long': inChain([openShare], 'too long', {shouldSkipEnd: true}),
  'share-too-long-saved': inChain(
    [openShare, pressControl('Save as text file')],
    'Text file saved',
    {shouldSkipEnd: true},
  ),
};
