import {groupByField} from 'utils/collections';
import {createChildValidator, createParentValidator} from './linkRules';
import {compareByCreation} from './records';

const getRank = ({errorCode, isRoot, isUnattached}, isUnattachedFirst) => {
  if (errorCode) {
    return 3;
  }
  if (isRoot) {
    return 0;
  }
  return isUnattached === isUnattachedFirst ? 1 : 2;
};

/**
 * Returns `{point, isRoot, isUnattached, errorCode, linkedKind}` per point
 * except `excludedPointId`. `linkedKind` is the candidate's current kind
 * under the excluded point, or null. Valid candidates come first, then oldest first.
 */
const listCandidates = (
  {question, points, links},
  {
    excludedPointId,
    findError = () => null,
    linkedKinds = new Map(),
    isUnattachedFirst = false,
  },
) => {
  const linksByChildId = groupByField(links, 'childPointId');
  return points
    .filter(point => point.id !== excludedPointId)
    .map(point => {
      const isRoot = point.id === question.rootPointId;
      return {
        point,
        isRoot,
        isUnattached: !isRoot && !linksByChildId.has(point.id),
        errorCode: findError(point.id),
        linkedKind: linkedKinds.get(point.id) ?? null,
      };
    })
    .sort(
      (left, right) =>
        getRank(left, isUnattachedFirst) - getRank(right, isUnattachedFirst) ||
        compareByCreation(left.point, right.point),
    );
};

/** The points that could become a reason of `kind` under `parentPointId`. */
export const listChildCandidates = (argumentMap, {parentPointId, kind}) =>
  listCandidates(argumentMap, {
    excludedPointId: parentPointId,
    findError: createChildValidator(argumentMap, {parentPointId, kind}),
    linkedKinds: new Map(
      argumentMap.links
        .filter(link => link.parentPointId === parentPointId)
        .map(link => [link.childPointId, link.kind]),
    ),
    isUnattachedFirst: true,
  });

/** The points that `childPointId` could be moved or attached to. */
export const listParentCandidates = (argumentMap, childPointId) =>
  listCandidates(argumentMap, {
    excludedPointId: childPointId,
    findError: createParentValidator(argumentMap, childPointId),
  });

/** The points that a task could be linked to: all of them. */
export const listTaskCandidates = argumentMap =>
  listCandidates(argumentMap, {});
