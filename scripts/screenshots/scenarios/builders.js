const {
  createQuestion,
  openQuestion,
  pressSave,
} = require('../../support/appSteps');
const {
  CHAIN,
  E_BIKE,
  FORTY_REASONS,
  FOUR_DAY_WEEK,
  LISBON,
  LONGEST_TEXT,
  SIX_PARENTS,
  TWELVE_LEVELS,
  WASHER,
} = require('../../support/datasetTexts');
const {fillField, pressControl} = require('../../support/steps');

const SAVE_FAILED = "Couldn't save, try again";

const waitForSpinner = page =>
  page.getByRole('progressbar').locator('svg').first().waitFor();

/** Returns `(steps, expectedText, options) => scenario` for `dataset`. */
const createBuilder =
  (dataset, ...initialSteps) =>
  (steps, expectedText, options) => ({
    dataset,
    steps: [...initialSteps, ...steps],
    expectedText,
    ...options,
  });

/** The builders for scenarios that start in the Library. */
const startInEmpty = createBuilder(undefined);
const startInSample = createBuilder('sample');
const startInSingle = createBuilder('single');
const startInExtreme = createBuilder('extreme');
const startInMany = createBuilder('many');

/** The builders for scenarios that start on a question's map. */
const startInNewQuestion = createBuilder(
  undefined,
  createQuestion('Get a dog?'),
);
const startInWasher = createBuilder('sample', openQuestion(WASHER));
const startInLisbon = createBuilder('sample', openQuestion(LISBON));
const startInFourDayWeek = createBuilder('sample', openQuestion(FOUR_DAY_WEEK));
const startInEBike = createBuilder('single', openQuestion(E_BIKE));
const startInLongestText = createBuilder('extreme', openQuestion(LONGEST_TEXT));
const startInTwelveLevels = createBuilder(
  'extreme',
  openQuestion(TWELVE_LEVELS),
);
const startInFortyReasons = createBuilder(
  'extreme',
  openQuestion(FORTY_REASONS),
);
const startInSixParents = createBuilder('extreme', openQuestion(SIX_PARENTS));
const startInChain = createBuilder('chain', openQuestion(CHAIN));

/**
 * Returns the scenarios that every form has, named `${name}-STATE`. `steps`
 * open the form, and `text` is valid input for the field `label`.
 */
const describeFormStates = (
  name,
  {buildScenario, steps, label, text, maxLength, requiredText},
) => {
  const buildFilled = (value, finalSteps, ...rest) =>
    buildScenario([...steps, fillField(label, value), ...finalSteps], ...rest);
  const excessiveText = 'Too long. '.repeat(maxLength / 10) + 'Three';
  return {
    [`${name}-keyboard`]: buildFilled(text, [], label, {hasKeyboard: true}),
    ...(requiredText && {
      [`${name}-required`]: buildFilled('', [pressSave], requiredText),
    }),
    [`${name}-too-long`]: buildFilled(
      excessiveText,
      [],
      'characters too long',
      {
        hasKeyboard: true,
      },
    ),
    [`${name}-write-error`]: buildFilled(text, [pressSave], SAVE_FAILED, {
      fault: 'fail:writes',
    }),
    [`${name}-discard`]: buildFilled(
      text,
      [pressControl('Close')],
      'Discard changes?',
    ),
  };
};

module.exports = {
  describeFormStates,
  startInChain,
  startInEBike,
  startInEmpty,
  startInExtreme,
  startInFortyReasons,
  startInFourDayWeek,
  startInLisbon,
  startInLongestText,
  startInMany,
  startInNewQuestion,
  startInSample,
  startInSingle,
  startInSixParents,
  startInTwelveLevels,
  startInWasher,
  SAVE_FAILED,
  waitForSpinner,
};
