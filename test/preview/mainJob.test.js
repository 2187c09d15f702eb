const {
  addReason,
  chooseCandidate,
  createQuestion,
  goBack,
  openActionsTab,
  openLinkPicker,
  openPoint,
  openQuestion,
  openRootPoint,
  saveForm,
  submitForm,
} = require('../../scripts/support/appSteps');
const {
  answerDialog,
  chainSteps,
  chooseOption,
  fillField,
  pressControl,
  reloadPage,
} = require('../../scripts/support/steps');
const {
  assertFieldValue,
  assertMapRows,
  assertTasks,
  assertText,
} = require('./support/assertions');
const {describePreview} = require('./support/describePreview');

const TITLE = 'Repair the washer?';

const buildMap = chainSteps(
  createQuestion(TITLE),
  addReason('support', 'It is cheaper', 4),
  addReason('support', 'Less waste', 2),
  addReason('objection', 'It is old', 5),
);

const shareEvidence = chainSteps(
  openPoint('It is cheaper'),
  addReason('support', 'The quote', 3),
  goBack,
  openLinkPicker('It is old'),
  chooseOption('Objection'),
  chooseCandidate('The quote'),
  submitForm('Link as objection'),
  goBack,
);

const SHARED_MAP_ROWS = [
  'Support, Importance 4 of 5, It is cheaper, Level 1',
  'Support, Importance 3 of 5, The quote, Level 2, Shared',
  'Support, Importance 2 of 5, Less waste, Level 1',
  'Objection, Importance 5 of 5, It is old, Level 1',
  'Objection, Importance 3 of 5, The quote, Level 2, Shared',
];

const leaveEditedNotes = chainSteps(
  createQuestion(TITLE),
  openRootPoint,
  pressControl('Edit'),
  fillField('Notes', 'Ask for a quote'),
  pressControl('Close'),
);

describePreview('Mapping a decision from a fresh install', testPage => {
  testPage('starts with an empty Library', {}, ({runSteps}) =>
    runSteps(assertText('No questions yet')),
  );

  testPage('weighs supports against objections', {}, ({runSteps}) =>
    runSteps(
      buildMap,
      openRootPoint,
      assertText('For 6'),
      assertText('Against 5'),
      assertText('Leans for'),
    ),
  );

  testPage(
    'lists shared evidence under both parents as one point',
    {},
    ({runSteps}) =>
      runSteps(
        buildMap,
        shareEvidence,
        assertMapRows(SHARED_MAP_ROWS),
        assertText('5 points'),
      ),
  );

  testPage('keeps everything after a reload', {}, ({runSteps}) =>
    runSteps(
      buildMap,
      shareEvidence,
      openActionsTab,
      pressControl('Add task'),
      fillField('Task', 'Call the shop'),
      saveForm,
      reloadPage,
      openQuestion(TITLE),
      assertMapRows(SHARED_MAP_ROWS),
      openActionsTab,
      assertTasks(['Call the shop']),
    ),
  );

  testPage('refuses a link that would create a loop', {}, ({runSteps}) =>
    runSteps(
      createQuestion(TITLE),
      addReason('support', 'Parent', 3),
      openPoint('Parent'),
      addReason('support', 'Child', 3),
      openLinkPicker('Child'),
      chooseCandidate('Parent'),
      assertText('This link would create a loop.'),
      pressControl('Close'),
      assertText('No reasons yet'),
    ),
  );

  testPage('keeps the draft after "Keep editing"', {}, ({runSteps}) =>
    runSteps(
      leaveEditedNotes,
      answerDialog('Keep editing'),
      assertFieldValue('Notes', 'Ask for a quote'),
    ),
  );

  testPage('restores the saved values after "Discard"', {}, ({runSteps}) =>
    runSteps(
      leaveEditedNotes,
      answerDialog('Discard'),
      pressControl('Edit'),
      assertFieldValue('Notes', ''),
    ),
  );
});
