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
  startInFourDayWeek,
  startInLongestText,
  startInWasher,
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
  'decision-unchanged': startInWasher(
    [fillDecision, saveForm],
    'Review planned',
  ),
  'decision-review-due': startInFourDayWeek([openDecision], 'Changed since'),
  'decision-reviewed': startInFourDayWeek(
    [openReviewForm, fillField('Your review', REVIEW), saveForm],
    'Edit review',
  ),
  'decision-longest': startInLongestText([openDecision], 'Longest rationale'),
  'decision-menu': startInFourDayWeek(
    [openDecision, pressControl('Decision options')],
    'Remove decision',
  ),
  'decision-remove': startInFourDayWeek([openRemoval], 'Remove this decision?'),
  'decision-removed-toast': startInFourDayWeek(
    [openRemoval, answerDialog('Remove')],
    'Decision removed',
  ),

  'decision-editor-new': startInWasher([openRecordForm], CHOICE_LABEL),
  'decision-editor-filled': startInWasher([fillDecision], 'will show'),
  'decision-editor-saved': startInFourDayWeek(
    [openDecision, pressControl('Edit')],
    'Edit decision',
  ),
  'decision-editor-longest': startInLongestText(
    [openDecision, pressControl('Edit')],
    '200/200',
  ),
  ...describeFormStates('decision-editor', {
    buildScenario: startInWasher,
    steps: [openRecordForm],
    label: CHOICE_LABEL,
    text: CHOICE,
    maxLength: 200,
    requiredText: 'Write what you chose first',
  }),

  'review-editor-empty': startInFourDayWeek([openReviewForm], 'Your review'),
  'review-editor-longest': startInLongestText(
    [openDecision, pressControl('Edit review')],
    'Your review',
  ),
  ...describeFormStates('review-editor', {
    buildScenario: startInFourDayWeek,
    steps: [openReviewForm],
    label: 'Your review',
    text: REVIEW,
    maxLength: 4000,
  }),
};
