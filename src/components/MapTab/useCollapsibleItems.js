import {useCallback, useDeferredValue, useMemo, useRef, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {buildMapRows} from 'domain/mapRows';
import {toggleSetValue} from 'utils/collections';

export const UNATTACHED_HEADER_KEY = 'unattachedHeader';

const MIN_ROW_HEIGHT = 68;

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
 * once. The first render after a toggle therefore ends one screen below the
 * toggled row, and the list adds the remaining rows in its usual batches.
 */
const truncateAfterToggle = (items, {rowKey, screenRowCount}) =>
  items.slice(
    0,
    items.findIndex(item => item.key === rowKey) + 1 + screenRowCount,
  );

/** Returns the Map's list items, and the handlers for its rows and its layout. */
const useCollapsibleItems = pointGraph => {
  const [collapsedPointIds, setCollapsedPointIds] = useState(() => new Set());
  const [lastToggle, setLastToggle] = useState(null);
  const isFirstRenderAfterToggle = useDeferredValue(lastToggle) !== lastToggle;
  const listHeightRef = useRef(useWindowDimensions().height);
  const items = useMemo(
    () => buildListItems(pointGraph, collapsedPointIds),
    [pointGraph, collapsedPointIds],
  );

  const toggleCollapsed = useCallback(({key, point}) => {
    setCollapsedPointIds(pointIds => toggleSetValue(pointIds, point.id));
    setLastToggle({
      rowKey: key,
      screenRowCount: Math.ceil(listHeightRef.current / MIN_ROW_HEIGHT),
    });
  }, []);

  return {
    items: isFirstRenderAfterToggle
      ? truncateAfterToggle(items, lastToggle)
      : items,
    toggleCollapsed,
    onListLayout: event => {
      listHeightRef.current = event.nativeEvent.layout.height;
    },
  };
};

export default useCollapsibleItems;
