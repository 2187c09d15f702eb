import {ErrorCode} from 'domain/errorCodes';
import {createRecordSet} from 'domain/records';
import {getSampleRecord, NOW, questionId} from '../sampleLibrary';
import {expectRefusal} from './assertions';

const {INVALID_FIELD, RECORD_NOT_FOUND} = ErrorCode;

const REFUSED_FIELDS = [
  ['blank text', {text: ' ', pointId: null}, INVALID_FIELD],
  ['301 characters', {text: 'x'.repeat(301), pointId: null}, INVALID_FIELD],
  ['an unknown point', {text: 'Call', pointId: 'unknown'}, RECORD_NOT_FOUND],
  [
    'a point of another question',
    {text: 'Call', pointId: 'salary'},
    RECORD_NOT_FOUND,
  ],
];

export const defineTaskTests = ({openSampleStore}) => {
  test.each([
    ['with a point', 'age'],
    ['without a point', null],
  ])('creates an open task %s', async (_, pointId) => {
    const dataStore = await openSampleStore();

    const {savedRecords} = await dataStore.createTask({
      questionId,
      fields: {text: ' Call ', pointId},
    });

    expect(savedRecords.tasks).toEqual([
      {
        id: expect.any(String),
        questionId,
        pointId,
        isPointRemoved: false,
        text: 'Call',
        status: 'open',
        createdAt: NOW,
        completedAt: null,
      },
    ]);
  });

  describe.each(['createTask', 'saveTask'])('%s', method => {
    test.each(REFUSED_FIELDS)('refuses %s', async (_, fields, code) => {
      const dataStore = await openSampleStore();

      await expectRefusal(dataStore, code, () =>
        dataStore[method]({questionId, taskId: 'openTask', fields}),
      );
    });
  });

  test.each([
    ['linking a point clears isPointRemoved', 'orphanTask', 'age', false],
    ['editing the text keeps isPointRemoved', 'orphanTask', null, true],
    ['unlinking does not set isPointRemoved', 'doneTask', null, false],
  ])('%s', async (_, taskId, pointId, isPointRemoved) => {
    const dataStore = await openSampleStore();
    const fields = {text: 'Call', pointId};

    const {savedRecords} = await dataStore.saveTask({
      questionId,
      taskId,
      fields,
    });

    expect(savedRecords.tasks).toEqual([
      {...getSampleRecord(taskId), ...fields, isPointRemoved},
    ]);
  });

  test.each([
    ['completing sets completedAt', 'openTask', 'done', NOW],
    ['reopening clears completedAt', 'doneTask', 'open', null],
  ])('%s', async (_, taskId, status, completedAt) => {
    const dataStore = await openSampleStore();

    const result = await dataStore.setTaskStatus({questionId, taskId, status});

    expect(result.savedRecords.tasks).toEqual([
      {...getSampleRecord(taskId), status, completedAt},
    ]);
  });

  test('refuses an unknown status', async () => {
    const dataStore = await openSampleStore();

    await expectRefusal(dataStore, INVALID_FIELD, () =>
      dataStore.setTaskStatus({questionId, taskId: 'openTask', status: 'late'}),
    );
  });

  test('deletes only the task', async () => {
    const dataStore = await openSampleStore();

    const result = await dataStore.deleteTask({questionId, taskId: 'openTask'});

    expect(result.deletedRecords).toEqual(
      createRecordSet({tasks: [getSampleRecord('openTask')]}),
    );
  });
};
