import {useCallback, useMemo, useState} from 'react';
import useReasonMenu from 'common/Menu/useReasonMenu';
import useTaskList from 'common/TaskRow/useTaskList';
import {listParents, listReasons} from 'domain/reasons';
import {LinkKind} from 'domain/records';
import {TaskFilter} from 'domain/tasks';
import useScreenNavigation from 'hooks/useScreenNavigation';
import {ROUTE_POINT_DETAIL} from 'navigation/routes';
import {toggleSetValue} from 'utils/collections';
import createBalanceSection from './sections/balanceSection';
import createDecisionSection from './sections/decisionSection';
import createParentSection from './sections/parentSection';
import createReasonSection from './sections/reasonSection';
import createTaskSection from './sections/taskSection';

// Longer sections start shortened, so that the ones below stay within reach.
const SHORTENED_ROW_COUNT = 10;

/** Returns the SectionList sections, each with `header` and `footer` elements. */
const useDetailSections = ({argumentMap, pointGraph, point}) => {
  const {question, tasks, decision} = argumentMap;
  const {openScreen} = useScreenNavigation();
  const openReasonMenu = useReasonMenu();
  const [expandedKeys, setExpandedKeys] = useState(() => new Set());

  const reasons = useMemo(
    () => listReasons(pointGraph, point.id),
    [pointGraph, point.id],
  );
  const parents = useMemo(
    () => listParents(pointGraph, point.id),
    [pointGraph, point.id],
  );
  const pointTasks = useMemo(
    () => tasks.filter(task => task.pointId === point.id),
    [tasks, point.id],
  );
  const taskList = useTaskList(pointTasks, TaskFilter.ALL);

  const openPoint = useCallback(
    pointId =>
      openScreen(ROUTE_POINT_DETAIL, {questionId: question.id, pointId}),
    [openScreen, question.id],
  );

  /** Returns `{key, data, expansion}`; `expansion` is null for a short list. */
  const shortenRows = (key, rows) => {
    const isExpanded = expandedKeys.has(key);
    const onToggle = () => setExpandedKeys(keys => toggleSetValue(keys, key));
    return {
      key,
      data: isExpanded ? rows : rows.slice(0, SHORTENED_ROW_COUNT),
      expansion:
        rows.length > SHORTENED_ROW_COUNT
          ? {rowCount: rows.length, isExpanded, onToggle}
          : null,
    };
  };

  const context = {
    shortenRows,
    openPoint,
    openPointScreen: (routeName, params) =>
      openScreen(routeName, {
        questionId: question.id,
        pointId: point.id,
        ...params,
      }),
  };
  const isRoot = point.id === question.rootPointId;
  const listedKinds = reasons.length > 0 ? Object.values(LinkKind) : [];

  return [
    !isRoot && createParentSection(context, parents),
    createBalanceSection(context, {reasons, isRoot}),
    ...listedKinds.map(kind =>
      createReasonSection(context, {kind, reasons, openReasonMenu}),
    ),
    createTaskSection(context, taskList),
    isRoot &&
      createDecisionSection({questionId: question.id, decision, openScreen}),
  ].filter(Boolean);
};

export default useDetailSections;
