import {
  applyTaskFields,
  applyTaskStatus,
  createTaskRecord,
} from 'domain/edits/taskEdits';
import {getQuestionRecord} from '../recordReads';
import {POINT_TABLE, TASK_TABLE} from '../tables';
import {applyDelete, applyInsert, applyUpdate} from './questionEdit';

const assertLinkedPointExists = async (context, {pointId}) => {
  if (pointId !== null) {
    await getQuestionRecord(context, POINT_TABLE, pointId);
  }
};

export const createTask = async (context, {fields}) => {
  const task = createTaskRecord(context.question.id, fields, context);
  await assertLinkedPointExists(context, task);
  return applyInsert(context.connection, TASK_TABLE, task);
};

export const saveTask = async (context, {taskId, fields}) => {
  const storedTask = await getQuestionRecord(context, TASK_TABLE, taskId);
  const task = applyTaskFields(storedTask, fields);
  await assertLinkedPointExists(context, task);
  return applyUpdate(context.connection, TASK_TABLE, storedTask, task);
};

export const setTaskStatus = async (context, {taskId, status}) => {
  const storedTask = await getQuestionRecord(context, TASK_TABLE, taskId);
  const task = applyTaskStatus(storedTask, status, context);
  return applyUpdate(context.connection, TASK_TABLE, storedTask, task);
};

export const deleteTask = async (context, {taskId}) => {
  const task = await getQuestionRecord(context, TASK_TABLE, taskId);
  return applyDelete(context.connection, TASK_TABLE, task);
};
