import initSqlJs from 'sql.js';
import {deferCalls} from '../support/deferCalls';
import {listAnnouncements} from '../support/fakeDevice';
import {createMemoryDataStore} from '../support/memoryDataStore';
import {
  getButton,
  getByRole,
  getHeading,
  queryButton,
} from '../support/queries';
import {renderApp} from '../support/renderApp';
import {buildWasherMap, WASHER} from '../support/sampleMaps';
import {
  createSqliteTestStore,
  openSqliteTestStore,
} from '../support/sqliteTestStore';
import {tapButton} from '../support/userActions';

// Compiling the WebAssembly module takes real time, which fake timers cannot skip.
beforeAll(() => initSqlJs());

describe('opening the database', () => {
  const renderFailedOpen = async () => {
    const dataStore = createMemoryDataStore();
    dataStore.setReadError(new Error('Disk I/O error'));
    return renderApp({dataStore, argumentMaps: [buildWasherMap()]});
  };

  test('shows a loading state until the database is open', async () => {
    const dataStore = createMemoryDataStore();
    const resumeOpen = deferCalls(dataStore, 'open');
    await renderApp({dataStore});
    expect(getByRole('progressbar', 'Loading')).toBeOnTheScreen();

    await resumeOpen();

    expect(getHeading('Questions')).toBeOnTheScreen();
  });

  test('shows and announces a failure instead of the Library', async () => {
    await renderFailedOpen();

    expect(listAnnouncements()).toEqual(['Couldn’t open your questions']);
    expect(getHeading('Couldn’t open your questions')).toBeOnTheScreen();
    expect(queryButton('New question')).not.toBeOnTheScreen();
  });

  test('Retry opens the saved questions once the fault is gone', async () => {
    const {dataStore} = await renderFailedOpen();
    await tapButton('Retry');
    dataStore.setReadError(null);

    await tapButton('Retry');

    expect(getButton(WASHER)).toBeOnTheScreen();
  });
});

describe.each([
  {
    name: 'a corrupt file',
    heading: 'Your saved data is damaged',
    createBytes: () => new Uint8Array(4096).fill(7),
  },
  {
    name: 'a file from a newer version',
    heading: 'Update Weighpoint',
    createBytes: async () => {
      const {connection} = await openSqliteTestStore();
      await connection.execute('PRAGMA user_version = 999', []);
      return connection.exportBytes();
    },
  },
])('$name', ({heading, createBytes}) => {
  test(`shows "${heading}", also after Retry`, async () => {
    const bytes = await createBytes();
    await renderApp({dataStore: createSqliteTestStore({bytes}).dataStore});
    expect(getHeading(heading)).toBeOnTheScreen();

    await tapButton('Retry');

    expect(getHeading(heading)).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  beforeEach(async () => {
    // React logs the error that the boundary catches.
    console.error.mockImplementation(() => {});
    const {dataStore} = await openSqliteTestStore();
    await dataStore.createQuestion({title: WASHER});
    const [summary] = await dataStore.listQuestionSummaries();
    jest
      .spyOn(dataStore, 'listQuestionSummaries')
      .mockResolvedValueOnce([{...summary, updatedAt: 'not a date'}]);
    await renderApp({dataStore});
  });

  test('shows a recovery screen', () => {
    expect(getHeading('Something went wrong')).toBeOnTheScreen();
  });

  test('Retry starts again from the stored data', async () => {
    await tapButton('Retry');

    expect(getButton(WASHER)).toBeOnTheScreen();
  });
});
