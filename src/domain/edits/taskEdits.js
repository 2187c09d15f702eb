import {TaskStatus} from '../records';
import {parseFields, taskFieldsSchema, taskStatusSchema} from '../schemas';
import {mergeFields} from './recordEdits';

export const createTaskRecord = (
  questionId,
  fields,
  {createId, currentTime},
) => ({
  id: createId(),
  questionId,
  ...parseFields(taskFieldsSchema, fields),
  isPointRemoved: false,
  status: TaskStatus.OPEN,
  createdAt: currentTime,
  completedAt: null,
});

/** Linking a point clears `isPointRemoved`; other edits keep it. */
export const applyTaskFields = (task, fields) => {
  const {text, pointId} = parseFields(taskFieldsSchema, fields);
  const isPointRemoved = task.isPointRemoved && pointId === null;
  return mergeFields(task, {text, pointId, isPointRemoved});
};

export const applyTaskStatus = (task, status, {currentTime}) =>
  mergeFields(
    task,
    {status: parseFields(taskStatusSchema, status)},
    {completedAt: status === TaskStatus.DONE ? currentTime : null},
  );

/** Returns `task` as it is after the deletion of its point. */
export const applyPointRemoval = task => ({
  ...task,
  pointId: null,
  isPointRemoved: true,
});
