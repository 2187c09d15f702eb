import {compareStrings} from 'utils/collections';
import {compareByCreation, TaskStatus} from './records';

export const TaskFilter = {OPEN: 'open', DONE: 'done', ALL: 'all'};

export const isTaskOpen = task => task.status === TaskStatus.OPEN;

const compareByLatestCompletion = (left, right) =>
  compareStrings(right.completedAt, left.completedAt) ||
  compareByCreation(left, right);

/** Open tasks come oldest first, then done tasks by most recent completion. */
export const listTasks = (tasks, filter) => {
  const openTasks = filter === TaskFilter.DONE ? [] : tasks.filter(isTaskOpen);
  const doneTasks =
    filter === TaskFilter.OPEN ? [] : tasks.filter(task => !isTaskOpen(task));
  return [
    ...openTasks.sort(compareByCreation),
    ...doneTasks.sort(compareByLatestCompletion),
  ];
};
