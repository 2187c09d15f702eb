import searchCases from '../../fixtures/searchCases.json';
import {buildArgumentMap, buildPointFields} from '../../support/builders';
import {createTimestamp} from '../../support/sequences';
import {questionId} from '../sampleLibrary';

/** Each point matches "match" in two fields. Timestamps tie on purpose. */
const buildMatchingMap = (id, updatedSeconds) =>
  buildArgumentMap({
    question: {id, updatedAt: createTimestamp(updatedSeconds)},
    points: [
      {id: `${id}1`, createdAt: createTimestamp(1)},
      {id: `${id}3`, createdAt: createTimestamp(0)},
      {id: `${id}2`, createdAt: createTimestamp(0)},
    ].map(point => ({...point, text: 'match', notes: 'match'})),
  });

const MATCHING_MAPS = [
  buildMatchingMap('b', 1),
  buildMatchingMap('a', 2),
  buildMatchingMap('c', 1),
];
const ORDERED_POINT_IDS = 'a2 a3 a1 c2 c3 c1 b2 b3 b1'.split(' ');

const findMatches = async (dataStore, query) => {
  const page = await dataStore.searchPoints({
    query,
    cursor: null,
    pageSize: 50,
  });
  return page.matches;
};

const listPointIds = matches => [
  ...new Set(matches.map(({pointId}) => pointId)),
];

const readAllPages = async (dataStore, pageSize) => {
  const pages = [];
  let cursor = null;
  do {
    const page = await dataStore.searchPoints({
      query: 'match',
      cursor,
      pageSize,
    });
    pages.push(page.matches);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return pages;
};

export const defineSearchTests = ({openStore, openSampleStore}) => {
  test.each(searchCases)(
    'query $query in $text matches as $expectedHighlight',
    async ({text, query, expectedHighlight}) => {
      const point = {id: 'root', text, notes: text, sourceCaption: text};
      const dataStore = await openStore(buildArgumentMap({points: [point]}));

      const matches = await findMatches(dataStore, query);

      expect(matches.map(({field}) => field)).toEqual(
        expectedHighlight === null ? [] : ['text', 'notes', 'source'],
      );
    },
  );

  test('describes a match by its question, point and field', async () => {
    const dataStore = await openSampleStore();

    expect(await findMatches(dataStore, 'CATAL')).toStrictEqual([
      {
        questionId,
        questionTitle: 'Repair the washer?',
        pointId: 'quote',
        pointText: 'quote',
        field: 'source',
        fieldText: 'Parts catalogue',
      },
    ]);
  });

  test.each([
    ['a title', 'job offer'],
    ['a task', 'openTask'],
    ['text that spans two fields', 'quote parts'],
    ['SQL syntax', "' OR 1=1 --"],
    ['a query of NUL characters', '\0\0'],
  ])('does not match %s', async (_, query) => {
    const dataStore = await openSampleStore();

    expect(await findMatches(dataStore, query)).toEqual([]);
  });

  test('matches only the saved text after an edit', async () => {
    const dataStore = await openSampleStore();
    const fields = buildPointFields({notes: 'Café'});

    await dataStore.savePoint({questionId, pointId: 'cost', fields});

    expect(await findMatches(dataStore, 'cafe')).toHaveLength(1);
    expect(await findMatches(dataStore, 'labor')).toEqual([]);
  });

  test('matches the root text that a rename wrote', async () => {
    const dataStore = await openSampleStore();

    await dataStore.renameQuestion({questionId, title: 'Buy a dryer?'});

    expect(listPointIds(await findMatches(dataStore, 'dryer'))).toEqual([
      'root',
    ]);
  });

  test('matches a point that undo restored', async () => {
    const dataStore = await openSampleStore();
    const {previousRecords} = await dataStore.deleteQuestion({questionId});

    await dataStore.restoreRecords({questionId, previousRecords});

    expect(listPointIds(await findMatches(dataStore, 'labor'))).toEqual([
      'cost',
    ]);
  });

  test('orders questions as the Library does and points by creation', async () => {
    const dataStore = await openStore(...MATCHING_MAPS);

    expect(listPointIds(await findMatches(dataStore, 'match'))).toEqual(
      ORDERED_POINT_IDS,
    );
  });

  test.each([1, 2, 3, 4, 9])(
    'drops and repeats no match with pageSize %i',
    async pageSize => {
      const dataStore = await openStore(...MATCHING_MAPS);

      const pages = await readAllPages(dataStore, pageSize);

      expect(pages.flat()).toEqual(await findMatches(dataStore, 'match'));
    },
  );

  test.each([
    [4, [4, 4, 1]],
    [3, [3, 3, 3]],
  ])(
    'fills pages of %i points and adds no empty page',
    async (size, counts) => {
      const dataStore = await openStore(...MATCHING_MAPS);

      const pages = await readAllPages(dataStore, size);

      expect(pages.map(matches => listPointIds(matches).length)).toEqual(
        counts,
      );
    },
  );

  test('continues after the last point of a page was deleted', async () => {
    const dataStore = await openStore(...MATCHING_MAPS);
    const request = {query: 'match', pageSize: 3};
    const {nextCursor} = await dataStore.searchPoints({
      ...request,
      cursor: null,
    });
    await dataStore.deleteQuestion({questionId: 'a'});

    const page = await dataStore.searchPoints({...request, cursor: nextCursor});

    expect(listPointIds(page.matches)).toEqual(['c2', 'c3', 'c1']);
  });
};
