import {ErrorCode} from 'domain/errorCodes';
import {createRecordSet} from 'domain/records';
import {
  buildChainMap,
  buildDiamondChainMap,
  createObjectionLink,
  createSupportLink,
} from '../../support/builders';
import {getSampleRecord, NOW, questionId} from '../sampleLibrary';
import {expectRefusal} from './assertions';

const {CYCLE, CROSS_QUESTION_LINK, DUPLICATE_LINK, ROOT_AS_CHILD} = ErrorCode;

const REFUSED_LINKS = [
  ['a self-link', 'cost', 'cost', CYCLE],
  ['a parent under its child', 'cost', 'quote', CYCLE],
  ['a second parent under its child', 'age', 'quote', CYCLE],
  ['the root under its descendant', 'root', 'receipt', CYCLE],
  ['the root under an unattached point', 'root', 'loose', ROOT_AS_CHILD],
  ['an existing link of the same kind', 'cost', 'root', DUPLICATE_LINK],
  ['a child of another question', 'salary', 'root', CROSS_QUESTION_LINK],
  ['a parent of another question', 'loose', 'salary', CROSS_QUESTION_LINK],
  ['two points of another question', 'commute', 'traffic', CROSS_QUESTION_LINK],
];

const REFUSED_MOVES = [
  ['the point itself', 'cost-root', 'cost', CYCLE],
  ['a descendant', 'cost-root', 'receipt', CYCLE],
  ['the current parent', 'age-root', 'root', DUPLICATE_LINK],
  ['another parent of the point', 'quote-cost', 'age', DUPLICATE_LINK],
  ['a point of another question', 'cost-root', 'salary', CROSS_QUESTION_LINK],
];

export const defineLinkTests = ({openStore, openSampleStore}) => {
  test('links an existing point without copying it', async () => {
    const dataStore = await openSampleStore();
    const fields = createObjectionLink('receipt', 'root');

    const result = await dataStore.saveLink({questionId, ...fields});

    expect(result.savedRecords.links).toEqual([
      {id: expect.any(String), questionId, ...fields, createdAt: NOW},
    ]);
    expect(result.questionSummary).toMatchObject({
      pointCount: 6,
      againstTotal: 8,
    });
  });

  test('changes the kind of a linked pair and keeps its id', async () => {
    const dataStore = await openSampleStore();

    const {savedRecords} = await dataStore.saveLink({
      questionId,
      ...createObjectionLink('cost', 'root'),
    });

    expect(savedRecords.links).toEqual([
      {...getSampleRecord('cost-root'), kind: 'objection'},
    ]);
  });

  test.each(REFUSED_LINKS)('refuses %s', async (_, childId, parentId, code) => {
    const dataStore = await openSampleStore();

    await expectRefusal(dataStore, code, () =>
      dataStore.saveLink({questionId, ...createSupportLink(childId, parentId)}),
    );
  });

  test.each([
    ['1,000 levels', buildChainMap(1000), 'point-1', 'point-1000'],
    ['40 diamonds', buildDiamondChainMap(40), 'left-0', 'join-40'],
  ])('finds a cycle across %s', async (_, argumentMap, childId, parentId) => {
    const dataStore = await openStore(argumentMap);

    await expect(
      dataStore.saveLink({
        questionId: argumentMap.question.id,
        ...createSupportLink(childId, parentId),
      }),
    ).rejects.toMatchObject({code: CYCLE});
  });

  test('refuses the second of two concurrent links that form a cycle', async () => {
    const dataStore = await openSampleStore();

    const results = await Promise.allSettled([
      dataStore.saveLink({questionId, ...createSupportLink('age', 'loose')}),
      dataStore.saveLink({questionId, ...createSupportLink('loose', 'age')}),
    ]);

    expect(results).toMatchObject([
      {status: 'fulfilled'},
      {status: 'rejected', reason: {code: CYCLE}},
    ]);
  });

  test.each([
    ['saveLink', {childPointId: 'loose'}],
    ['moveLink', {linkId: 'cost-root'}],
  ])('%s refuses an unknown kind', async (method, input) => {
    const dataStore = await openSampleStore();

    await expectRefusal(dataStore, ErrorCode.INVALID_FIELD, () =>
      dataStore[method]({
        questionId,
        parentPointId: 'age',
        kind: 'neutral',
        ...input,
      }),
    );
  });

  test('moves a link and keeps its id', async () => {
    const dataStore = await openSampleStore();
    const target = {parentPointId: 'age', kind: 'objection'};

    const {savedRecords} = await dataStore.moveLink({
      questionId,
      linkId: 'cost-root',
      ...target,
    });

    expect(savedRecords.links).toEqual([
      {...getSampleRecord('cost-root'), ...target},
    ]);
  });

  test.each(REFUSED_MOVES)(
    'refuses a move to %s',
    async (_, linkId, parentPointId, code) => {
      const dataStore = await openSampleStore();
      const input = {questionId, linkId, parentPointId, kind: 'support'};

      await expectRefusal(dataStore, code, () => dataStore.moveLink(input));
    },
  );

  test('deletes only the link when unlinking', async () => {
    const dataStore = await openSampleStore();

    const {deletedRecords} = await dataStore.deleteLink({
      questionId,
      linkId: 'cost-root',
    });

    expect(deletedRecords).toEqual(
      createRecordSet({links: [getSampleRecord('cost-root')]}),
    );
  });
};
