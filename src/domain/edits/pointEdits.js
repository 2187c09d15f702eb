import {AppError, ErrorCode} from '../errorCodes';
import {parseFields, pointFieldsSchema} from '../schemas';
import {mergeFields} from './recordEdits';

export const createPointRecord = (
  questionId,
  fields,
  {createId, currentTime},
) => ({
  id: createId(),
  questionId,
  ...parseFields(pointFieldsSchema, fields),
  createdAt: currentTime,
  updatedAt: currentTime,
});

export const applyPointFields = (point, fields, {currentTime}) =>
  mergeFields(point, parseFields(pointFieldsSchema, fields), {
    updatedAt: currentTime,
  });

export const assertPointDeletable = (question, point) => {
  if (point.id === question.rootPointId) {
    throw new AppError(
      ErrorCode.ROOT_NOT_DELETABLE,
      `Point "${point.id}" is the root of question "${question.id}"`,
    );
  }
};
