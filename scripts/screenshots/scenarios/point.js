const {
  choosePointOption,
  openPoint,
  openRootPoint,
  searchFor,
} = require('../../support/appSteps');
const {
  AGE,
  LONGEST_POINT,
  QUOTE,
  SALES,
} = require('../../support/datasetTexts');
const {answerDialog, chainSteps, pressControl} = require('../../support/steps');
const {
  inEBike,
  inFortyReasons,
  inFourDayWeek,
  inLongestText,
  inNewQuestion,
  inSample,
  inSixParents,
  inWasher,
} = require('./builders');

const openDelete = chainSteps(
  openPoint(AGE),
  choosePointOption('Delete point'),
);

module.exports = {
  'point-root-empty': inNewQuestion([openRootPoint], 'No reasons yet'),
  'point-root-one': inEBike([openRootPoint], 'For 4'),
  'point-root-sample': inWasher([openRootPoint], 'Against 5'),
  'point-root-decided': inFourDayWeek([openRootPoint], 'Try it for three'),
  'point-root-longest': inLongestText([openRootPoint], 'Longest root notes'),
  'point-forty-reasons': inFortyReasons([openRootPoint], 'Show all 40'),
  'point-forty-reasons-expanded': inFortyReasons(
    [openRootPoint, pressControl('Show all 40')],
    'Show fewer',
  ),
  'point-reason': inWasher([openPoint(AGE)], 'Used in'),
  'point-shared': inWasher([openPoint(QUOTE)], 'Parts catalogue'),
  'point-unattached': inWasher([openPoint(SALES)], 'Not attached'),
  'point-longest': inLongestText([openPoint(LONGEST_POINT)], 'Longest notes'),
  'point-url': inLongestText([openPoint('https://')], 'Source'),
  'point-japanese': inLongestText([openPoint('引っ越すと')], 'Source'),
  'point-arabic': inLongestText([openPoint('تكلفة')], 'Source'),
  'point-six-parents': inSixParents([openPoint('Evidence shared')], 'Used in'),
  'point-missing': inSample(
    [searchFor('CATAL'), pressControl(/^Match in/)],
    'This point no longer exists',
    {fault: 'missingPoint'},
  ),
  'point-menu': inWasher(
    [openPoint(AGE), pressControl('Point options')],
    'Delete point',
  ),
  'point-delete': inWasher([openDelete], 'Delete this point?'),
  'point-deleted-toast': inWasher(
    [openDelete, answerDialog('Delete')],
    'Point deleted',
  ),
};
