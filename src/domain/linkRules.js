import {groupByField} from 'utils/collections';
import {ErrorCode} from './errorCodes';

/** Depth-first search. The result includes `startPointId`. */
const collectReachableIds = (links, startPointId, sourceField, targetField) => {
  const linksBySourceId = groupByField(links, sourceField);
  const reachableIds = new Set([startPointId]);
  const pendingIds = [startPointId];
  while (pendingIds.length > 0) {
    linksBySourceId.get(pendingIds.pop())?.forEach(link => {
      if (!reachableIds.has(link[targetField])) {
        reachableIds.add(link[targetField]);
        pendingIds.push(link[targetField]);
      }
    });
  }
  return reachableIds;
};

/** Returns a function that applies the link rules in order of precedence. */
const createRuleCheck = ({question, points}) => {
  const questionPointIds = new Set(
    points
      .filter(point => point.questionId === question.id)
      .map(point => point.id),
  );
  return ({childPointId, parentPointId, isCycle, isDuplicate}) => {
    if (isCycle) {
      return ErrorCode.CYCLE;
    }
    if (
      !questionPointIds.has(childPointId) ||
      !questionPointIds.has(parentPointId)
    ) {
      return ErrorCode.CROSS_QUESTION_LINK;
    }
    if (childPointId === question.rootPointId) {
      return ErrorCode.ROOT_AS_CHILD;
    }
    return isDuplicate ? ErrorCode.DUPLICATE_LINK : null;
  };
};

/**
 * Returns `childPointId => errorCode | null` for links of `kind` under
 * `parentPointId`. The ancestor set is computed once for all candidates.
 * A link of the opposite kind is not a duplicate: saving changes its kind.
 */
export const createChildValidator = (argumentMap, {parentPointId, kind}) => {
  const {links} = argumentMap;
  const checkRules = createRuleCheck(argumentMap);
  const ancestorIds = collectReachableIds(
    links,
    parentPointId,
    'childPointId',
    'parentPointId',
  );
  const linkedChildIds = new Set(
    links
      .filter(
        link => link.parentPointId === parentPointId && link.kind === kind,
      )
      .map(link => link.childPointId),
  );
  return childPointId =>
    checkRules({
      childPointId,
      parentPointId,
      isCycle: ancestorIds.has(childPointId),
      isDuplicate: linkedChildIds.has(childPointId),
    });
};

/**
 * Returns `parentPointId => errorCode | null` for moving or attaching
 * `childPointId`. A current parent is a duplicate whatever its link's kind.
 */
export const createParentValidator = (argumentMap, childPointId) => {
  const {links} = argumentMap;
  const checkRules = createRuleCheck(argumentMap);
  const descendantIds = collectReachableIds(
    links,
    childPointId,
    'parentPointId',
    'childPointId',
  );
  const linkedParentIds = new Set(
    links
      .filter(link => link.childPointId === childPointId)
      .map(link => link.parentPointId),
  );
  return parentPointId =>
    checkRules({
      childPointId,
      parentPointId,
      isCycle: descendantIds.has(parentPointId),
      isDuplicate: linkedParentIds.has(parentPointId),
    });
};

export const findLinkError = (
  argumentMap,
  {childPointId, parentPointId, kind},
) => createChildValidator(argumentMap, {parentPointId, kind})(childPointId);

export const findMoveError = (argumentMap, {childPointId, parentPointId}) =>
  createParentValidator(argumentMap, childPointId)(parentPointId);
