const {
  choosePointOption,
  openPoint,
  openRootPoint,
  searchText,
} = require('../../support/appSteps');
const {
  AGE,
  LONGEST_POINT,
  QUOTE,
  SALES,
} = require('../../support/datasetTexts');
const {answerDialog, chainSteps, pressControl} = require('../../support/steps');
const {
  startInEBike,
  startInFortyReasons,
  startInFourDayWeek,
  startInLongestText,
  startInNewQuestion,
  startInSample,
  startInSixParents,
  startInWasher,
} = require('./builders');

const openDelete = chainSteps(
  openPoint(AGE),
  choosePointOption('Delete point'),
);

module.exports = {
  'point-root-empty': startInNewQuestion([openRootPoint], 'No reasons yet'),
  'point-root-one': startInEBike([openRootPoint], 'For 4'),
  'point-root-sample': startInWasher([openRootPoint], 'Against 5'),
  'point-root-decided': startInFourDayWeek([openRootPoint], 'Try it for three'),
  'point-root-longest': startInLongestText(
    [openRootPoint],
    'Longest root notes',
  ),
  'point-forty-reasons': startInFortyReasons([openRootPoint], 'Show all 40'),
  'point-forty-reasons-expanded': startInFortyReasons(
    [openRootPoint, pressControl('Show all 40')],
    'Show fewer',
  ),
  'point-reason': startInWasher([openPoint(AGE)], 'Used in'),
  'point-shared': startInWasher([openPoint(QUOTE)], 'Parts catalogue'),
  'point-unattached': startInWasher([openPoint(SALES)], 'Not attached'),
  'point-longest': startInLongestText(
    [openPoint(LONGEST_POINT)],
    'Longest notes',
  ),
  'point-url': startInLongestText([openPoint('https://')], 'Source'),
  'point-japanese': startInLongestText([openPoint('引っ越すと')], 'Source'),
  'point-arabic': startInLongestText([openPoint('تكلفة')], 'Source'),
  'point-six-parents': startInSixParents(
    [openPoint('Evidence shared')],
    'Used in',
  ),
  'point-missing': startInSample(
    [searchText('CATAL'), pressControl(/^Match in/)],
    'This point no longer exists',
    {fault: 'missingPoint'},
  ),
  'point-menu': startInWasher(
    [openPoint(AGE), pressControl('Point options')],
    'Delete point',
  ),
  'point-delete': startInWasher([openDelete], 'Delete this point?'),
  'point-deleted-toast': startInWasher(
    [openDelete, answerDialog('Delete')],
    'Point deleted',
  ),
};
