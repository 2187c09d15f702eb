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
  SAVE_FAILED,
  startInEmpty,
  startInExtreme,
  startInMany,
  startInSample,
  startInSingle,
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
  'library-loading': startInEmpty([waitForSpinner], 'Questions', {
    fault: 'hang:listQuestionSummaries',
  }),
  'library-read-error': startInEmpty([], 'Couldn’t load', {
    fault: 'fail:listQuestionSummaries',
  }),
  'library-empty': startInEmpty([], 'No questions yet'),
  'library-one': startInSingle([], E_BIKE),
  'library-sample': startInSample([], WASHER),
  'library-review-due': startInSample(
    [chooseOption(/^Review due/)],
    FOUR_DAY_WEEK,
  ),
  'library-many': startInMany([], 'Accept proposal 1?', {shouldSkipEnd: true}),
  'library-longest': startInExtreme([], LONGEST_TEXT),
  'library-menu': startInSample([pressControl('More options')], 'About'),
  'library-row-menu': startInSample([openQuestionRowMenu(WASHER)], 'Rename'),
  'library-delete': startInSample(
    [openDelete(WASHER)],
    'Delete this question?',
  ),
  'library-delete-longest': startInExtreme(
    [openDelete(LONGEST_TEXT)],
    'Delete this question?',
  ),
  'library-undo-toast': startInSample([deleteWasher], 'Question deleted'),
  'library-write-error-toast': startInSample([deleteWasher], SAVE_FAILED, {
    fault: 'fail:writes',
  }),

  'new-question-empty': startInEmpty([openNewQuestion], 'Tip:'),
  ...describeFormStates('new-question', {
    buildScenario: startInSample,
    steps: [openNewQuestion],
    label: 'Question',
    text: 'Get a dog?',
    maxLength: 200,
    requiredText: 'Write your question first',
  }),
  'rename-sample': startInSample([openRename(WASHER)], 'Rename question'),
  'rename-longest': startInExtreme([openRename(LONGEST_TEXT)], '200/200'),

  'about-screen': startInEmpty([openAbout], 'How the balance works'),
  'about-license': startInEmpty(
    [openAbout, pressControl('Read the Open Font License')],
    'PREAMBLE',
  ),
};
