const {
  goBack,
  saveForm,
  SEARCH_LABEL,
  searchText,
} = require('../../scripts/support/appSteps');
const {QUOTE} = require('../../scripts/support/datasetTexts');
const {
  fillField,
  pressControl,
  waitForControl,
} = require('../../scripts/support/steps');
const {
  assertFieldValue,
  assertLabels,
  assertText,
} = require('./support/assertions');
const {describePreview} = require('./support/describePreview');
const {assertScrollSurvivesVisit} = require('./support/scrollAssertions');

const SAMPLE = {dataset: 'sample'};
const MATCH_PATTERN = /^Match in/;

describePreview('Search', testPage => {
  testPage('a match opens its point', SAMPLE, ({runSteps}) =>
    runSteps(
      searchText('CATAL'),
      pressControl(/^Match in source/),
      assertLabels(/^Point options$/, ['Point options']),
      assertText(QUOTE),
    ),
  );

  testPage(
    'Back returns to the same query and scroll position',
    {dataset: 'many'},
    ({runSteps}) =>
      runSteps(
        searchText('estimate'),
        waitForControl(MATCH_PATTERN),
        assertScrollSurvivesVisit(MATCH_PATTERN),
        assertFieldValue(SEARCH_LABEL, 'estimate', 'searchbox'),
      ),
  );

  testPage('the results reflect an edit after Back', SAMPLE, ({runSteps}) =>
    runSteps(
      searchText('CATAL'),
      pressControl(MATCH_PATTERN),
      pressControl('Edit'),
      fillField('Source', 'Online catalogue'),
      saveForm,
      goBack,
      assertLabels(MATCH_PATTERN, [
        `Match in source, Online catalogue, ${QUOTE}`,
      ]),
    ),
  );
});
