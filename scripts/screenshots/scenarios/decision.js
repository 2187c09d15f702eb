const {
  chooseDecisionOption,
  chooseQuestionOption,
  saveForm,
} = require('../../support/appSteps');
const {
  answerDialog,
  chainSteps,
  chooseOption,
  fillField,
  pressControl,
} = require('../../support/steps');
const {
  describeFormStates,
  inFourDayWeek,
  inLongestText,
  inWasher,
} = require('./builders');

const openRecordForm = chooseQuestionOption('Record decision');
const openDecision = chooseQuestionOption('View decision');
const openRemoval = chainSteps(
  openDecision,
  chooseDecisionOption('Remove decision'),
);
const openReviewForm = chainSteps(openDecision, pressControl('Write review'));

const CHOICE_LABEL = 'What did you choose?';
const CHOICE = 'Repair it, and set money aside for a new one';
const REVIEW = 'The team is rested, and no customer noticed.';

const fillDecision = chainSteps(
  openRecordForm,
  fillField(CHOICE_LABEL, CHOICE),
  chooseOption('In 3 months'),
);

module.exports = {
  'decision-unchanged': inWasher([fillDecision, saveForm], 'Review planned'),
  'decision-review-due': inFourDayWeek([openDecision], 'Changed since'),
  'decision-reviewed': inFourDayWeek(
    [openReviewForm, fillField('Your review', REVIEW), saveForm],
    'Edit review',
  ),
  'decision-longest': inLongestText([openDecision], 'Longest rationale'),
  'decision-menu': inFourDayWeek(
    [openDecision, pressControl('Decision options')],
    'Remove decision',
  ),
  'decision-remove': inFourDayWeek([openRemoval], 'Remove this decision?'),
  'decision-removed-toast': inFourDayWeek(
    [openRemoval, answerDialog('Remove')],
    'Decision removed',
  ),

  'decision-editor-new': inWasher([openRecordForm], CHOICE_LABEL),
  'decision-editor-filled': inWasher([fillDecision], 'will show'),
  'decision-editor-saved': inFourDayWeek(
    [openDecision, pressControl('Edit')],
    'Edit decision',
  ),
  'decision-editor-longest': inLongestText(
    [openDecision, pressControl('Edit')],
    '200/200',
  ),
  ...describeFormStates('decision-editor', {
    buildScenario: inWasher,
    steps: [openRecordForm],
    label: CHOICE_LABEL,
    text: CHOICE,
    maxLength: 200,
    requiredText: 'Write what you chose first',
  }),

  'review-editor-empty': inFourDayWeek([openReviewForm], 'Your review'),
  'review-editor-longest': inLongestText(
    [openDecision, pressControl('Edit review')],
    'Your review',
  ),
  ...describeFormStates('review-editor', {
    buildScenario: inFourDayWeek,
    steps: [openReviewForm],
    label: 'Your review',
    text: REVIEW,
    maxLength: 4000,
  }),
};
