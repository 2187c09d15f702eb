import {screen} from '@testing-library/react-native';
import {buildArgumentMap} from '../support/builders';
import {deferCalls} from '../support/deferCalls';
import {advanceTime} from '../support/fakeDevice';
import {createMemoryDataStore} from '../support/memoryDataStore';
import {
  getButton,
  getByRole,
  getHeading,
  listLabels,
  listQuestionLabels,
  queryHeading,
} from '../support/queries';
import {renderApp} from '../support/renderApp';
import {
  buildDecidedMap,
  buildLisbonMap,
  buildWasherMap,
  LISBON,
  MEASURE_TASK,
  WASHER,
} from '../support/sampleMaps';
import {
  createQuestion,
  enterText,
  runAccessibilityAction,
  selectRowMenuItem,
  tapButton,
  tapCheckbox,
  tapRadio,
  tapTab,
} from '../support/userActions';

const listTitles = () => listQuestionLabels().map(label => label.split(',')[0]);

const renderLibrary = (washerMap = buildWasherMap()) =>
  renderApp({argumentMaps: [washerMap, buildLisbonMap()]});

describe('rows', () => {
  test('are ordered by last edit, newest first', async () => {
    await renderLibrary();

    expect(listTitles()).toEqual([LISBON, WASHER]);
  });

  test('read the title, balance, counts and date as one sentence', async () => {
    await renderLibrary();

    expect(getButton(WASHER)).toHaveAccessibleName(
      /^Repair the washer\?, Leans for \+1, 6 points, 2 open tasks, edited \S/,
    );
  });

  test('use the singular for one point and one open task', async () => {
    await renderApp({
      argumentMaps: [buildArgumentMap({tasks: [{id: 'task'}]})],
    });

    expect(screen.getByText('1 point')).toBeOnTheScreen();
    expect(screen.getByText('1 open task')).toBeOnTheScreen();
  });

  test('move to the top with new counts after a task is completed', async () => {
    await renderLibrary();
    await tapButton(WASHER);
    await tapTab('Actions');
    await tapCheckbox(MEASURE_TASK);

    await tapButton('Back');

    expect(listQuestionLabels()[0]).toBe(
      `${WASHER}, Leans for +1, 6 points, 1 open task, edited Today`,
    );
  });

  test('keep their order after a Save without changes', async () => {
    await renderLibrary();
    await selectRowMenuItem(WASHER, 'Rename');

    await tapButton('Save');

    expect(listTitles()).toEqual([LISBON, WASHER]);
  });

  test('change "Today" to "Yesterday" after midnight', async () => {
    await renderApp();
    await createQuestion(WASHER);
    await tapButton('Back');

    jest.setSystemTime(new Date(2025, 5, 16));
    await advanceTime(60 * 1000);

    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('shows no empty state while the questions load', async () => {
    const dataStore = createMemoryDataStore();
    deferCalls(dataStore, 'listQuestionSummaries');

    await renderApp({dataStore});

    expect(getByRole('progressbar', 'Loading')).toBeOnTheScreen();
    expect(queryHeading('No questions yet')).not.toBeOnTheScreen();
  });

  test('a read error offers Retry, which loads the questions', async () => {
    const dataStore = createMemoryDataStore();
    jest
      .spyOn(dataStore, 'listQuestionSummaries')
      .mockRejectedValueOnce(new Error('Disk I/O error'));
    await renderApp({dataStore, argumentMaps: [buildWasherMap()]});
    expect(getHeading('Couldn’t load your questions')).toBeOnTheScreen();

    await tapButton('Retry');

    expect(listTitles()).toEqual([WASHER]);
  });

  test('offers New question when it has questions', async () => {
    await renderLibrary();

    await createQuestion('Buy a bike?');
    await tapButton('Back');

    expect(listTitles()).toEqual(['Buy a bike?', LISBON, WASHER]);
  });
});

describe.each([
  {name: 'a long-press', selectAction: selectRowMenuItem},
  {
    name: 'an accessibility action',
    selectAction: (title, label) => {
      const row = getButton(title);
      const {name} = row.props.accessibilityActions.find(
        action => action.label === label,
      );
      return runAccessibilityAction(row, name);
    },
  },
])('$name', ({selectAction}) => {
  beforeEach(() => renderLibrary());

  test('renames the question', async () => {
    await selectAction(WASHER, 'Rename');
    await enterText('Question', 'Replace the washer?');
    await tapButton('Save');

    expect(listTitles()).toEqual(['Replace the washer?', LISBON]);
  });

  test('deletes the question after a confirmation', async () => {
    await selectAction(WASHER, 'Delete');
    await tapButton('Delete');

    expect(listTitles()).toEqual([LISBON]);
  });
});

test('Cancel in the delete confirmation keeps the question', async () => {
  await renderLibrary();
  await selectRowMenuItem(WASHER, 'Delete');

  await tapButton('Cancel');

  expect(listTitles()).toEqual([LISBON, WASHER]);
});

test('the activate action opens the question', async () => {
  await renderLibrary();

  await runAccessibilityAction(getButton(WASHER), 'activate');

  expect(getHeading(WASHER)).toBeOnTheScreen();
});

describe('the review filter', () => {
  test('is absent until the review date', async () => {
    await renderLibrary(buildDecidedMap({reviewDueDate: '2025-06-16'}));

    expect(listLabels('radio')).toEqual([]);
    expect(screen.getByText('Decided')).toBeOnTheScreen();
  });

  test('appears at local midnight of the review date', async () => {
    await renderLibrary(buildDecidedMap({reviewDueDate: '2025-06-16'}));

    jest.setSystemTime(new Date(2025, 5, 16));
    await advanceTime(60 * 1000);

    expect(listLabels('radio')).toEqual(['All 2', 'Review due 1']);
    expect(screen.getByText('Decided · review due')).toBeOnTheScreen();
  });

  test('lists only the questions whose review is due', async () => {
    await renderLibrary(buildDecidedMap({reviewDueDate: '2025-06-15'}));

    await tapRadio('Review due 1');

    expect(listTitles()).toEqual([WASHER]);
  });

  test('returns to all questions when the last due one is gone', async () => {
    await renderLibrary(buildDecidedMap({reviewDueDate: '2025-06-15'}));
    await tapRadio('Review due 1');

    await selectRowMenuItem(WASHER, 'Delete');
    await tapButton('Delete');

    expect(listTitles()).toEqual([LISBON]);
    expect(listLabels('radio')).toEqual([]);
  });
});
