import {createRecordSet} from 'domain/records';
import {openSampleSqliteStore} from './openSampleSqliteStore';
import {questionId, SAMPLE_RECORDS, WRITE_CASES} from './sampleLibrary';

// [constraint type, table, id, assignment that violates it]
const VIOLATIONS = [
  ['CHECK', 'question', 'job', "title = ''"],
  ['CHECK', 'point', 'cost', "text = ''"],
  ['CHECK', 'point', 'cost', 'importance = 0'],
  ['CHECK', 'point', 'cost', 'importance = 6'],
  ['CHECK', 'point', 'cost', 'importance = 2.5'],
  ['NOT NULL', 'point', 'cost', 'notes = NULL'],
  ['FOREIGN KEY', 'point', 'cost', "questionId = 'unknown'"],
  ['CHECK', 'link', 'cost-root', "kind = 'neutral'"],
  ['CHECK', 'link', 'cost-root', "parentPointId = 'cost'"],
  ['UNIQUE', 'link', 'cost-root', "childPointId = 'age'"],
  ['FOREIGN KEY', 'link', 'cost-root', "childPointId = 'unknown'"],
  ['FOREIGN KEY', 'link', 'cost-root', "parentPointId = 'unknown'"],
  ['FOREIGN KEY', 'link', 'cost-root', "questionId = 'unknown'"],
  ['CHECK', 'task', 'openTask', "status = 'late'"],
  ['CHECK', 'task', 'openTask', "status = 'done'"],
  ['CHECK', 'task', 'doneTask', "status = 'open'"],
  ['CHECK', 'task', 'openTask', 'isPointRemoved = 1'],
  ['FOREIGN KEY', 'task', 'openTask', "pointId = 'unknown'"],
  ['FOREIGN KEY', 'task', 'openTask', "questionId = 'unknown'"],
];

/** Returns the query plan steps of the SELECT statements in `operation()`. */
const listPlanSteps = async (connection, operation) => {
  const startIndex = connection.statements.length;
  await operation();
  const plans = await Promise.all(
    connection.statements
      .slice(startIndex)
      .filter(sql => sql.startsWith('SELECT'))
      .map(sql => connection.execute(`EXPLAIN QUERY PLAN ${sql}`)),
  );
  return plans.flat().map(({detail}) => detail);
};

const isTableScan = step =>
  /^SCAN (question|point|link|task|decision|contributor)/.test(step);

describe('constraints', () => {
  test.each(VIOLATIONS)(
    'a %s constraint stops %s "%s" from getting %s',
    async (constraintType, table, id, assignment) => {
      const {connection} = await openSampleSqliteStore();

      await expect(
        connection.execute(`UPDATE ${table} SET ${assignment} WHERE id = ?`, [
          id,
        ]),
      ).rejects.toThrow(`${constraintType} constraint failed`);
    },
  );

  test.each([
    ['a second decision of a question', questionId, 'UNIQUE'],
    ['a decision without a question', 'unknown', 'FOREIGN KEY'],
  ])('refuses %s', async (_, id, constraintType) => {
    const {dataStore} = await openSampleSqliteStore();
    const decisions = [{...SAMPLE_RECORDS.decisions[0], questionId: id}];
    const records = createRecordSet({decisions});

    await expect(dataStore.importRecords({records})).rejects.toThrow(
      `${constraintType} constraint failed`,
    );
  });
});

describe('indexes', () => {
  test('every foreign key is the first column of an index', async () => {
    const {connection} = await openSampleSqliteStore();

    const foreignKeys = await connection.execute(
      `SELECT tables.name, foreignKey."from", EXISTS (
        SELECT 1
        FROM pragma_index_list(tables.name) AS indexes,
          pragma_index_info(indexes.name) AS columns
        WHERE columns.seqno = 0 AND columns.name = foreignKey."from"
      ) AS isIndexed
      FROM sqlite_master AS tables,
        pragma_foreign_key_list(tables.name) AS foreignKey
      WHERE tables.type = 'table'`,
    );

    expect(foreignKeys).not.toEqual([]);
    expect(foreignKeys.filter(({isIndexed}) => !isIndexed)).toEqual([]);
  });

  test.each(WRITE_CASES)('$name scans no table', async ({method, input}) => {
    const {dataStore, connection} = await openSampleSqliteStore();

    const steps = await listPlanSteps(connection, () =>
      dataStore[method](input),
    );

    expect(steps.filter(isTableScan)).toEqual([]);
  });

  test('search reads both of its pages in index order, without a sort', async () => {
    const {dataStore, connection} = await openSampleSqliteStore();
    const request = {query: 're', cursor: null, pageSize: 1};

    const steps = await listPlanSteps(connection, async () => {
      const {nextCursor} = await dataStore.searchPoints(request);
      await dataStore.searchPoints({...request, cursor: nextCursor});
    });

    expect(steps).toEqual([
      expect.stringMatching(/^SCAN question USING INDEX questionByUpdate/),
      expect.stringMatching(/^SEARCH point USING INDEX pointByQuestion/),
      expect.stringMatching(/^SEARCH question USING INDEX questionByUpdate/),
      expect.stringMatching(/^SEARCH point USING INDEX pointByQuestion/),
    ]);
  });
});
