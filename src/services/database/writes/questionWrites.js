import {applyRename, createQuestionRecords} from 'domain/edits/questionEdits';
import {getRecord, readQuestionRecords} from '../recordReads';
import {deleteRecord, insertRecords} from '../recordWrites';
import {POINT_TABLE, QUESTION_TABLE} from '../tables';
import {applyUpdate} from './questionEdit';
import {createWriteResult} from './writeResult';

export const createQuestion = async (context, {title}) => {
  const {connection} = context;
  const {question, rootPoint} = createQuestionRecords({title}, context);
  await insertRecords(connection, QUESTION_TABLE, [question]);
  await insertRecords(connection, POINT_TABLE, [rootPoint]);
  return createWriteResult(connection, question.id, {
    saved: {questions: [question], points: [rootPoint]},
  });
};

export const renameQuestion = async (context, {title}) => {
  const {connection, question} = context;
  const rootPoint = await getRecord(
    connection,
    POINT_TABLE,
    question.rootPointId,
  );
  const renamed = applyRename({question, rootPoint}, {title}, context);
  if (renamed.question === question) {
    return null;
  }
  const rootChanges = await applyUpdate(
    connection,
    POINT_TABLE,
    rootPoint,
    renamed.rootPoint,
  );
  return {...rootChanges, question: renamed.question};
};

export const deleteQuestion = async ({connection}, {questionId}) => {
  const question = await getRecord(connection, QUESTION_TABLE, questionId);
  const records = await readQuestionRecords(connection, question.id);
  await deleteRecord(connection, QUESTION_TABLE, question);
  return createWriteResult(connection, question.id, {
    deleted: records,
    previous: records,
  });
};
