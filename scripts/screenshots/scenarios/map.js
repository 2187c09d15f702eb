const {openReasonMenu} = require('../../support/appSteps');
const {
  COST,
  LANDFILL,
  LONGEST_POINT,
  QUOTE,
  SALES,
} = require('../../support/datasetTexts');
const {
  chainSteps,
  chooseMenuItem,
  pressControl,
  waitForControl,
} = require('../../support/steps');
const {
  SAVE_FAILED,
  startInChain,
  startInEBike,
  startInFortyReasons,
  startInFourDayWeek,
  startInLisbon,
  startInLongestText,
  startInNewQuestion,
  startInSixParents,
  startInTwelveLevels,
  startInWasher,
  waitForSpinner,
} = require('./builders');

const unlinkCost = chainSteps(openReasonMenu(COST), chooseMenuItem('Unlink'));

module.exports = {
  'map-loading': startInWasher([waitForSpinner], null, {
    fault: 'hang:getArgumentMap',
  }),
  'map-read-error': startInWasher([], 'Couldn’t open this question', {
    fault: 'fail:getArgumentMap',
  }),
  'map-missing': startInWasher([], 'no longer exists', {fault: 'missing'}),
  'map-empty': startInNewQuestion([], 'What speaks for'),
  'map-one': startInEBike([], 'The commute'),
  'map-sample': startInWasher([], COST),
  'map-nested': startInLisbon([], 'I would lead a team'),
  'map-collapsed': startInWasher([
    pressControl(`Collapse ${LANDFILL}`),
    waitForControl(`Expand ${LANDFILL}`),
  ]),
  'map-decided': startInFourDayWeek([], /review due/i),
  'map-longest': startInLongestText([], LONGEST_POINT),
  'map-twelve-levels': startInTwelveLevels([], 'Level 12.'),
  'map-forty-reasons': startInFortyReasons([], 'Reason 4 of forty'),
  'map-six-parents': startInSixParents([], 'shown above'),
  'map-chain': startInChain([], 'Step 2', {shouldSkipEnd: true}),
  'map-question-menu': startInWasher(
    [pressControl('Question options')],
    'Share as text',
  ),
  'map-reason-menu': startInWasher([openReasonMenu(COST)], 'Unlink'),
  'map-reason-menu-shared': startInWasher(
    [openReasonMenu(QUOTE)],
    'Shared by 2',
  ),
  'map-reason-menu-unattached': startInWasher(
    [openReasonMenu(SALES)],
    'Attach to…',
  ),
  'map-reason-menu-longest': startInLongestText(
    [openReasonMenu(LONGEST_POINT)],
    'Unlink',
  ),
  'map-undo-toast': startInWasher([unlinkCost], 'Reason unlinked'),
  'map-write-error-toast': startInWasher([unlinkCost], SAVE_FAILED, {
    fault: 'fail:writes',
  }),
};
