const {openWhatIf, toggleContributor} = require('../../support/appSteps');
const {COST} = require('../../support/datasetTexts');
const {
  startInEBike,
  startInFortyReasons,
  startInLongestText,
  startInWasher,
} = require('./builders');

module.exports = {
  'what-if-sample': startInWasher([openWhatIf], 'Tips the balance'),
  'what-if-changed': startInWasher(
    [openWhatIf, toggleContributor(COST)],
    'Leans against',
  ),
  'what-if-one-all-off': startInEBike(
    [openWhatIf, toggleContributor('The commute')],
    'No reasons left',
  ),
  'what-if-none-decisive': startInFortyReasons(
    [openWhatIf],
    'No single reason',
  ),
  'what-if-longest': startInLongestText([openWhatIf], 'Saved:'),
};
