import {ErrorCode} from 'domain/errorCodes';
import {createRecordSet} from 'domain/records';
import {buildPointFields} from '../../support/builders';
import {
  applyWriteResult,
  readAllRecords,
  sortRecordSet,
} from '../../support/recordSets';
import {
  NOW,
  questionId,
  SAMPLE_RECORDS,
  SAVE_CASES,
  UNDOABLE_CASES,
  UNDOABLE_EDIT_CASES,
  WRITE_CASES,
} from '../sampleLibrary';
import {expectRefusal} from './assertions';

const UNCHANGED_SAVES = [
  ['renameQuestion', {title: ' Repair the washer? '}],
  ['savePoint', {pointId: 'loose', fields: buildPointFields({text: 'loose '})}],
  [
    'saveTask',
    {taskId: 'orphanTask', fields: {text: 'orphanTask', pointId: null}},
  ],
  ['setTaskStatus', {taskId: 'doneTask', status: 'done'}],
  [
    'saveDecision',
    {fields: {choice: 'Repair', rationale: '', reviewDueDate: '2025-02-01'}},
  ],
  ['saveReview', {fields: {reviewNotes: ''}}],
];

const RECORD_ID_NAMES = [
  'pointId',
  'parentPointId',
  'childPointId',
  'linkId',
  'taskId',
];

/** One case for each id in the input of a write to an existing question. */
const UNKNOWN_ID_CASES = [...SAVE_CASES, ...UNDOABLE_CASES].flatMap(writeCase =>
  ['questionId', ...RECORD_ID_NAMES]
    .filter(idName => idName in writeCase.input)
    .map(idName => ({...writeCase, idName})),
);

const OWNED_RECORD_CASES = [...SAVE_CASES, ...UNDOABLE_CASES].filter(
  ({input}) => input.pointId || input.linkId || input.taskId,
);

const findSummary = async (dataStore, id) => {
  const summaries = await dataStore.listQuestionSummaries();
  return summaries.find(summary => summary.id === id) ?? null;
};

export const defineWriteResultTests = ({openSampleStore}) => {
  test.each(WRITE_CASES)(
    '$name reports every change to the stored records',
    async ({method, input}) => {
      const dataStore = await openSampleStore();

      const result = await dataStore[method](input);

      expect(sortRecordSet(applyWriteResult(SAMPLE_RECORDS, result))).toEqual(
        await readAllRecords(dataStore),
      );
    },
  );

  test.each([...SAVE_CASES, ...UNDOABLE_EDIT_CASES])(
    '$name returns the stored summary, with a new updatedAt',
    async ({method, input}) => {
      const dataStore = await openSampleStore();

      const {questionSummary} = await dataStore[method](input);

      expect(questionSummary).toEqual({
        ...(await findSummary(dataStore, input.questionId)),
        updatedAt: NOW,
      });
    },
  );

  test.each(SAVE_CASES)('$name is not undoable', async ({method, input}) => {
    const dataStore = await openSampleStore();

    expect(await dataStore[method](input)).not.toHaveProperty(
      'previousRecords',
    );
  });

  test.each(UNCHANGED_SAVES)(
    '%s without changes writes nothing',
    async (method, input) => {
      const dataStore = await openSampleStore();
      const questionSummary = await findSummary(dataStore, questionId);

      expect(await dataStore[method]({questionId, ...input})).toEqual({
        questionSummary,
        savedRecords: createRecordSet(),
        deletedRecords: createRecordSet(),
      });
    },
  );

  test.each(UNKNOWN_ID_CASES)(
    '$name refuses an unknown $idName',
    async ({method, input, idName}) => {
      const dataStore = await openSampleStore();

      await expectRefusal(dataStore, ErrorCode.RECORD_NOT_FOUND, () =>
        dataStore[method]({...input, [idName]: 'unknown'}),
      );
    },
  );

  test.each(OWNED_RECORD_CASES)(
    '$name does not find a record of another question',
    async ({method, input}) => {
      const dataStore = await openSampleStore();

      await expectRefusal(dataStore, ErrorCode.RECORD_NOT_FOUND, () =>
        dataStore[method]({...input, questionId: 'job'}),
      );
    },
  );

  describe.each(UNDOABLE_CASES)('undo of $name', ({method, input}) => {
    const writeAndUndo = async dataStore => {
      const {previousRecords} = await dataStore[method](input);
      const result = await dataStore.restoreRecords({
        questionId,
        previousRecords,
      });
      return {previousRecords, result};
    };

    test('restores every record exactly', async () => {
      const dataStore = await openSampleStore();

      await writeAndUndo(dataStore);

      expect(await readAllRecords(dataStore)).toEqual(
        sortRecordSet(SAMPLE_RECORDS),
      );
    });

    test('returns the restored records and the earlier summary', async () => {
      const dataStore = await openSampleStore();
      const questionSummary = await findSummary(dataStore, questionId);

      const {previousRecords, result} = await writeAndUndo(dataStore);

      expect(result).toEqual({
        questionSummary,
        savedRecords: previousRecords,
        deletedRecords: createRecordSet(),
      });
    });
  });
};
