import {createAppStore} from 'store/createAppStore';
import {questionRequested} from 'store/question/questionReducer';
import {
  selectArgumentMap,
  selectPointGraph,
} from 'store/question/questionSelectors';
import {selectUndoOffer} from 'store/undo/undoSelectors';
import {undoRequested, writeRequested} from 'store/writes/writeActions';
import {buildRecordSet} from '../support/builders';
import {createFakeFileService} from '../support/fakeFileService';
import {createMemoryDataStore} from '../support/memoryDataStore';
import {readAllRecords, sortRecordSet} from '../support/recordSets';
import {buildDecidedMap} from '../support/sampleMaps';

const questionId = 'washer';

let dataStore;
let store;

const sendRequest = action =>
  new Promise((resolve, reject) => {
    store.dispatch({...action, meta: {resolve, reject}});
  });

const requestWrite = (operationName, parameters) =>
  sendRequest(writeRequested(operationName, {questionId, ...parameters}));

const requestUndo = () =>
  sendRequest(undoRequested(selectUndoOffer(store.getState()).id));

const getOpenRecords = () =>
  sortRecordSet(
    buildRecordSet(selectArgumentMap(store.getState(), questionId)),
  );

beforeEach(async () => {
  dataStore = createMemoryDataStore();
  await dataStore.importRecords({records: buildRecordSet(buildDecidedMap())});
  store = createAppStore({dataStore, fileService: createFakeFileService()});
  store.dispatch(questionRequested(questionId));
  await new Promise(setImmediate);
});

test.each([
  ['deletePoint', {pointId: 'cost'}],
  ['deleteLink', {linkId: 'cost-root'}],
  ['moveLink', {linkId: 'quote-cost', parentPointId: 'age', kind: 'objection'}],
  ['deleteTask', {taskId: 'call'}],
  ['deleteDecision', {}],
])(
  'the open question equals the stored one after %s and after its undo',
  async (operationName, parameters) => {
    await requestWrite(operationName, parameters);
    expect(getOpenRecords()).toEqual(await readAllRecords(dataStore));

    await requestUndo();

    expect(getOpenRecords()).toEqual(await readAllRecords(dataStore));
  },
);

test('the state does not change before the commit', () => {
  jest.spyOn(dataStore, 'deleteTask').mockReturnValue(new Promise(() => {}));
  const initialState = store.getState();

  requestWrite('deleteTask', {taskId: 'call'});

  expect(store.getState()).toBe(initialState);
});

test('a write does not reload the map', async () => {
  const readSpy = jest.spyOn(dataStore, 'getArgumentMap');

  await requestWrite('deletePoint', {pointId: 'cost'});
  store.dispatch(questionRequested(questionId));

  expect(readSpy).not.toHaveBeenCalled();
});

test('a task write keeps the identity of the point graph', async () => {
  const pointGraph = selectPointGraph(store.getState());

  await requestWrite('setTaskStatus', {taskId: 'call', status: 'done'});

  expect(selectPointGraph(store.getState())).toBe(pointGraph);
});

test('a write starts only after the previous one has settled', () => {
  jest.spyOn(dataStore, 'deleteTask').mockReturnValue(new Promise(() => {}));
  const secondWriteSpy = jest.spyOn(dataStore, 'deleteDecision');

  requestWrite('deleteTask', {taskId: 'call'});
  requestWrite('deleteDecision');

  expect(secondWriteSpy).not.toHaveBeenCalled();
});

test('a failed write does not stop the writes queued after it', async () => {
  const results = await Promise.allSettled([
    requestWrite('deleteTask', {taskId: 'unknown'}),
    requestWrite('deleteTask', {taskId: 'call'}),
  ]);

  expect(results.map(({status}) => status)).toEqual(['rejected', 'fulfilled']);
});

test('an undo queued behind a write is dropped, so it cannot create a cycle', async () => {
  await requestWrite('deleteLink', {linkId: 'quote-cost'});

  await Promise.all([
    requestWrite('saveLink', {
      childPointId: 'cost',
      parentPointId: 'quote',
      kind: 'support',
    }),
    requestUndo(),
  ]);

  const {links} = await readAllRecords(dataStore);
  expect(links.map(link => link.id)).not.toContain('quote-cost');
});
