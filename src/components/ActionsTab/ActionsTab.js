import {useCallback, useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import FloatingButton from 'common/Button/FloatingButton';
import {getRowEdges} from 'common/Card/CardRow';
import List from 'common/List/List';
import SegmentedControl from 'common/SegmentedControl/SegmentedControl';
import StateView from 'common/StateView/StateView';
import TaskRow from 'common/TaskRow/TaskRow';
import useTaskList from 'common/TaskRow/useTaskList';
import {isTaskOpen, TaskFilter} from 'domain/tasks';
import useScreenNavigation from 'hooks/useScreenNavigation';
import strings from 'localization/en';
import {ROUTE_TASK_EDITOR} from 'navigation/routes';
import {selectTasks} from 'store/question/questionSelectors';
import useStyles from './styles';

const listFilterOptions = tasks => {
  const openCount = tasks.filter(isTaskOpen).length;
  const counts = {
    [TaskFilter.OPEN]: openCount,
    [TaskFilter.DONE]: tasks.length - openCount,
    [TaskFilter.ALL]: tasks.length,
  };
  return Object.entries(counts).map(([value, count]) => ({
    value,
    title: strings.common.labelWithCount(strings.tasks.filters[value], count),
  }));
};

const ActionsTab = ({route}) => {
  const styles = useStyles();
  const {openScreen} = useScreenNavigation();
  const tasks = useSelector(selectTasks);
  const [filter, setFilter] = useState(TaskFilter.OPEN);
  const {listedTasks, toggleTask, openTask} = useTaskList(tasks, filter);

  const taskCount = listedTasks.length;
  const renderItem = useCallback(
    ({item, index}) => (
      <TaskRow
        {...getRowEdges(index, taskCount)}
        task={item}
        isPointShown
        onToggle={toggleTask}
        onOpen={openTask}
      />
    ),
    [taskCount, toggleTask, openTask],
  );

  const addTask = () => {
    // The new task would be hidden under Done.
    if (filter === TaskFilter.DONE) {
      setFilter(TaskFilter.OPEN);
    }
    openScreen(ROUTE_TASK_EDITOR, {questionId: route.params.questionId});
  };

  return (
    <View style={styles.tab}>
      <List
        data={listedTasks}
        hasFloatingButton
        renderItem={renderItem}
        ListHeaderComponent={
          <SegmentedControl
            label={strings.tasks.filter}
            options={listFilterOptions(tasks)}
            value={filter}
            style={styles.filter}
            onChange={setFilter}
          />
        }
        ListEmptyComponent={
          <StateView
            icon="checkbox-marked-circle-outline"
            title={strings.tasks.emptyTitles[filter]}
            message={strings.tasks.emptyMessages[filter]}
          />
        }
      />
      <FloatingButton title={strings.tasks.add} onPress={addTask} />
    </View>
  );
};

export default ActionsTab;
