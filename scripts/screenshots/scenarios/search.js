const {openSearch, searchText} = require('../../support/appSteps');
const {scrollToEnd} = require('../../support/scrolling');
const {chainSteps, waitForText} = require('../../support/steps');
const {
  startInExtreme,
  startInMany,
  startInSample,
  waitForSpinner,
} = require('./builders');

const searchManyPages = chainSteps(
  searchText('estimate'),
  waitForText('Cost estimate'),
  scrollToEnd,
);

module.exports = {
  'search-prompt': startInSample([openSearch], 'Search every question'),
  'search-prompt-keyboard': startInSample(
    [openSearch],
    'Search every question',
    {
      hasKeyboard: true,
    },
  ),
  'search-loading': startInSample([searchText('cost'), waitForSpinner], null, {
    fault: 'hang:searchPoints',
  }),
  'search-read-error': startInSample([searchText('cost')], 'Couldn’t search', {
    fault: 'fail:searchPoints',
  }),
  'search-no-matches': startInSample([searchText('dishwasher')], 'No matches'),
  'search-one': startInSample([searchText('CATAL')], '1 match in 1 question'),
  'search-sample': startInSample(
    [searchText('cost')],
    'matches in 2 questions',
  ),
  'search-keyboard': startInSample([searchText('cost')], 'matches in', {
    hasKeyboard: true,
  }),
  'search-many': startInMany([searchText('estimate')], 'Most recently edited', {
    shouldSkipEnd: true,
  }),
  'search-longest': startInExtreme([searchText('estimate')], 'matches in'),
  'search-japanese': startInExtreme([searchText('時間')], '1 match in'),
  'search-arabic': startInExtreme([searchText('التجديد')], '1 match in'),
  'search-next-page-loading': startInMany(
    [searchManyPages, waitForSpinner],
    null,
    {
      fault: 'hangAfterFirst:searchPoints',
    },
  ),
  'search-next-page-error': startInMany(
    [searchManyPages],
    'Couldn’t load more',
    {
      fault: 'failAfterFirst:searchPoints',
    },
  ),
};
