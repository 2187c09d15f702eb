import TaskRow from 'common/TaskRow/TaskRow';
import strings from 'localization/en';
import {ROUTE_TASK_EDITOR} from 'navigation/routes';
import createCardSection from './createCardSection';

const createTaskSection = (
  {shortenRows, openPointScreen},
  {listedTasks, toggleTask, openTask},
) =>
  createCardSection({
    rows: shortenRows('tasks', listedTasks),
    title: strings.point.tasks,
    action: {
      icon: 'plus',
      title: strings.tasks.add,
      onPress: () => openPointScreen(ROUTE_TASK_EDITOR),
    },
    emptyText: strings.point.noTasks,
    keyExtractor: task => task.id,
    renderRow: (task, edges) => (
      <TaskRow {...edges} task={task} onToggle={toggleTask} onOpen={openTask} />
    ),
  });

export default createTaskSection;
