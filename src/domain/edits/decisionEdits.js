import {createContributorSnapshot} from '../decision';
import {
  decisionFieldsSchema,
  parseFields,
  reviewFieldsSchema,
} from '../schemas';
import {mergeFields} from './recordEdits';

/** `argumentMap` needs only the question, the root's links and their points. */
export const createDecisionRecord = (argumentMap, fields, {currentTime}) => ({
  questionId: argumentMap.question.id,
  ...parseFields(decisionFieldsSchema, fields),
  decidedAt: currentTime,
  contributorSnapshot: createContributorSnapshot(argumentMap),
  reviewNotes: '',
  reviewedAt: null,
});

export const applyDecisionFields = (decision, fields) =>
  mergeFields(decision, parseFields(decisionFieldsSchema, fields));

/** `reviewedAt` is the time of the first notes. Empty notes clear it. */
export const applyReviewFields = (decision, fields, {currentTime}) => {
  const {reviewNotes} = parseFields(reviewFieldsSchema, fields);
  const reviewedAt =
    reviewNotes === '' ? null : (decision.reviewedAt ?? currentTime);
  return mergeFields(decision, {reviewNotes, reviewedAt});
};
