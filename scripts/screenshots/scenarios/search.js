const {openSearch, searchFor} = require('../../support/appSteps');
const {scrollToEnd} = require('../../support/scrolling');
const {chainSteps, waitForText} = require('../../support/steps');
const {inExtreme, inMany, inSample, waitForSpinner} = require('./builders');

const searchManyPages = chainSteps(
  searchFor('estimate'),
  waitForText('Cost estimate'),
  scrollToEnd,
);

module.exports = {
  'search-prompt': inSample([openSearch], 'Search every question'),
  'search-prompt-keyboard': inSample([openSearch], 'Search every question', {
    hasKeyboard: true,
  }),
  'search-loading': inSample([searchFor('cost'), waitForSpinner], null, {
    fault: 'hang:searchPoints',
  }),
  'search-read-error': inSample([searchFor('cost')], 'Couldn’t search', {
    fault: 'fail:searchPoints',
  }),
  'search-no-matches': inSample([searchFor('dishwasher')], 'No matches'),
  'search-one': inSample([searchFor('CATAL')], '1 match in 1 question'),
  'search-sample': inSample([searchFor('cost')], 'matches in 2 questions'),
  'search-keyboard': inSample([searchFor('cost')], 'matches in', {
    hasKeyboard: true,
  }),
  'search-many': inMany([searchFor('estimate')], 'Most recently edited', {
    shouldSkipEnd: true,
  }),
  'search-longest': inExtreme([searchFor('estimate')], 'matches in'),
  'search-japanese': inExtreme([searchFor('時間')], '1 match in'),
  'search-arabic': inExtreme([searchFor('التجديد')], '1 match in'),
  'search-next-page-loading': inMany([searchManyPages, waitForSpinner], null, {
    fault: 'hangAfterFirst:searchPoints',
  }),
  'search-next-page-error': inMany([searchManyPages], 'Couldn’t load more', {
    fault: 'failAfterFirst:searchPoints',
  }),
};
