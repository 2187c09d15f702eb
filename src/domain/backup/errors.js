import {AppError} from '../errorCodes';
import {getQuestionId} from '../recordSets';
import {questionFieldsSchema} from '../schemas';

const RECORD_TYPES = {
  questions: 'question',
  points: 'point',
  links: 'link',
  tasks: 'task',
  decisions: 'decision',
};

// `questions` and `record` may be unvalidated, so either can contain anything.
const findQuestionTitle = (questions, collectionName, record) => {
  const questionId = getQuestionId(collectionName, record ?? {});
  const question =
    collectionName === 'questions'
      ? record
      : questions.find(candidate => candidate?.id === questionId);
  return questionFieldsSchema.safeParse(question).data?.title ?? null;
};

/** All errors of `parseBackup` have these details; unknown ones are null. */
export const createBackupError = (code, message, details) =>
  new AppError(code, message, {
    recordType: null,
    field: null,
    questionTitle: null,
    ...details,
  });

/** Returns the error for `record`, an element of `records[collectionName]`. */
export const createRecordError = (
  code,
  {records, collectionName, record, field = null},
) => {
  const index = records[collectionName].indexOf(record);
  return createBackupError(
    code,
    `${code} at ${collectionName}[${index}]${field ? `.${field}` : ''}`,
    {
      recordType: RECORD_TYPES[collectionName],
      field,
      questionTitle: findQuestionTitle(
        records.questions,
        collectionName,
        record,
      ),
    },
  );
};
