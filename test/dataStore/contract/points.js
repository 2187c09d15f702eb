import {ErrorCode} from 'domain/errorCodes';
import {buildPointFields} from '../../support/builders';
import {sortRecords} from '../../support/recordSets';
import {getSampleRecord, NOW, questionId} from '../sampleLibrary';
import {expectRefusal} from './assertions';

const INVALID_FIELDS = [
  ['blank text', {text: ' '}],
  ['501 characters of text', {text: 'x'.repeat(501)}],
  ['importance 0', {importance: 0}],
  ['importance 2.5', {importance: 2.5}],
  ['4001 characters of notes', {notes: 'x'.repeat(4001)}],
];

const VERBATIM_TEXTS = [
  ['SQL syntax', `'); DROP TABLE point; -- "?" :name %_`],
  ['digits', '007'],
  ['a number in exponent form', '1e3'],
  ['the word null', 'null'],
  ['line breaks', 'one\r\ntwo\n\tthree'],
  ['non-Latin text and emoji', 'Straße ガス 수리 كَتَبَ 👍🏽'],
];

const createPoint = (dataStore, input) =>
  dataStore.createPoint({
    questionId,
    parentPointId: 'root',
    kind: 'support',
    fields: buildPointFields(),
    ...input,
  });

const savePoint = (dataStore, pointId, fields) =>
  dataStore.savePoint({
    questionId: getSampleRecord(pointId).questionId,
    pointId,
    fields: buildPointFields(fields),
  });

export const definePointTests = ({openSampleStore}) => {
  test('creates a point and its link to the parent', async () => {
    const dataStore = await openSampleStore();
    const fields = {
      text: 'Noisy',
      importance: 2,
      sourceCaption: 'Me',
      notes: 'At night',
    };

    const {savedRecords} = await createPoint(dataStore, {
      parentPointId: 'age',
      kind: 'objection',
      fields,
    });

    const common = {id: expect.any(String), questionId, createdAt: NOW};
    expect(savedRecords.points).toEqual([
      {...common, ...fields, updatedAt: NOW},
    ]);
    expect(savedRecords.links).toEqual([
      {
        ...common,
        childPointId: savedRecords.points[0].id,
        parentPointId: 'age',
        kind: 'objection',
      },
    ]);
  });

  test('refuses a new point under a parent of another question', async () => {
    const dataStore = await openSampleStore();

    await expectRefusal(dataStore, ErrorCode.CROSS_QUESTION_LINK, () =>
      createPoint(dataStore, {parentPointId: 'salary'}),
    );
  });

  test('refuses a new point with an unknown link kind', async () => {
    const dataStore = await openSampleStore();

    await expectRefusal(dataStore, ErrorCode.INVALID_FIELD, () =>
      createPoint(dataStore, {kind: 'neutral'}),
    );
  });

  test.each(INVALID_FIELDS)(
    'refuses a new point with %s',
    async (_, fields) => {
      const dataStore = await openSampleStore();

      await expectRefusal(dataStore, ErrorCode.INVALID_FIELD, () =>
        createPoint(dataStore, {fields: buildPointFields(fields)}),
      );
    },
  );

  test.each(INVALID_FIELDS)('refuses an edit with %s', async (_, fields) => {
    const dataStore = await openSampleStore();

    await expectRefusal(dataStore, ErrorCode.INVALID_FIELD, () =>
      savePoint(dataStore, 'cost', fields),
    );
  });

  test('saves cleaned fields and keeps createdAt', async () => {
    const dataStore = await openSampleStore();

    const {savedRecords} = await savePoint(dataStore, 'cost', {
      text: ' Che\0ap ',
      importance: 1,
    });

    expect(savedRecords.points).toEqual([
      {
        ...getSampleRecord('cost'),
        ...buildPointFields({text: 'Cheap', importance: 1}),
        updatedAt: NOW,
      },
    ]);
  });

  test.each(VERBATIM_TEXTS)('stores %s verbatim', async (_, text) => {
    const dataStore = await openSampleStore();
    const fields = {text, sourceCaption: text, notes: text};

    await savePoint(dataStore, 'cost', fields);

    const {points} = await dataStore.getArgumentMap(questionId);
    expect(points.find(({id}) => id === 'cost')).toMatchObject(fields);
  });

  test.each([
    ['follows an equal root text', 'root', 'Fix it?', 'Fix it?'],
    [
      'follows a root text of 200 emoji',
      'root',
      '😀'.repeat(200),
      '😀'.repeat(200),
    ],
    [
      'ignores a root text that is too long',
      'root',
      'x'.repeat(201),
      'Repair the washer?',
    ],
    ['ignores a root text that differed', 'jobRoot', 'Quit?', 'Job offer'],
    ['ignores other points', 'cost', 'Cheap', 'Repair the washer?'],
  ])('the title %s', async (_, pointId, text, expectedTitle) => {
    const dataStore = await openSampleStore();

    const {questionSummary} = await savePoint(dataStore, pointId, {text});

    expect(questionSummary.title).toBe(expectedTitle);
  });

  test('deletes a point with its links and keeps its children', async () => {
    const dataStore = await openSampleStore();

    const {deletedRecords} = await dataStore.deletePoint({
      questionId,
      pointId: 'cost',
    });

    expect(deletedRecords.points).toEqual([getSampleRecord('cost')]);
    expect(sortRecords(deletedRecords.links)).toEqual(
      ['cost-root', 'quote-cost', 'receipt-cost'].map(getSampleRecord),
    );
  });

  test('keeps the tasks of a deleted point and marks them', async () => {
    const dataStore = await openSampleStore();

    const {savedRecords} = await dataStore.deletePoint({
      questionId,
      pointId: 'cost',
    });

    expect(sortRecords(savedRecords.tasks)).toEqual(
      ['doneTask', 'openTask'].map(id => ({
        ...getSampleRecord(id),
        pointId: null,
        isPointRemoved: true,
      })),
    );
  });

  test('refuses to delete the root', async () => {
    const dataStore = await openSampleStore();

    await expectRefusal(dataStore, ErrorCode.ROOT_NOT_DELETABLE, () =>
      dataStore.deletePoint({questionId, pointId: 'root'}),
    );
  });
};
