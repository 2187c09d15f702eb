import {ErrorCode} from 'domain/errorCodes';
import {createContributorSnapshot} from 'domain/decision';
import {createRecordSet} from 'domain/records';
import {buildArgumentMap, buildWideMap} from '../../support/builders';
import {createTimestamp} from '../../support/sequences';
import {NOW, questionId, WASHER_MAP} from '../sampleLibrary';
import {expectRefusal} from './assertions';

const FIELDS = {
  choice: 'Accept',
  rationale: 'Better pay',
  reviewDueDate: '2025-09-01',
};

const REVIEWED_AT = createTimestamp(5);
const REVIEWED_MAP = buildArgumentMap({
  question: {id: questionId},
  decision: {reviewNotes: 'Good', reviewedAt: REVIEWED_AT},
});

export const defineDecisionTests = ({openStore, openSampleStore}) => {
  test("records a decision with the root's direct contributors", async () => {
    const dataStore = await openSampleStore();

    await dataStore.saveDecision({questionId: 'job', fields: FIELDS});

    expect((await dataStore.getArgumentMap('job')).decision).toEqual({
      questionId: 'job',
      ...FIELDS,
      decidedAt: NOW,
      contributorSnapshot: [
        {pointId: 'salary', text: 'salary', kind: 'support', importance: 4},
        {pointId: 'commute', text: 'commute', kind: 'objection', importance: 2},
      ],
      reviewNotes: '',
      reviewedAt: null,
    });
  });

  test('keeps the order of a snapshot that needs several statements', async () => {
    const argumentMap = buildWideMap(400);
    const dataStore = await openStore(argumentMap);
    const {id} = argumentMap.question;

    await dataStore.saveDecision({questionId: id, fields: FIELDS});

    const {decision} = await dataStore.getArgumentMap(id);
    expect(decision.contributorSnapshot).toEqual(
      createContributorSnapshot(argumentMap),
    );
  });

  test('takes a new snapshot after the decision was deleted', async () => {
    const dataStore = await openSampleStore();
    await dataStore.deleteDecision({questionId});

    await dataStore.saveDecision({questionId, fields: FIELDS});

    const {decision} = await dataStore.getArgumentMap(questionId);
    expect(decision.contributorSnapshot).toEqual(
      createContributorSnapshot(WASHER_MAP),
    );
  });

  test('summarizes a decision that has no review date', async () => {
    const dataStore = await openSampleStore();

    const {questionSummary} = await dataStore.saveDecision({
      questionId: 'job',
      fields: {...FIELDS, reviewDueDate: null},
    });

    expect(questionSummary.decision).toEqual({
      reviewDueDate: null,
      reviewedAt: null,
    });
  });

  test('keeps decidedAt and the snapshot when a decision is edited', async () => {
    const dataStore = await openSampleStore();

    const result = await dataStore.saveDecision({questionId, fields: FIELDS});

    expect(result.savedRecords.decisions).toEqual([
      {...WASHER_MAP.decision, ...FIELDS},
    ]);
  });

  test('keeps the snapshot when a contributor is deleted', async () => {
    const dataStore = await openSampleStore();

    await dataStore.deletePoint({questionId, pointId: 'cost'});

    const {decision} = await dataStore.getArgumentMap(questionId);
    expect(decision).toEqual(WASHER_MAP.decision);
  });

  test.each([
    ['a blank choice', 'saveDecision', {...FIELDS, choice: ' '}],
    ['an invalid date', 'saveDecision', {...FIELDS, reviewDueDate: 'soon'}],
    [
      'a review that is too long',
      'saveReview',
      {reviewNotes: 'x'.repeat(4001)},
    ],
  ])('refuses %s', async (_, method, fields) => {
    const dataStore = await openSampleStore();

    await expectRefusal(dataStore, ErrorCode.INVALID_FIELD, () =>
      dataStore[method]({questionId, fields}),
    );
  });

  test.each([
    ['a first review sets reviewedAt', WASHER_MAP, 'Fine', NOW],
    ['an edited review keeps reviewedAt', REVIEWED_MAP, 'Fine', REVIEWED_AT],
    ['an emptied review clears reviewedAt', REVIEWED_MAP, '', null],
  ])('%s', async (_, argumentMap, reviewNotes, reviewedAt) => {
    const dataStore = await openStore(argumentMap);

    const result = await dataStore.saveReview({
      questionId,
      fields: {reviewNotes},
    });

    expect(result.savedRecords.decisions).toEqual([
      {...argumentMap.decision, reviewNotes, reviewedAt},
    ]);
  });

  test.each(['saveReview', 'deleteDecision'])(
    '%s refuses a question without a decision',
    async method => {
      const dataStore = await openSampleStore();

      await expectRefusal(dataStore, ErrorCode.RECORD_NOT_FOUND, () =>
        dataStore[method]({questionId: 'job', fields: {reviewNotes: 'Fine'}}),
      );
    },
  );

  test('deletes only the decision', async () => {
    const dataStore = await openSampleStore();

    const {deletedRecords} = await dataStore.deleteDecision({questionId});

    expect(deletedRecords).toEqual(
      createRecordSet({decisions: [WASHER_MAP.decision]}),
    );
  });
};
