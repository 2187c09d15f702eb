import {createMemoryDataStore} from '../support/memoryDataStore';
import {defineDataStoreContract} from './contract';

defineDataStoreContract(createMemoryDataStore);

describe('simulated errors', () => {
  const error = new Error('Simulated failure');

  test('setWriteError rejects writes and stores nothing', async () => {
    const dataStore = createMemoryDataStore();

    dataStore.setWriteError(error);

    await expect(dataStore.createQuestion({title: 'Move?'})).rejects.toBe(
      error,
    );
    expect(await dataStore.listQuestionSummaries()).toEqual([]);
  });

  test('setWriteError(null) allows writes again', async () => {
    const dataStore = createMemoryDataStore();
    dataStore.setWriteError(error);

    dataStore.setWriteError(null);
    await dataStore.createQuestion({title: 'Move?'});

    expect(await dataStore.listQuestionSummaries()).toHaveLength(1);
  });

  test.each(['open', 'listQuestionSummaries'])(
    'setReadError rejects %s',
    async method => {
      const dataStore = createMemoryDataStore();

      dataStore.setReadError(error);

      await expect(dataStore[method]()).rejects.toBe(error);
    },
  );
});
