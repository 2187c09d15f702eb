const {
  choosePointOption,
  openPoint,
  openReasonMenu,
  openRootPoint,
} = require('../../support/appSteps');
const {
  AGE,
  COST,
  LONGEST_POINT,
  QUOTE,
  SALES,
  WASHER,
} = require('../../support/datasetTexts');
const {matchPrefix} = require('../../support/locators');
const {
  chainSteps,
  chooseMenuItem,
  chooseOption,
  fillField,
  pressControl,
} = require('../../support/steps');
const {
  inEBike,
  inFortyReasons,
  inLongestText,
  inNewQuestion,
  inWasher,
  SAVE_FAILED,
} = require('./builders');

const openRootPicker = chainSteps(
  openRootPoint,
  choosePointOption('Link existing point'),
);
const openPicker = text =>
  chainSteps(openPoint(text), choosePointOption('Link existing point'));
const chooseCandidate = text => chooseOption(matchPrefix(text));
const filterCandidates = query =>
  fillField('Search this question’s points', query, 'searchbox');

module.exports = {
  'link-picker-empty': inNewQuestion([openRootPicker], 'No other points yet'),
  'link-picker-one': inEBike([openRootPicker], 'Already a support here'),
  'link-picker-sample': inWasher([openPicker(AGE)], 'Link as support'),
  'link-picker-selected': inWasher(
    [openPicker(AGE), chooseCandidate(SALES)],
    'Link as support',
  ),
  'link-picker-change-kind': inWasher(
    [openPicker(AGE), chooseCandidate(QUOTE)],
    'Change to support',
  ),
  'link-picker-loop': inWasher(
    [openPicker(QUOTE), chooseCandidate(COST)],
    'This link would create a loop.',
  ),
  'link-picker-no-matches': inWasher(
    [openPicker(AGE), filterCandidates('dryer')],
    'No matching points',
  ),
  'link-picker-keyboard': inWasher(
    [openPicker(AGE), filterCandidates('parts')],
    'Spare parts',
    {hasKeyboard: true},
  ),
  'link-picker-many': inFortyReasons([openPicker('Reason 4 of')], 'Link as'),
  'link-picker-longest': inLongestText([openPicker(LONGEST_POINT)], 'Link as'),
  'link-picker-write-error': inWasher(
    [openPicker(AGE), chooseCandidate(SALES), pressControl('Link as support')],
    SAVE_FAILED,
    {fault: 'fail:writes'},
  ),

  'parent-picker-move': inWasher(
    [openReasonMenu(COST), chooseMenuItem('Move to…')],
    'Move as support',
  ),
  'parent-picker-attach': inWasher(
    [
      openReasonMenu(SALES),
      chooseMenuItem('Attach to…'),
      chooseCandidate(WASHER),
    ],
    'Attach as support',
  ),
};
