import {ErrorCode} from 'domain/errorCodes';
import {buildRecordSet} from '../../support/builders';
import {readAllRecords, sortRecordSet} from '../../support/recordSets';
import {JOB_MAP, NOW, questionId, WASHER_MAP} from '../sampleLibrary';
import {expectRefusal} from './assertions';

const INVALID_TITLES = [
  ['a blank', ' \n '],
  ['a 201-character', 'x'.repeat(201)],
];

export const defineQuestionTests = ({openStore, openSampleStore}) => {
  test('creates a question with a root of the same text and importance 3', async () => {
    const dataStore = await openStore();
    const timestamps = {createdAt: NOW, updatedAt: NOW};

    const {questionSummary} = await dataStore.createQuestion({
      title: ' Move? ',
    });

    const {id} = questionSummary;
    const {question, points} = await dataStore.getArgumentMap(id);
    expect(question).toMatchObject({title: 'Move?', ...timestamps});
    expect(points).toEqual([
      {
        id: question.rootPointId,
        questionId: id,
        text: 'Move?',
        importance: 3,
        sourceCaption: '',
        notes: '',
        ...timestamps,
      },
    ]);
  });

  test.each(INVALID_TITLES)('refuses to create %s title', async (_, title) => {
    const dataStore = await openStore();

    await expectRefusal(dataStore, ErrorCode.INVALID_FIELD, () =>
      dataStore.createQuestion({title}),
    );
  });

  test.each(INVALID_TITLES)(
    'refuses a rename to %s title',
    async (_, title) => {
      const dataStore = await openSampleStore();

      await expectRefusal(dataStore, ErrorCode.INVALID_FIELD, () =>
        dataStore.renameQuestion({questionId, title}),
      );
    },
  );

  test('renames a root whose text equals the title', async () => {
    const dataStore = await openSampleStore();

    const {savedRecords} = await dataStore.renameQuestion({
      questionId,
      title: 'Replace it?',
    });

    expect(savedRecords).toMatchObject({
      questions: [{title: 'Replace it?'}],
      points: [{id: 'root', text: 'Replace it?', updatedAt: NOW}],
    });
  });

  test('keeps a root text that differs from the title', async () => {
    const dataStore = await openSampleStore();

    const {savedRecords} = await dataStore.renameQuestion({
      questionId: 'job',
      title: 'Second offer',
    });

    expect(savedRecords).toMatchObject({
      questions: [{title: 'Second offer'}],
      points: [],
    });
  });

  test('deletes all records of a question and no others', async () => {
    const dataStore = await openSampleStore();

    await dataStore.deleteQuestion({questionId});

    expect(await readAllRecords(dataStore)).toEqual(
      sortRecordSet(buildRecordSet(JOB_MAP)),
    );
  });

  test('returns the deleted records of a question and a null summary', async () => {
    const dataStore = await openSampleStore();

    const result = await dataStore.deleteQuestion({questionId});

    expect(result.questionSummary).toBeNull();
    expect(sortRecordSet(result.deletedRecords)).toEqual(
      sortRecordSet(buildRecordSet(WASHER_MAP)),
    );
  });
};
