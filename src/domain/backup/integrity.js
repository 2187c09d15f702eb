import {groupByField, indexById} from 'utils/collections';
import {ErrorCode} from '../errorCodes';
import {COLLECTION_NAMES, getRecordKey} from '../recordSets';
import {createRecordError} from './errors';

/** Returns a predicate that is false for a record whose key it saw before. */
const createUniquenessCheck = getKey => {
  const seenKeys = new Set();
  return record => {
    const key = getKey(record);
    const isUnique = !seenKeys.has(key);
    seenKeys.add(key);
    return isUnique;
  };
};

/**
 * Returns the ids of the points on or below a cycle: those that still have a
 * parent link after Kahn's algorithm has removed every removable link.
 */
const findCyclicPointIds = (points, links) => {
  const linksByParentId = groupByField(links, 'parentPointId');
  const parentCounts = new Map();
  links.forEach(({childPointId}) =>
    parentCounts.set(childPointId, (parentCounts.get(childPointId) ?? 0) + 1),
  );
  const pendingIds = points
    .map(({id}) => id)
    .filter(id => !parentCounts.has(id));
  while (pendingIds.length > 0) {
    linksByParentId.get(pendingIds.pop())?.forEach(({childPointId}) => {
      parentCounts.set(childPointId, parentCounts.get(childPointId) - 1);
      if (parentCounts.get(childPointId) === 0) {
        parentCounts.delete(childPointId);
        pendingIds.push(childPointId);
      }
    });
  }
  return new Set(parentCounts.keys());
};

/**
 * Throws an AppError unless the ids, references and links of `records` are
 * consistent. It applies the rules of linkRules.js to all links at once, in
 * linear time, where validating each link separately would be quadratic.
 */
export const assertIntegrity = records => {
  const questionsById = indexById(records.questions);
  const pointsById = indexById(records.points);

  const isPointInQuestion = (pointId, questionId) =>
    pointsById.get(pointId)?.questionId === questionId;

  const assertEach = (collectionName, field, code, isValid) => {
    const record = records[collectionName].find(
      candidate => !isValid(candidate),
    );
    if (record) {
      throw createRecordError(code, {records, collectionName, record, field});
    }
  };

  COLLECTION_NAMES.forEach(name =>
    assertEach(
      name,
      null,
      ErrorCode.DUPLICATE_ID,
      createUniquenessCheck(getRecordKey),
    ),
  );

  ['points', 'links', 'tasks', 'decisions'].forEach(name =>
    assertEach(name, 'questionId', ErrorCode.DANGLING_REFERENCE, record =>
      questionsById.has(record.questionId),
    ),
  );
  assertEach('questions', 'rootPointId', ErrorCode.MISSING_ROOT, question =>
    isPointInQuestion(question.rootPointId, question.id),
  );
  assertEach(
    'tasks',
    'pointId',
    ErrorCode.DANGLING_REFERENCE,
    ({pointId, questionId}) =>
      pointId === null || isPointInQuestion(pointId, questionId),
  );
  ['childPointId', 'parentPointId'].forEach(field => {
    assertEach('links', field, ErrorCode.DANGLING_REFERENCE, link =>
      pointsById.has(link[field]),
    );
    assertEach('links', field, ErrorCode.CROSS_QUESTION_LINK, link =>
      isPointInQuestion(link[field], link.questionId),
    );
  });

  const cyclicPointIds = findCyclicPointIds(records.points, records.links);
  assertEach(
    'links',
    null,
    ErrorCode.CYCLE,
    link => !cyclicPointIds.has(link.parentPointId),
  );
  assertEach(
    'links',
    null,
    ErrorCode.ROOT_AS_CHILD,
    link =>
      link.childPointId !== questionsById.get(link.questionId).rootPointId,
  );
  assertEach(
    'links',
    null,
    ErrorCode.DUPLICATE_LINK,
    // An id contains no NUL, so distinct pairs have distinct keys.
    createUniquenessCheck(
      link => `${link.childPointId}\0${link.parentPointId}`,
    ),
  );
};
