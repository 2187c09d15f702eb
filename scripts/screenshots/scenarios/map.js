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
  inChain,
  inEBike,
  inFortyReasons,
  inFourDayWeek,
  inLisbon,
  inLongestText,
  inNewQuestion,
  inSixParents,
  inTwelveLevels,
  inWasher,
  SAVE_FAILED,
  waitForSpinner,
} = require('./builders');

const unlinkCost = chainSteps(openReasonMenu(COST), chooseMenuItem('Unlink'));

module.exports = {
  'map-loading': inWasher([waitForSpinner], null, {
    fault: 'hang:getArgumentMap',
  }),
  'map-read-error': inWasher([], 'Couldn’t open this question', {
    fault: 'fail:getArgumentMap',
  }),
  'map-missing': inWasher([], 'no longer exists', {fault: 'missing'}),
  'map-empty': inNewQuestion([], 'What speaks for it'),
  'map-one': inEBike([], 'The commute'),
  'map-sample': inWasher([], COST),
  'map-nested': inLisbon([], 'I would lead a team'),
  'map-collapsed': inWasher([
    pressControl(`Collapse ${LANDFILL}`),
    waitForControl(`Expand ${LANDFILL}`),
  ]),
  'map-decided': inFourDayWeek([], /review due/i),
  'map-longest': inLongestText([], LONGEST_POINT),
  'map-twelve-levels': inTwelveLevels([], 'Level 12.'),
  'map-forty-reasons': inFortyReasons([], 'Reason 4 of forty'),
  'map-six-parents': inSixParents([], 'shown above'),
  'map-chain': inChain([], 'Step 2', {shouldSkipEnd: true}),
  'map-question-menu': inWasher(
    [pressControl('Question options')],
    'Share as text',
  ),
  'map-reason-menu': inWasher([openReasonMenu(COST)], 'Unlink'),
  'map-reason-menu-shared': inWasher([openReasonMenu(QUOTE)], 'Shared by 2'),
  'map-reason-menu-unattached': inWasher([openReasonMenu(SALES)], 'Attach to…'),
  'map-reason-menu-longest': inLongestText(
    [openReasonMenu(LONGEST_POINT)],
    'Unlink',
  ),
  'map-undo-toast': inWasher([unlinkCost], 'Reason unlinked'),
  'map-write-error-toast': inWasher([unlinkCost], SAVE_FAILED, {
    fault: 'fail:writes',
  }),
};
