import {DEFAULT_IMPORTANCE} from '../records';
import {
  isWithinLength,
  MAX_LENGTHS,
  parseFields,
  questionFieldsSchema,
} from '../schemas';
import {createPointRecord} from './pointEdits';
import {mergeFields} from './recordEdits';

/** Returns `{question, rootPoint}` for a new question. */
export const createQuestionRecords = (fields, editContext) => {
  const {title} = parseFields(questionFieldsSchema, fields);
  const id = editContext.createId();
  const rootPoint = createPointRecord(
    id,
    {text: title, importance: DEFAULT_IMPORTANCE, sourceCaption: '', notes: ''},
    editContext,
  );
  const question = {
    id,
    title,
    rootPointId: rootPoint.id,
    createdAt: editContext.currentTime,
    updatedAt: editContext.currentTime,
  };
  return {question, rootPoint};
};

/** Returns `{question, rootPoint}`. A root text equal to the title follows it. */
export const applyRename = ({question, rootPoint}, fields, {currentTime}) => {
  const {title} = parseFields(questionFieldsSchema, fields);
  const text = rootPoint.text === question.title ? title : rootPoint.text;
  return {
    question: mergeFields(question, {title}),
    rootPoint: mergeFields(rootPoint, {text}, {updatedAt: currentTime}),
  };
};

/**
 * Returns `question` after `previousPoint` became `point`. A title equal to
 * the root's text follows it, if the new text fits in a title.
 */
export const syncTitleWithPoint = (question, previousPoint, point) =>
  point.id === question.rootPointId &&
  previousPoint.text === question.title &&
  isWithinLength(point.text, MAX_LENGTHS.title)
    ? mergeFields(question, {title: point.text})
    : question;
