import {listTasks, TaskFilter} from 'domain/tasks';
import {buildArgumentMap} from '../support/builders';
import {createTimestamp} from '../support/sequences';

const {tasks} = buildArgumentMap({
  tasks: [
    {id: 'doneFirst', status: 'done', completedAt: createTimestamp(10)},
    {id: 'newer', createdAt: createTimestamp(5)},
    {id: 'doneLast', status: 'done', completedAt: createTimestamp(20)},
    {id: 'older', createdAt: createTimestamp(4)},
  ],
});

// Frozen, as in Redux, so that sorting the input in place would throw.
const listTaskIds = filter =>
  listTasks(Object.freeze(tasks), filter).map(({id}) => id);

test('lists open tasks oldest first', () => {
  expect(listTaskIds(TaskFilter.OPEN)).toEqual(['older', 'newer']);
});

test('lists done tasks by most recent completion', () => {
  expect(listTaskIds(TaskFilter.DONE)).toEqual(['doneLast', 'doneFirst']);
});

test('lists open tasks before done tasks under All', () => {
  expect(listTaskIds(TaskFilter.ALL)).toEqual([
    'older',
    'newer',
    'doneLast',
    'doneFirst',
  ]);
});
