import {groupByField, indexById} from 'utils/collections';
import {resolveReasons} from './reasons';
import {compareByCreation} from './records';

/** Rows below this level keep its indentation and show their level number. */
export const MAX_INDENT_LEVEL = 5;

/**
 * Flattens `argumentMap` into `{treeRows, unattachedRows}` in display order.
 *
 * A shared point has a row under each parent, but its children are listed
 * only under its first visible row; later rows have `areChildrenAbove`. This
 * bounds the row count by the link count plus the parentless point count.
 *
 * `continuingLevels` lists the indent levels whose connector passes the row
 * on its way to a later sibling of the row or of one of its ancestors.
 */
export const buildMapRows = ({question, points, links}, collapsedPointIds) => {
  const pointsById = indexById(points);
  const linksByParentId = groupByField(links, 'parentPointId');
  const linksByChildId = groupByField(links, 'childPointId');
  const expandedPointIds = new Set();

  const createRow = ({point, link}, level, continuingLevels) => ({
    key: link?.id ?? point.id,
    point,
    link,
    level,
    continuingLevels,
    parentCount: linksByChildId.get(point.id)?.length ?? 0,
    childCount: linksByParentId.get(point.id)?.length ?? 0,
    isCollapsed: collapsedPointIds.has(point.id),
    areChildrenAbove: false,
  });

  const createChildRows = parentRow => {
    const level = parentRow.level + 1;
    const lastRowLevels = parentRow.continuingLevels;
    const otherRowLevels =
      level <= MAX_INDENT_LEVEL ? [...lastRowLevels, level] : lastRowLevels;
    const reasons = resolveReasons(
      linksByParentId.get(parentRow.point.id),
      pointsById,
    );
    return reasons.map((reason, index) =>
      createRow(
        reason,
        level,
        index === reasons.length - 1 ? lastRowLevels : otherRowLevels,
      ),
    );
  };

  // Iterative, because recursion overflows the stack on deep maps.
  const flattenSubtrees = topPoints => {
    const rows = [];
    const pendingRows = topPoints
      .map(point => createRow({point, link: null}, 0, []))
      .reverse();
    while (pendingRows.length > 0) {
      const row = pendingRows.pop();
      rows.push(row);
      if (expandedPointIds.has(row.point.id)) {
        row.areChildrenAbove = true;
      } else if (row.childCount > 0 && !row.isCollapsed) {
        expandedPointIds.add(row.point.id);
        createChildRows(row)
          .reverse()
          .forEach(childRow => pendingRows.push(childRow));
      }
    }
    return rows;
  };

  const unattachedPoints = points
    .filter(
      point =>
        point.id !== question.rootPointId && !linksByChildId.has(point.id),
    )
    .sort(compareByCreation);

  return {
    treeRows: flattenSubtrees([pointsById.get(question.rootPointId)]),
    unattachedRows: flattenSubtrees(unattachedPoints),
  };
};
