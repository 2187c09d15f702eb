import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {TaskStatus} from 'domain/records';
import {isTaskOpen, listTasks} from 'domain/tasks';
import useScreenNavigation from 'hooks/useScreenNavigation';
import useWriteRequest from 'hooks/useWriteRequest';
import strings from 'localization/en';
import {ROUTE_POINT_EDITOR, ROUTE_TASK_EDITOR} from 'navigation/routes';
import {indexById} from 'utils/collections';
import {showToast} from 'utils/toast';

const REORDER_DELAY = 500;

/** Returns a function that offers to record a finding while its task is done. */
const useUpdatePointToast = () => {
  const {openScreen} = useScreenNavigation();
  const navigation = useNavigation();
  const hideToastRef = useRef(null);
  useFocusEffect(useCallback(() => () => hideToastRef.current?.(), []));

  return useCallback(
    ({questionId, pointId, status}) => {
      hideToastRef.current?.();
      if (
        status === TaskStatus.OPEN ||
        pointId === null ||
        !navigation.isFocused()
      ) {
        return;
      }
      hideToastRef.current = showToast({
        message: strings.tasks.completed,
        action: {
          label: strings.tasks.updatePoint,
          onPress: () =>
            openScreen(ROUTE_POINT_EDITOR, {
              questionId,
              pointId,
              focusedField: 'notes',
            }),
        },
      });
    },
    [navigation, openScreen],
  );
};

/**
 * Returns the `tasks` that match `filter`, in order, and the TaskRow handlers.
 *
 * A toggled task keeps its position for REORDER_DELAY and ignores another
 * toggle, so a double tap neither reverts it nor reaches the next task.
 */
const useTaskList = (tasks, filter) => {
  const {openScreen} = useScreenNavigation();
  const write = useWriteRequest();
  const updateToast = useUpdatePointToast();
  const [tasksBeforeToggle, setTasksBeforeToggle] = useState([]);
  const lastToggledIdRef = useRef(null);

  useEffect(() => {
    if (tasksBeforeToggle.length === 0) {
      return undefined;
    }
    const timeoutId = setTimeout(() => {
      lastToggledIdRef.current = null;
      setTasksBeforeToggle([]);
    }, REORDER_DELAY);
    return () => clearTimeout(timeoutId);
  }, [tasksBeforeToggle]);

  const listedTasks = useMemo(() => {
    const currentById = indexById(tasks);
    const previousById = indexById(tasksBeforeToggle);
    const orderedTasks = listTasks(
      tasks.map(task => previousById.get(task.id) ?? task),
      filter,
    );
    return orderedTasks.map(task => currentById.get(task.id));
  }, [tasks, tasksBeforeToggle, filter]);

  const toggleTask = useCallback(
    async task => {
      if (lastToggledIdRef.current === task.id) {
        return;
      }
      lastToggledIdRef.current = task.id;
      setTasksBeforeToggle(previousTasks => [task, ...previousTasks]);
      const {id: taskId, questionId, pointId} = task;
      const status = isTaskOpen(task) ? TaskStatus.DONE : TaskStatus.OPEN;
      if (await write('setTaskStatus', {questionId, taskId, status})) {
        updateToast({questionId, pointId, status});
      } else {
        lastToggledIdRef.current = null;
      }
    },
    [write, updateToast],
  );

  const openTask = useCallback(
    task =>
      openScreen(ROUTE_TASK_EDITOR, {
        questionId: task.questionId,
        taskId: task.id,
      }),
    [openScreen],
  );

  return {listedTasks, toggleTask, openTask};
};

export default useTaskList;
