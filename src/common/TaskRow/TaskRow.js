import {memo} from 'react';
import {useSelector} from 'react-redux';
import AppText from 'common/AppText/AppText';
import CheckboxIcon from 'common/Checkbox/CheckboxIcon';
import IconText from 'common/IconText/IconText';
import ListRow from 'common/ListRow/ListRow';
import Touchable from 'common/Touchable/Touchable';
import {isTaskOpen} from 'domain/tasks';
import strings from 'localization/en';
import {selectPoint} from 'store/question/questionSelectors';
import useStyles from './styles';

const TaskRow = ({
  task,
  isPointShown = false,
  isFirst,
  isLast,
  onToggle,
  onOpen,
}) => {
  const styles = useStyles();
  const pointText = useSelector(
    state => isPointShown && selectPoint(state, task.pointId)?.text,
  );
  const isDone = !isTaskOpen(task);
  const label = strings.common.sentence(
    strings.tasks.editTask(task.text),
    pointText && strings.tasks.verifies(pointText),
    task.isPointRemoved && strings.tasks.pointRemoved,
  );

  return (
    <ListRow
      isFirst={isFirst}
      isLast={isLast}
      label={label}
      leadingControl={
        <Touchable
          role="checkbox"
          label={task.text}
          aria-checked={isDone}
          style={styles.checkbox}
          onPress={() => onToggle(task)}>
          <CheckboxIcon isChecked={isDone} />
        </Touchable>
      }
      onPress={() => onOpen(task)}>
      <AppText
        variant="row"
        color={isDone ? 'textMuted' : 'text'}
        style={isDone && styles.doneText}>
        {task.text}
      </AppText>
      {Boolean(pointText) && (
        <IconText
          icon="subdirectory-arrow-right"
          text={pointText}
          numberOfLines={1}
        />
      )}
      {task.isPointRemoved && (
        <IconText icon="link-variant-off" text={strings.tasks.pointRemoved} />
      )}
    </ListRow>
  );
};

export default memo(TaskRow);
