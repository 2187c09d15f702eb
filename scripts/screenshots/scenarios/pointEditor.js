const {openPoint} = require('../../support/appSteps');
const {AGE, LONGEST_POINT, QUOTE} = require('../../support/datasetTexts');
const {chainSteps, fillField, pressControl} = require('../../support/steps');
const {
  describeFormStates,
  startInLongestText,
  startInWasher,
} = require('./builders');

const openNewSupport = pressControl('Add support');
const openEditor = text => chainSteps(openPoint(text), pressControl('Edit'));

module.exports = {
  'new-reason-support': startInWasher([openNewSupport], 'New support'),
  'new-reason-objection': startInWasher(
    [pressControl('Add objection')],
    'New objection',
  ),
  'new-reason-longest-parent': startInLongestText(
    [openNewSupport],
    'New support',
  ),
  'new-reason-added': startInWasher(
    [
      openNewSupport,
      fillField('Point', 'No waiting for a delivery'),
      pressControl('Save and add another'),
    ],
    'Added “',
    {hasKeyboard: true},
  ),
  ...describeFormStates('new-reason', {
    buildScenario: startInWasher,
    steps: [openNewSupport],
    label: 'Point',
    text: 'No waiting for a delivery',
    maxLength: 500,
    requiredText: 'Write the point first',
  }),

  'point-editor-sample': startInWasher([openEditor(AGE)], 'Edit point'),
  'point-editor-shared': startInWasher([openEditor(QUOTE)], 'Shared by 2'),
  'point-editor-longest': startInLongestText(
    [openEditor(LONGEST_POINT)],
    '500/500',
  ),
  ...describeFormStates('point-editor-notes', {
    buildScenario: startInWasher,
    steps: [openEditor(AGE)],
    label: 'Notes',
    text: 'The pump was replaced in March.',
    maxLength: 4000,
  }),
};
