import {computeBalance} from 'domain/balance';
import {createRecordSet} from 'domain/records';
import {buildArgumentMap, buildRecordSet} from '../../support/builders';
import {readAllRecords, sortRecordSet} from '../../support/recordSets';
import {createTimestamp} from '../../support/sequences';
import {
  JOB_MAP,
  questionId,
  SAMPLE_RECORDS,
  WASHER_MAP,
} from '../sampleLibrary';

const buildEmptyMap = (id, updatedSeconds) =>
  buildArgumentMap({
    question: {id, updatedAt: createTimestamp(updatedSeconds)},
    points: [{id: `${id}Root`}],
  });

export const defineReadTests = ({openStore, openSampleStore}) => {
  test('lists no questions in a new store', async () => {
    const dataStore = await openStore();

    expect(await dataStore.listQuestionSummaries()).toEqual([]);
  });

  test('keeps the records when open() is called again', async () => {
    const dataStore = await openSampleStore();

    await dataStore.open();

    expect(await readAllRecords(dataStore)).toEqual(
      sortRecordSet(SAMPLE_RECORDS),
    );
  });

  test('summarizes a question with its counts, totals and decision', async () => {
    const dataStore = await openSampleStore();

    const [summary] = await dataStore.listQuestionSummaries();

    expect(summary).toStrictEqual({
      id: questionId,
      title: 'Repair the washer?',
      updatedAt: WASHER_MAP.question.updatedAt,
      pointCount: 6,
      openTaskCount: 2,
      forTotal: 4,
      againstTotal: 5,
      decision: {reviewDueDate: '2025-02-01', reviewedAt: null},
    });
  });

  test('summarizes a question without reasons, tasks or decision', async () => {
    const dataStore = await openStore(buildArgumentMap());

    expect(await dataStore.listQuestionSummaries()).toMatchObject([
      {
        pointCount: 1,
        openTaskCount: 0,
        forTotal: 0,
        againstTotal: 0,
        decision: null,
      },
    ]);
  });

  test('reports the totals that computeBalance gives for each root', async () => {
    const dataStore = await openSampleStore();
    const expectedTotals = [WASHER_MAP, JOB_MAP].map(argumentMap => {
      const {rootPointId} = argumentMap.question;
      const {forTotal, againstTotal} = computeBalance(argumentMap, rootPointId);
      return {forTotal, againstTotal};
    });

    expect(await dataStore.listQuestionSummaries()).toMatchObject(
      expectedTotals,
    );
  });

  test('orders summaries by updatedAt, then id, both descending', async () => {
    const dataStore = await openStore(
      buildEmptyMap('b', 1),
      buildEmptyMap('a', 2),
      buildEmptyMap('c', 1),
    );

    const summaries = await dataStore.listQuestionSummaries();

    expect(summaries.map(({id}) => id)).toEqual(['a', 'c', 'b']);
  });

  test('reads every record of one argument map and no other', async () => {
    const dataStore = await openSampleStore();

    const argumentMap = await dataStore.getArgumentMap(questionId);

    expect(sortRecordSet(buildRecordSet(argumentMap))).toStrictEqual(
      sortRecordSet(buildRecordSet(WASHER_MAP)),
    );
  });

  test('reads a null decision for an undecided question', async () => {
    const dataStore = await openSampleStore();

    expect((await dataStore.getArgumentMap('job')).decision).toBeNull();
  });

  test('reads null for an unknown question', async () => {
    const dataStore = await openSampleStore();

    expect(await dataStore.getArgumentMap('unknown')).toBeNull();
  });

  test('exports the records of one question', async () => {
    const dataStore = await openSampleStore();

    const records = await dataStore.exportRecords({questionId: 'job'});

    expect(sortRecordSet(records)).toEqual(
      sortRecordSet(buildRecordSet(JOB_MAP)),
    );
  });

  test('exports an empty record set for an unknown question', async () => {
    const dataStore = await openSampleStore();

    expect(await dataStore.exportRecords({questionId: 'unknown'})).toEqual(
      createRecordSet(),
    );
  });

  test('does not mutate a returned map in later writes', async () => {
    const dataStore = await openSampleStore();
    const argumentMap = await dataStore.getArgumentMap(questionId);
    const serializedMap = JSON.stringify(argumentMap);

    await dataStore.deletePoint({questionId, pointId: 'cost'});

    expect(JSON.stringify(argumentMap)).toBe(serializedMap);
  });

  test('runs concurrent calls in call order', async () => {
    const dataStore = await openSampleStore();

    const [, summaries] = await Promise.all([
      dataStore.renameQuestion({questionId, title: 'First'}),
      dataStore.listQuestionSummaries(),
      dataStore.renameQuestion({questionId, title: 'Second'}),
    ]);

    expect(summaries[0].title).toBe('First');
  });
};
