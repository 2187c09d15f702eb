const {
  filterCandidates,
  openLinkPicker,
  openQuestion,
} = require('../../scripts/support/appSteps');
const {CHAIN, FORTY_REASONS} = require('../../scripts/support/datasetTexts');
const {assertLabels, assertText} = require('./support/assertions');
const {describePreview} = require('./support/describePreview');
const {assertScrollSurvivesVisit} = require('./support/scrollAssertions');

const CHAIN_DATASET = {dataset: 'chain', persist: false};

describePreview('Map', testPage => {
  testPage(
    'the scroll position survives a visit to a point',
    {dataset: 'extreme'},
    ({runSteps}) =>
      runSteps(
        openQuestion(FORTY_REASONS),
        assertScrollSurvivesVisit(/Reason \d+ of forty/),
      ),
  );

  testPage('a chain 10,000 deep opens', CHAIN_DATASET, ({runSteps}) =>
    runSteps(
      openQuestion(CHAIN),
      assertText('10,001 points'),
      assertLabels(/Step 7,/, ['Support, Importance 3 of 5, Step 7, Level 7']),
    ),
  );

  testPage(
    'the link picker of that chain finds its last point',
    CHAIN_DATASET,
    ({runSteps}) =>
      runSteps(
        openQuestion(CHAIN),
        openLinkPicker('Step 2,'),
        filterCandidates('Step 10000'),
        assertLabels(/^Step/, ['Step 10000, Importance 1 of 5'], 'radio'),
      ),
  );
});
