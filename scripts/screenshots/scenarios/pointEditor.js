const {openPoint} = require('../../support/appSteps');
const {AGE, LONGEST_POINT, QUOTE} = require('../../support/datasetTexts');
const {chainSteps, fillField, pressControl} = require('../../support/steps');
const {describeFormStates, inLongestText, inWasher} = require('./builders');

const openNewSupport = pressControl('Add support');
const openEditor = text => chainSteps(openPoint(text), pressControl('Edit'));

module.exports = {
  'new-reason-support': inWasher([openNewSupport], 'New support'),
  'new-reason-objection': inWasher(
    [pressControl('Add objection')],
    'New objection',
  ),
  'new-reason-longest-parent': inLongestText([openNewSupport], 'New support'),
  'new-reason-added': inWasher(
    [
      openNewSupport,
      fillField('Point', 'No waiting for a delivery'),
      pressControl('Save and add another'),
    ],
    'Added “',
    {hasKeyboard: true},
  ),
  ...describeFormStates('new-reason', {
    buildScenario: inWasher,
    steps: [openNewSupport],
    label: 'Point',
    text: 'No waiting for a delivery',
    maxLength: 500,
    requiredText: 'Write the point first',
  }),

  'point-editor-sample': inWasher([openEditor(AGE)], 'Edit point'),
  'point-editor-shared': inWasher([openEditor(QUOTE)], 'Shared by 2'),
  'point-editor-longest': inLongestText([openEditor(LONGEST_POINT)], '500/500'),
  ...describeFormStates('point-editor-notes', {
    buildScenario: inWasher,
    steps: [openEditor(AGE)],
    label: 'Notes',
    text: 'The pump was replaced in March.',
    maxLength: 4000,
  }),
};
