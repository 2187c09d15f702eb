const {
  chooseLibraryOption,
  openQuestionRowMenu,
} = require('../../support/appSteps');
const {
  E_BIKE,
  FOUR_DAY_WEEK,
  LONGEST_TEXT,
  WASHER,
} = require('../../support/datasetTexts');
const {
  answerDialog,
  chainSteps,
  chooseMenuItem,
  chooseOption,
  pressControl,
} = require('../../support/steps');
const {
  describeFormStates,
  inEmpty,
  inExtreme,
  inMany,
  inSample,
  inSingle,
  SAVE_FAILED,
  waitForSpinner,
} = require('./builders');

const openNewQuestion = pressControl('New question');
const openRename = title =>
  chainSteps(openQuestionRowMenu(title), chooseMenuItem('Rename'));
const openDelete = title =>
  chainSteps(openQuestionRowMenu(title), chooseMenuItem('Delete'));
const deleteWasher = chainSteps(openDelete(WASHER), answerDialog('Delete'));
const openAbout = chooseLibraryOption('About');

module.exports = {
  'library-loading': inEmpty([waitForSpinner], 'Questions', {
    fault: 'hang:listQuestionSummaries',
  }),
  'library-read-error': inEmpty([], 'Couldn’t load', {
    fault: 'fail:listQuestionSummaries',
  }),
  'library-empty': inEmpty([], 'No questions yet'),
  'library-one': inSingle([], E_BIKE),
  'library-sample': inSample([], WASHER),
  'library-review-due': inSample([chooseOption(/^Review due/)], FOUR_DAY_WEEK),
  'library-many': inMany([], 'Accept proposal 1?', {shouldSkipEnd: true}),
  'library-longest': inExtreme([], LONGEST_TEXT),
  'library-menu': inSample([pressControl('More options')], 'About'),
  'library-row-menu': inSample([openQuestionRowMenu(WASHER)], 'Rename'),
  'library-delete': inSample([openDelete(WASHER)], 'Delete this question?'),
  'library-delete-longest': inExtreme(
    [openDelete(LONGEST_TEXT)],
    'Delete this question?',
  ),
  'library-undo-toast': inSample([deleteWasher], 'Question deleted'),
  'library-write-error-toast': inSample([deleteWasher], SAVE_FAILED, {
    fault: 'fail:writes',
  }),

  'new-question-empty': inEmpty([openNewQuestion], 'Tip:'),
  ...describeFormStates('new-question', {
    buildScenario: inSample,
    steps: [openNewQuestion],
    label: 'Question',
    text: 'Get a dog?',
    maxLength: 200,
    requiredText: 'Write your question first',
  }),
  'rename-sample': inSample([openRename(WASHER)], 'Rename question'),
  'rename-longest': inExtreme([openRename(LONGEST_TEXT)], '200/200'),

  'about-screen': inEmpty([openAbout], 'How the balance works'),
  'about-license': inEmpty(
    [openAbout, pressControl('Read the Open Font License')],
    'PREAMBLE',
  ),
};
