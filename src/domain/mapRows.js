import {compareReasons} from './reasons';
import {compareByCreation} from './records';

/** Rows below this level keep its indentation and show their level number. */
export const MAX_INDENT_LEVEL = 5;

/**
 * Returns a Map from each point's id to its node. `reasons` refer to the child
 * nodes directly, so a traversal needs no further lookup by id.
 */
const buildNodes = (points, links) => {
  const nodesById = new Map();
  points.forEach(point =>
    nodesById.set(point.id, {
      point,
      reasons: [],
      parentCount: 0,
      isExpanded: false,
    }),
  );
  links.forEach(link => {
    const node = nodesById.get(link.childPointId);
    node.parentCount += 1;
    nodesById
      .get(link.parentPointId)
      .reasons.push({link, point: node.point, node});
  });
  return nodesById;
};

const createRow = (
  {node, link, level, continuingLevels},
  collapsedPointIds,
) => ({
  key: link?.id ?? node.point.id,
  point: node.point,
  link,
  level,
  continuingLevels,
  parentCount: node.parentCount,
  childCount: node.reasons.length,
  isCollapsed: collapsedPointIds.has(node.point.id),
  areChildrenAbove: node.isExpanded,
});

/** Pushes the last child first, so that the stack pops them in display order. */
const pushChildVisits = (pendingVisits, parentVisit) => {
  const level = parentVisit.level + 1;
  const lastRowLevels = parentVisit.continuingLevels;
  const otherRowLevels =
    level <= MAX_INDENT_LEVEL ? [...lastRowLevels, level] : lastRowLevels;
  parentVisit.node.reasons
    .sort(compareReasons)
    .reverse()
    .forEach(({node, link}, index) =>
      pendingVisits.push({
        node,
        link,
        level,
        continuingLevels: index === 0 ? lastRowLevels : otherRowLevels,
      }),
    );
};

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
  const nodesById = buildNodes(points, links);

  // Iterative, because recursion overflows the stack on deep maps.
  const flattenSubtree = topNode => {
    const rows = [];
    const pendingVisits = [
      {node: topNode, link: null, level: 0, continuingLevels: []},
    ];
    while (pendingVisits.length > 0) {
      const visit = pendingVisits.pop();
      const row = createRow(visit, collapsedPointIds);
      rows.push(row);
      if (row.childCount > 0 && !row.isCollapsed && !row.areChildrenAbove) {
        visit.node.isExpanded = true;
        pushChildVisits(pendingVisits, visit);
      }
    }
    return rows;
  };

  const rootNode = nodesById.get(question.rootPointId);
  const unattachedNodes = Array.from(nodesById.values())
    .filter(node => node.parentCount === 0 && node !== rootNode)
    .sort((left, right) => compareByCreation(left.point, right.point));

  return {
    treeRows: flattenSubtree(rootNode),
    unattachedRows: unattachedNodes.flatMap(flattenSubtree),
  };
};
