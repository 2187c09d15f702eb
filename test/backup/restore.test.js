import fc from 'fast-check';
import {buildRestoreRecords, parseBackup, planRestore} from 'domain/backup';
import {buildOutline} from 'domain/outline';
import {createRecordSet} from 'domain/records';
import strings from 'localization/en';
import {buildArgumentMap, buildRecordSet} from '../support/builders';
import {readAllRecords} from '../support/recordSets';
import {createIdSequence} from '../support/sequences';
import {openSqliteTestStore} from '../support/sqliteTestStore';
import {
  buildLibrary,
  createBackupText,
  formatCopyTitle,
} from './backupFixtures';
import {libraryArbitrary, SEARCH_WORDS} from './libraryArbitrary';

const openLibrary = async records => {
  const {dataStore} = await openSqliteTestStore();
  await dataStore.importRecords({records});
  return dataStore;
};

const backUpLibrary = async (dataStore, questionId = null) =>
  createBackupText(await dataStore.exportRecords({questionId}));

const restoreBackup = async (dataStore, text, {shouldKeepBoth = true} = {}) => {
  const plan = planRestore(
    parseBackup(text).records,
    await dataStore.exportRecords({questionId: null}),
  );
  const records = buildRestoreRecords(plan, {
    shouldKeepBoth,
    createId: createIdSequence('new'),
    formatCopyTitle,
  });
  await dataStore.importRecords({records});
};

const readLibraryState = async dataStore => ({
  records: await readAllRecords(dataStore),
  summaries: await dataStore.listQuestionSummaries(),
  searchResults: await Promise.all(
    SEARCH_WORDS.map(query =>
      dataStore.searchPoints({query, cursor: null, pageSize: 100}),
    ),
  ),
});

/** The outline after the title: the content of a question without its ids. */
const readContent = async (dataStore, questionId) =>
  buildOutline(await dataStore.getArgumentMap(questionId), {
    includeNotes: true,
    labels: strings.outline,
  }).replace(/.*/, '');

test('restores a random library with equal records, search results and counts', async () => {
  await fc.assert(
    fc.asyncProperty(libraryArbitrary, async records => {
      const source = await openLibrary(records);
      const target = await openLibrary(createRecordSet());

      await restoreBackup(target, await backUpLibrary(source));

      expect(await readLibraryState(target)).toEqual(
        await readLibraryState(source),
      );
    }),
    {seed: 20260304, numRuns: 100},
  );
});

test('adds nothing when the library equals the backup', async () => {
  const dataStore = await openLibrary(buildLibrary());
  const expectedRecords = await readAllRecords(dataStore);

  await restoreBackup(dataStore, await backUpLibrary(dataStore));

  expect(await readAllRecords(dataStore)).toEqual(expectedRecords);
});

test.each([
  ['the library', null],
  ['that question', 'washer'],
])('restores a deleted question from a backup of %s', async (_, questionId) => {
  const dataStore = await openLibrary(buildLibrary());
  const expectedRecords = await readAllRecords(dataStore);
  const text = await backUpLibrary(dataStore, questionId);
  await dataStore.deleteQuestion({questionId: 'washer'});

  await restoreBackup(dataStore, text);

  expect(await readAllRecords(dataStore)).toEqual(expectedRecords);
});

describe('a question edited since the backup', () => {
  let dataStore;
  let contentInBackup;
  let text;

  beforeEach(async () => {
    dataStore = await openLibrary(buildLibrary());
    contentInBackup = await readContent(dataStore, 'washer');
    text = await backUpLibrary(dataStore);
    await dataStore.deletePoint({questionId: 'washer', pointId: 'quote'});
  });

  test('"Keep mine" changes nothing', async () => {
    const expectedRecords = await readAllRecords(dataStore);

    await restoreBackup(dataStore, text, {shouldKeepBoth: false});

    expect(await readAllRecords(dataStore)).toEqual(expectedRecords);
  });

  test('"Keep both" does not change the stored question', async () => {
    const expectedMap = await dataStore.getArgumentMap('washer');

    await restoreBackup(dataStore, text);

    expect(await dataStore.getArgumentMap('washer')).toEqual(expectedMap);
  });

  test('"Keep both" adds a copy with the content of the backup', async () => {
    await restoreBackup(dataStore, text);

    const {id} = (await dataStore.listQuestionSummaries()).find(
      ({title}) => title === 'Repair the washer? (from backup)',
    );
    expect(await readContent(dataStore, id)).toBe(contentInBackup);
  });
});

test.each([
  ['point', {points: [{id: 'quote'}]}],
  ['task', {points: [{id: 'other-root'}], tasks: [{id: 'ask'}]}],
  [
    'link',
    {
      points: [{id: 'x'}, {id: 'y'}],
      links: [
        {
          id: 'cost-root',
          childPointId: 'y',
          parentPointId: 'x',
          kind: 'support',
        },
      ],
    },
  ],
])(
  'restores a question whose %s id another question uses',
  async (_, parts) => {
    const source = await openLibrary(buildLibrary());
    const target = await openLibrary(buildRecordSet(buildArgumentMap(parts)));

    await restoreBackup(target, await backUpLibrary(source));

    expect(await readContent(target, 'washer')).toBe(
      await readContent(source, 'washer'),
    );
  },
);
