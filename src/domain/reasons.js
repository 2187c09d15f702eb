import {indexById} from 'utils/collections';
import {compareByCreation, LinkKind} from './records';

const KIND_ORDER = {[LinkKind.SUPPORT]: 0, [LinkKind.OBJECTION]: 1};

/**
 * Orders `{link, point}` pairs: supports first, then importance descending,
 * then link creation time.
 */
export const compareReasons = (left, right) =>
  KIND_ORDER[left.link.kind] - KIND_ORDER[right.link.kind] ||
  right.point.importance - left.point.importance ||
  compareByCreation(left.link, right.link);

/** Returns the direct children of `pointId` as sorted `{link, point}` pairs. */
export const listReasons = ({points, links}, pointId) => {
  const pointsById = indexById(points);
  return links
    .filter(link => link.parentPointId === pointId)
    .map(link => ({link, point: pointsById.get(link.childPointId)}))
    .sort(compareReasons);
};

/** Returns the parents of `pointId` as `{link, point}`, oldest link first. */
export const listParents = ({points, links}, pointId) => {
  const pointsById = indexById(points);
  return links
    .filter(link => link.childPointId === pointId)
    .sort(compareByCreation)
    .map(link => ({link, point: pointsById.get(link.parentPointId)}));
};
