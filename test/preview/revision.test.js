const {
  addReason,
  chooseCandidate,
  choosePointOption,
  chooseQuestionOption,
  goBack,
  openPoint,
  openQuestion,
  openReasonMenu,
  openRootPoint,
  openWhatIf,
  saveForm,
  submitForm,
  toggleContributor,
} = require('../../scripts/support/appSteps');
const {
  AGE,
  COST,
  LANDFILL,
  WASHER,
} = require('../../scripts/support/datasetTexts');
const {matchPoint} = require('../../scripts/support/locators');
const {
  answerDialog,
  chainSteps,
  chooseMenuItem,
  fillField,
  pressControl,
  reloadPage,
  waitForText,
} = require('../../scripts/support/steps');
const {
  assertLabels,
  assertMapRows,
  assertText,
  readMapRows,
} = require('./support/assertions');
const {describePreview} = require('./support/describePreview');

const SAMPLE = {dataset: 'sample'};
const LANDFILL_ROW = matchPoint(LANDFILL);

const excludeCost = chainSteps(
  openQuestion(WASHER),
  openWhatIf,
  toggleContributor(COST),
);

describePreview('Revising a decision', testPage => {
  testPage(
    'Undo restores a deleted point with its links and tasks',
    SAMPLE,
    async ({runSteps}) => {
      const rows = await runSteps(openQuestion(WASHER), readMapRows);
      await runSteps(
        openPoint(AGE),
        choosePointOption('Delete point'),
        answerDialog('Delete'),
        assertText('7 points'),
        pressControl('Undo'),
        assertMapRows(rows),
      );
    },
  );

  testPage('a reason moves to another parent', SAMPLE, ({runSteps}) =>
    runSteps(
      openQuestion(WASHER),
      openReasonMenu(LANDFILL),
      chooseMenuItem('Move to…'),
      chooseCandidate(COST),
      submitForm('Move as support'),
      assertLabels(LANDFILL_ROW, [
        `Support, Importance 2 of 5, ${LANDFILL}, Level 2`,
      ]),
    ),
  );

  testPage('What if shows the balance without a reason', SAMPLE, ({runSteps}) =>
    runSteps(
      excludeCost,
      assertText('Leans against'),
      assertText('For 2'),
      assertText('Saved: Leans for +1'),
    ),
  );

  testPage('What if saves nothing', SAMPLE, ({runSteps}) =>
    runSteps(
      excludeCost,
      waitForText('For 2'),
      reloadPage,
      openQuestion(WASHER),
      openRootPoint,
      assertText('For 6'),
    ),
  );

  testPage(
    'a decision shows what has changed since it was recorded',
    SAMPLE,
    ({runSteps}) =>
      runSteps(
        openQuestion(WASHER),
        chooseQuestionOption('Record decision'),
        fillField('What did you choose?', 'Repair it'),
        saveForm,
        goBack,
        addReason('objection', 'The pump rattles', 3),
        chooseQuestionOption('View decision'),
        assertText('Repair it'),
        assertText('Leans for +1'),
        assertText('Leans against −2'),
        assertText('Added, importance 3'),
      ),
  );
});
