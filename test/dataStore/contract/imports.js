import {buildChainMap, buildRecordSet} from '../../support/builders';
import {readAllRecords, sortRecordSet} from '../../support/recordSets';
import {JOB_MAP, SAMPLE_RECORDS, WASHER_MAP} from '../sampleLibrary';

// More records than one statement can bind.
const LARGE_MAP = buildChainMap(600);
const LARGE_RECORDS = buildRecordSet(LARGE_MAP);

export const defineImportTests = ({openStore}) => {
  test('adds records unchanged beside the stored ones', async () => {
    const dataStore = await openStore(JOB_MAP);

    await dataStore.importRecords({records: buildRecordSet(WASHER_MAP)});

    expect(await readAllRecords(dataStore)).toEqual(
      sortRecordSet(SAMPLE_RECORDS),
    );
  });

  test('imports more records than fit in one statement', async () => {
    const dataStore = await openStore();

    await dataStore.importRecords({records: LARGE_RECORDS});

    expect(await readAllRecords(dataStore)).toEqual(
      sortRecordSet(LARGE_RECORDS),
    );
  });

  test('undoes the deletion of more records than fit in one statement', async () => {
    const dataStore = await openStore(LARGE_MAP);
    const questionId = LARGE_MAP.question.id;
    const {previousRecords} = await dataStore.deleteQuestion({questionId});

    await dataStore.restoreRecords({questionId, previousRecords});

    expect(await readAllRecords(dataStore)).toEqual(
      sortRecordSet(LARGE_RECORDS),
    );
  });

  test('reports increasing progress that ends at 1', async () => {
    const dataStore = await openStore();
    const fractions = [];

    await dataStore.importRecords({
      records: LARGE_RECORDS,
      onProgress: fraction => fractions.push(fraction),
    });

    expect(fractions).toEqual(
      [...fractions].sort((left, right) => left - right),
    );
    expect(fractions[0]).toBeGreaterThanOrEqual(0);
    expect(fractions.at(-1)).toBe(1);
  });

  test('imports nothing when one id already exists', async () => {
    const dataStore = await openStore(JOB_MAP);
    const records = buildRecordSet({
      ...WASHER_MAP,
      tasks: [{...WASHER_MAP.tasks[0], id: JOB_MAP.tasks[0].id}],
    });

    await expect(dataStore.importRecords({records})).rejects.toBeDefined();

    expect(await readAllRecords(dataStore)).toEqual(
      sortRecordSet(buildRecordSet(JOB_MAP)),
    );
  });
};
