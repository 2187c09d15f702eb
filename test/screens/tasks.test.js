import {screen} from '@testing-library/react-native';
import {buildArgumentMap} from '../support/builders';
import {advanceTime, listAnnouncements} from '../support/fakeDevice';
import {
  getByRole,
  getField,
  getHeading,
  listLabels,
  queryButton,
} from '../support/queries';
import {renderQuestion} from '../support/renderApp';
import {
  CALL_TASK,
  COST,
  MEASURE_TASK,
  QUOTE,
  RECEIPT_TASK,
} from '../support/sampleMaps';
import {
  enterText,
  tapButton,
  tapCheckbox,
  tapRadio,
  tapTab,
} from '../support/userActions';

// A toggled row stays in its position for this long.
const REORDER_DELAY = 500;

const toggleTask = async taskText => {
  await tapCheckbox(taskText);
  await advanceTime(REORDER_DELAY);
};

const renderActions = async argumentMap => {
  const services = await renderQuestion(argumentMap);
  await tapTab('Actions');
  return services;
};

describe('the Actions tab', () => {
  test('opens on Open and counts each filter', async () => {
    await renderActions();

    expect(listLabels('radio')).toEqual(['Open 2', 'Done 1', 'All 3']);
    expect(getByRole('radio', 'Open 2')).toBeChecked();
  });

  test.each([
    ['Open 0', 'No open tasks'],
    ['Done 0', 'No completed tasks'],
    ['All 0', 'No tasks yet'],
  ])('shows under "%s" the empty state "%s"', async (filterName, heading) => {
    await renderActions(buildArgumentMap());

    await tapRadio(filterName);

    expect(getHeading(heading)).toBeOnTheScreen();
  });

  test('names the linked point, and nothing for a task that never had one', async () => {
    await renderActions();

    expect(listLabels('button', /^Edit task/)).toEqual([
      `Edit task ${CALL_TASK}, helps verify ${QUOTE}`,
      `Edit task ${MEASURE_TASK}`,
    ]);
  });

  test('moves a completed task out of Open and updates the counts', async () => {
    await renderActions();

    await toggleTask(MEASURE_TASK);

    expect(listLabels('checkbox')).toEqual([CALL_TASK]);
    expect(listLabels('radio')).toEqual(['Open 1', 'Done 2', 'All 3']);
    expect(screen.getByText('6 points · 1 open task')).toBeOnTheScreen();
  });

  test('lists open tasks first, then the most recently completed', async () => {
    await renderActions();
    await tapRadio('All 3');

    await toggleTask(CALL_TASK);

    expect(listLabels('checkbox')).toEqual([
      MEASURE_TASK,
      CALL_TASK,
      RECEIPT_TASK,
    ]);
  });

  test('reopens a done task and clears its completion time', async () => {
    const {dataStore} = await renderActions();
    await tapRadio('All 3');
    expect(getByRole('checkbox', RECEIPT_TASK)).toBeChecked();

    await toggleTask(RECEIPT_TASK);

    expect(getByRole('checkbox', RECEIPT_TASK)).not.toBeChecked();
    expect((await dataStore.getArgumentMap('washer')).tasks).toContainEqual(
      expect.objectContaining({id: 'receipt', completedAt: null}),
    );
  });

  test('shows a task that was added under Done', async () => {
    await renderActions();
    await tapRadio('Done 1');

    await tapButton('Add task');
    await enterText('Task', 'Ask about parts');
    await tapButton('Save');

    expect(listLabels('checkbox').at(-1)).toBe('Ask about parts');
  });
});

describe('Point detail', () => {
  beforeEach(async () => {
    await renderQuestion();
    await tapButton(COST);
  });

  test('lists only the tasks of its point, done ones included', () => {
    expect(listLabels('checkbox')).toEqual([RECEIPT_TASK]);
  });

  test('toggles a task', async () => {
    await toggleTask(RECEIPT_TASK);

    expect(getByRole('checkbox', RECEIPT_TASK)).not.toBeChecked();
  });

  test('adds a task that is linked to its point', async () => {
    await tapButton('Add task');
    await enterText('Task', 'Ask about parts');
    await tapButton('Save');

    expect(listLabels('checkbox')).toEqual(['Ask about parts', RECEIPT_TASK]);
  });
});

describe('the "Update point" toast', () => {
  beforeEach(async () => {
    await renderActions();
    await tapRadio('All 3');
  });

  test('is announced when a linked task is completed', async () => {
    await toggleTask(CALL_TASK);

    expect(listAnnouncements()).toEqual(['Task done. Update point']);
  });

  test('opens the editor of the linked point at its notes', async () => {
    await toggleTask(CALL_TASK);

    await tapButton('Update point');

    expect(getField('Point')).toHaveDisplayValue(QUOTE);
    expect(getField('Point')).toHaveProp('autoFocus', false);
    expect(getField('Notes')).toHaveProp('autoFocus', true);
  });

  test.each([
    ['it is used', () => tapButton('Update point')],
    ['the task is reopened', () => toggleTask(CALL_TASK)],
    ['the list is left', () => tapTab('Map')],
    ['the question is left', () => tapButton('Back')],
  ])('disappears when %s', async (_, performAction) => {
    await toggleTask(CALL_TASK);

    await performAction();

    expect(queryButton('Update point')).not.toBeOnTheScreen();
  });

  test.each([
    ['completing a task without a point', MEASURE_TASK],
    ['reopening a task', RECEIPT_TASK],
  ])('does not follow %s', async (_, taskText) => {
    await toggleTask(taskText);

    expect(queryButton('Update point')).not.toBeOnTheScreen();
  });
});
