const {openBackupScreen} = require('../../support/appSteps');
const {chainSteps, chooseOption, pressControl} = require('../../support/steps');
const {
  chooseEditedBackup,
  chooseEditedText,
  chooseOversizedFile,
} = require('../backupFiles');
const {
  SAVE_FAILED,
  startInExtreme,
  startInMany,
  startInSample,
  startInSingle,
} = require('./builders');

// The sample's washer differs, Lisbon is new and the third is identical.
const chooseMixedFile = chooseEditedText(text =>
  text.replace('€180', '€210').replaceAll('"lisbon', '"other-lisbon'),
);
const chooseFileOfNewQuestions = chooseEditedText(text =>
  text.replace(/"(id|\w+Id)": ?"/g, '$&other-'),
);
const confirmRestore = pressControl(/^Add \d+ question/);
const pickFile = chainSteps(
  openBackupScreen,
  pressControl('Choose a backup file'),
);

/** Adds a link to the sample's backup; `fields` override a valid link's. */
const chooseFileWithLink = fields =>
  chooseEditedBackup(({links}) => ({
    links: [
      ...links,
      {
        ...links[0],
        id: 'added-link',
        questionId: 'washer',
        childPointId: 'washer-sales',
        parentPointId: 'washer-root',
        ...fields,
      },
    ],
  }));

/** Maps a name to the step that picks the file, and to its expected message. */
const REFUSED_FILES = {
  empty: [chooseEditedText(() => ''), 'This file is empty'],
  truncated: [chooseEditedText(text => text.slice(0, 500)), 'incomplete'],
  encoding: [
    chooseEditedText(text => text.replace('€', '\uFFFD')),
    'another text encoding',
  ],
  'not-a-backup': [chooseEditedText(() => 'Milk, eggs'), 'isn’t a Weighpoint'],
  'too-new': [chooseEditedBackup(() => ({version: 2})), 'newer version'],
  'too-large': [chooseOversizedFile, 'larger than'],
  'invalid-field': [chooseFileWithLink({kind: 'neutral'}), 'invalid “kind”'],
  'duplicate-id': [
    chooseFileWithLink({id: 'washer-cost-to-root'}),
    'appears twice',
  ],
  'dangling-reference': [
    chooseFileWithLink({childPointId: 'absent'}),
    'isn’t there',
  ],
  'missing-root': [
    chooseEditedBackup(() => ({points: [], links: [], tasks: []})),
    'lost its main question',
  ],
  cycle: [
    chooseFileWithLink({
      childPointId: 'washer-cost',
      parentPointId: 'washer-quote',
    }),
    'form a loop',
  ],
  'root-as-child': [
    chooseFileWithLink({
      childPointId: 'washer-root',
      parentPointId: 'washer-sales',
    }),
    'linked as a reason',
  ],
  'duplicate-link': [
    chooseFileWithLink({childPointId: 'washer-cost'}),
    'linked twice',
  ],
  'cross-question-link': [
    chooseFileWithLink({childPointId: 'lisbon-rent'}),
    'two different questions',
  ],
};

module.exports = {
  'restore-reading': startInSample([pickFile], 'Reading…', {
    fault: 'hang:pickTextFile',
  }),
  'restore-read-error': startInSample([pickFile], 'Couldn’t read the file', {
    fault: 'fail:pickTextFile',
  }),
  'restore-no-questions': startInSample(
    [
      chooseEditedBackup(() => ({
        questions: [],
        points: [],
        links: [],
        tasks: [],
        decisions: [],
      })),
    ],
    'has no questions',
  ),
  'restore-one': startInSingle([chooseFileOfNewQuestions], 'Add 1 question'),
  'restore-many': startInMany([chooseFileOfNewQuestions], 'Add 300 questions', {
    shouldSkipEnd: true,
  }),
  'restore-longest': startInExtreme(
    [chooseFileOfNewQuestions],
    'Add 4 questions',
  ),
  'restore-identical': startInSample(
    [chooseEditedText(text => text)],
    'Nothing to add',
  ),
  'restore-keep-both': startInSample([chooseMixedFile], 'Add 2 questions'),
  'restore-keep-mine': startInSample(
    [chooseMixedFile, chooseOption(/^Keep mine/)],
    'Add 1 question',
  ),
  'restore-progress': startInSample(
    [chooseMixedFile, confirmRestore],
    'Restoring…',
    {fault: 'hang:importRecords'},
  ),
  'restore-write-error': startInSample(
    [chooseMixedFile, confirmRestore],
    SAVE_FAILED,
    {fault: 'fail:importRecords'},
  ),
  'restore-done': startInSample(
    [chooseMixedFile, confirmRestore],
    '2 questions added',
  ),
  ...Object.fromEntries(
    Object.entries(REFUSED_FILES).map(([name, [step, expectedText]]) => [
      `restore-refused-${name}`,
      startInSample([step], expectedText),
    ]),
  ),
};
