import {useCallback, useDeferredValue, useMemo, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {buildMapRows} from 'domain/mapRows';
import {toggleSetValue} from 'utils/collections';

export const UNATTACHED_HEADER_KEY = 'unattachedHeader';

const MIN_ROW_HEIGHT = 68;
const MIN_BOTTOM_BARS_HEIGHT = 112;

// The root's row is drawn by RootCard, above the list's items.
const buildListItems = (pointGraph, collapsedPointIds) => {
  const {treeRows, unattachedRows} = buildMapRows(
    pointGraph,
    collapsedPointIds,
  );
  const reasonRows = treeRows.slice(1);
  if (unattachedRows.length === 0) {
    return reasonRows;
  }
  const pointCount = unattachedRows.filter(row => row.level === 0).length;
  return reasonRows.concat(
    {key: UNATTACHED_HEADER_KEY, pointCount},
    unattachedRows,
  );
};

/**
 * Collapsing a large branch would mount a whole list window of other rows at
 * once. The first render after a toggle therefore ends at the bottom of the
 * screen, and the list adds the remaining rows in its usual batches.
 */
const truncateAfterToggle = (items, {rowKey, visibleRowCount}) =>
  items.slice(
    0,
    items.findIndex(item => item.key === rowKey) + 1 + visibleRowCount,
  );

/** Returns the Map's list items, and the handler that collapses a row. */
const useCollapsibleItems = pointGraph => {
  const [collapsedPointIds, setCollapsedPointIds] = useState(() => new Set());
  const [lastToggle, setLastToggle] = useState(null);
  const isFirstRenderAfterToggle = useDeferredValue(lastToggle) !== lastToggle;
  const {height: windowHeight} = useWindowDimensions();
  const items = useMemo(
    () => buildListItems(pointGraph, collapsedPointIds),
    [pointGraph, collapsedPointIds],
  );

  // `tapY` is absent when a screen reader activates the button.
  const toggleCollapsed = useCallback(
    ({key, point}, tapY = 0) => {
      const heightBelowTap = Math.max(
        0,
        windowHeight - MIN_BOTTOM_BARS_HEIGHT - tapY,
      );
      setCollapsedPointIds(pointIds => toggleSetValue(pointIds, point.id));
      setLastToggle({
        rowKey: key,
        visibleRowCount: Math.ceil(heightBelowTap / MIN_ROW_HEIGHT),
      });
    },
    [windowHeight],
  );

  return {
    items: isFirstRenderAfterToggle
      ? truncateAfterToggle(items, lastToggle)
      : items,
    toggleCollapsed,
  };
};

export default useCollapsibleItems;
