const {openRootPoint} = require('../../support/appSteps');
const {COST} = require('../../support/datasetTexts');
const {matchPrefix} = require('../../support/locators');
const {chainSteps, pressControl} = require('../../support/steps');
const {
  inEBike,
  inFortyReasons,
  inLongestText,
  inWasher,
} = require('./builders');

const openWhatIf = chainSteps(openRootPoint, pressControl('What if?'));
const toggleReason = text => pressControl(matchPrefix(text), 'checkbox');

module.exports = {
  'what-if-sample': inWasher([openWhatIf], 'Tips the balance'),
  'what-if-changed': inWasher(
    [openWhatIf, toggleReason(COST)],
    'Leans against',
  ),
  'what-if-one-all-off': inEBike(
    [openWhatIf, toggleReason('The commute')],
    'No reasons left',
  ),
  'what-if-none-decisive': inFortyReasons([openWhatIf], 'No single reason'),
  'what-if-longest': inLongestText([openWhatIf], 'Saved:'),
};
