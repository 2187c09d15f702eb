import {applyLinkFields} from 'domain/edits/linkEdits';
import {
  applyPointFields,
  assertPointDeletable,
  createPointRecord,
} from 'domain/edits/pointEdits';
import {syncTitleWithPoint} from 'domain/edits/questionEdits';
import {applyPointRemoval} from 'domain/edits/taskEdits';
import {getQuestionRecord, getRecord, selectRecords} from '../recordReads';
import {deleteRecord, insertRecords, updateRecords} from '../recordWrites';
import {LINK_TABLE, POINT_TABLE, TASK_TABLE} from '../tables';
import {applyUpdate} from './questionEdit';

export const createPoint = async (context, {parentPointId, kind, fields}) => {
  const {connection, question} = context;
  const parentPoint = await getRecord(connection, POINT_TABLE, parentPointId);
  const point = createPointRecord(question.id, fields, context);
  // A new point has no links, so no stored link affects the link rules.
  const link = applyLinkFields(
    {question, points: [point, parentPoint], links: []},
    {childPointId: point.id, parentPointId, kind},
    context,
  );
  await insertRecords(connection, POINT_TABLE, [point]);
  await insertRecords(connection, LINK_TABLE, [link]);
  return {saved: {points: [point], links: [link]}};
};

export const savePoint = async (context, {pointId, fields}) => {
  const {connection, question} = context;
  const storedPoint = await getQuestionRecord(context, POINT_TABLE, pointId);
  const point = applyPointFields(storedPoint, fields, context);
  const changes = await applyUpdate(
    connection,
    POINT_TABLE,
    storedPoint,
    point,
  );
  return (
    changes && {
      ...changes,
      question: syncTitleWithPoint(question, storedPoint, point),
    }
  );
};

export const deletePoint = async (context, {pointId}) => {
  const {connection, question} = context;
  const point = await getQuestionRecord(context, POINT_TABLE, pointId);
  assertPointDeletable(question, point);
  const links = await selectRecords(
    connection,
    LINK_TABLE,
    'childPointId = ? OR parentPointId = ?',
    [pointId, pointId],
  );
  const tasks = await selectRecords(connection, TASK_TABLE, 'pointId = ?', [
    pointId,
  ]);
  const unlinkedTasks = tasks.map(applyPointRemoval);
  await updateRecords(connection, TASK_TABLE, unlinkedTasks);
  await deleteRecord(connection, POINT_TABLE, point);
  return {
    saved: {tasks: unlinkedTasks},
    deleted: {points: [point], links},
    previous: {points: [point], links, tasks},
  };
};
