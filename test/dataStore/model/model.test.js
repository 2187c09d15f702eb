import {isDeepStrictEqual} from 'util';
import fc from 'fast-check';
import {ErrorCode, getErrorCode} from 'domain/errorCodes';
import {PROPERTY_SEED} from '../../support/arbitraries';
import {listViolatedInvariants} from '../../support/invariants';
import {createMemoryDataStore} from '../../support/memoryDataStore';
import {selectQuestionSummaries} from '../../support/memoryQueries';
import {
  applyWriteResult,
  readAllRecords,
  sortRecordSet,
} from '../../support/recordSets';
import {createIdSequence, createTimestamp} from '../../support/sequences';
import {openSqliteTestStore} from '../../support/sqliteTestStore';
import {SAMPLE_RECORDS} from '../sampleLibrary';
import {commandArbitrary, createCommandInput, WRITE_METHODS} from './commands';

const MIN_OPERATION_COUNT = 5000;

const EXPECTED_ERROR_CODES = [
  ErrorCode.RECORD_NOT_FOUND,
  ErrorCode.INVALID_FIELD,
  ErrorCode.ROOT_NOT_DELETABLE,
  ErrorCode.CYCLE,
  ErrorCode.ROOT_AS_CHILD,
  ErrorCode.CROSS_QUESTION_LINK,
  ErrorCode.DUPLICATE_LINK,
];

/** Jest's matcher is slow, so it runs only to report a difference. */
const expectEqual = (actual, expected) => {
  if (!isDeepStrictEqual(actual, expected)) {
    expect(actual).toStrictEqual(expected);
  }
};

const sortWriteResult = ({questionSummary, previousRecords, ...result}) => ({
  questionSummary,
  savedRecords: sortRecordSet(result.savedRecords),
  deletedRecords: sortRecordSet(result.deletedRecords),
  previousRecords: previousRecords && sortRecordSet(previousRecords),
});

/** Returns `{result}` or `{errorCode}`, and everything readable afterwards. */
const runWrite = async (dataStore, method, input) => {
  const outcome = await dataStore[method](input).then(
    result => ({result: result && sortWriteResult(result)}),
    error => ({errorCode: getErrorCode(error)}),
  );
  const search = {query: 'CAFE', cursor: null, pageSize: 5};
  return {
    ...outcome,
    records: await readAllRecords(dataStore),
    summaries: await dataStore.listQuestionSummaries(),
    matches: (await dataStore.searchPoints(search)).matches,
    setting: await dataStore.getSetting('key'),
  };
};

const expectConsistentState = (state, recordsBefore) => {
  const {result, errorCode, records, summaries} = state;
  expectEqual(listViolatedInvariants(records), []);
  expectEqual(summaries, selectQuestionSummaries(records));
  if (errorCode) {
    expectEqual(records, recordsBefore);
  }
  if (result) {
    expectEqual(
      sortRecordSet(applyWriteResult(recordsBefore, result)),
      records,
    );
  }
};

/** Runs `commands` on both stores and returns each `{method, errorCode}`. */
const runCommands = async commands => {
  let seconds = 0;
  const createOptions = () => ({
    createId: createIdSequence(),
    getCurrentTime: () => createTimestamp(seconds),
  });
  const {dataStore, connection} = await openSqliteTestStore(createOptions());
  const memoryDataStore = createMemoryDataStore(createOptions());
  const operations = [];
  let records = await readAllRecords(dataStore);

  const writeToBothStores = async (method, input) => {
    const state = await runWrite(dataStore, method, input);
    expectEqual(state, await runWrite(memoryDataStore, method, input));
    expectConsistentState(state, records);
    records = state.records;
    operations.push({method, errorCode: state.errorCode});
    return state.result;
  };

  await writeToBothStores('importRecords', {records: SAMPLE_RECORDS});
  for (const command of commands) {
    seconds += command.elapsedSeconds;
    const recordsBefore = records;
    const input = createCommandInput(command, records);
    const result = await writeToBothStores(command.method, input);
    if (command.shouldUndo && result?.previousRecords) {
      await writeToBothStores('restoreRecords', {
        questionId: input.questionId,
        previousRecords: result.previousRecords,
      });
      expectEqual(records, recordsBefore);
    }
  }
  await connection.close();
  return operations;
};

test('random writes keep SQLite equal to the fake and keep the invariants', async () => {
  const operations = [];

  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.array(commandArbitrary, {maxLength: 160, size: 'max'})),
      async commands => {
        operations.push(...(await runCommands(commands)));
      },
    ),
    {seed: PROPERTY_SEED, numRuns: 62},
  );

  const successfulMethods = operations
    .filter(({errorCode}) => !errorCode)
    .map(({method}) => method);
  expect(operations.length).toBeGreaterThanOrEqual(MIN_OPERATION_COUNT);
  expect(new Set(successfulMethods)).toEqual(new Set(WRITE_METHODS));
  expect(operations.map(({errorCode}) => errorCode)).toEqual(
    expect.arrayContaining(EXPECTED_ERROR_CODES),
  );
}, 180000);
