const {
  chooseCandidate,
  filterCandidates,
  openLinkPicker,
  openReasonMenu,
} = require('../../support/appSteps');
const {
  AGE,
  COST,
  E_BIKE,
  LONGEST_POINT,
  QUOTE,
  SALES,
  WASHER,
} = require('../../support/datasetTexts');
const {chooseMenuItem, pressControl} = require('../../support/steps');
const {
  SAVE_FAILED,
  startInEBike,
  startInFortyReasons,
  startInLongestText,
  startInNewQuestion,
  startInWasher,
} = require('./builders');

module.exports = {
  'link-picker-empty': startInNewQuestion(
    [openLinkPicker('Get a dog?')],
    'No other points yet',
  ),
  'link-picker-one': startInEBike(
    [openLinkPicker(E_BIKE)],
    'Already a support here',
  ),
  'link-picker-sample': startInWasher([openLinkPicker(AGE)], 'Link as support'),
  'link-picker-selected': startInWasher(
    [openLinkPicker(AGE), chooseCandidate(SALES)],
    'Link as support',
  ),
  'link-picker-change-kind': startInWasher(
    [openLinkPicker(AGE), chooseCandidate(QUOTE)],
    'Change to support',
  ),
  'link-picker-loop': startInWasher(
    [openLinkPicker(QUOTE), chooseCandidate(COST)],
    'This link would create a loop.',
  ),
  'link-picker-no-matches': startInWasher(
    [openLinkPicker(AGE), filterCandidates('dryer')],
    'No matching points',
  ),
  'link-picker-keyboard': startInWasher(
    [openLinkPicker(AGE), filterCandidates('parts')],
    'Spare parts',
    {hasKeyboard: true},
  ),
  'link-picker-many': startInFortyReasons(
    [openLinkPicker('Reason 4 of')],
    'Link as',
  ),
  'link-picker-longest': startInLongestText(
    [openLinkPicker(LONGEST_POINT)],
    'Link as',
  ),
  'link-picker-write-error': startInWasher(
    [
      openLinkPicker(AGE),
      chooseCandidate(SALES),
      pressControl('Link as support'),
    ],
    SAVE_FAILED,
    {fault: 'fail:writes'},
  ),

  'parent-picker-move': startInWasher(
    [openReasonMenu(COST), chooseMenuItem('Move to…')],
    'Move as support',
  ),
  'parent-picker-attach': startInWasher(
    [
      openReasonMenu(SALES),
      chooseMenuItem('Attach to…'),
      chooseCandidate(WASHER),
    ],
    'Attach as support',
  ),
};
