import {memo} from 'react';
import {useSelector} from 'react-redux';
import AppText from 'common/AppText/AppText';
import TextButton from 'common/Button/TextButton';
import CardRow from 'common/Card/CardRow';
import CheckboxIcon from 'common/Checkbox/CheckboxIcon';
import Chip from 'common/Chip/Chip';
import IconText from 'common/IconText/IconText';
import Details from 'common/ListRow/Details';
import Touchable from 'common/Touchable/Touchable';
import {getSignedImportance} from 'domain/balance';
import strings from 'localization/en';
import {formatSignedNumber} from 'localization/formats';
import {
  selectOpenTaskCount,
  selectPoint,
} from 'store/question/questionSelectors';
import useStyles from './styles';

const ContributorToggle = ({
  contributor,
  isIncluded,
  isDecisive,
  isFirst,
  isLast,
  onToggle,
  onAddTask,
}) => {
  const styles = useStyles();
  const {pointId, kind} = contributor;
  const text = useSelector(state => selectPoint(state, pointId)?.text);
  const openTaskCount = useSelector(state =>
    selectOpenTaskCount(state, pointId),
  );
  const valueText = formatSignedNumber(getSignedImportance(contributor));

  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      <Touchable
        role="checkbox"
        aria-checked={isIncluded}
        label={strings.common.sentence(
          text,
          valueText,
          isDecisive && strings.whatIf.decisive,
        )}
        style={styles.toggle}
        onPress={() => onToggle(pointId)}>
        <CheckboxIcon isChecked={isIncluded} />
        <AppText
          variant="row"
          color={isIncluded ? 'text' : 'textMuted'}
          numberOfLines={3}
          style={styles.text}>
          {text}
        </AppText>
        <AppText
          variant="button"
          color={isIncluded ? kind : 'textMuted'}
          style={!isIncluded && styles.excludedValue}>
          {valueText}
        </AppText>
      </Touchable>
      {isDecisive && (
        <Details style={styles.decisive}>
          <Chip tone="accent" text={strings.whatIf.decisive} />
          {openTaskCount > 0 ? (
            <IconText
              icon="checkbox-marked-circle-outline"
              text={strings.counts.openTasks(openTaskCount)}
            />
          ) : (
            <TextButton
              title={strings.whatIf.addTask}
              label={strings.whatIf.addTaskFor(text)}
              onPress={() => onAddTask(pointId)}
            />
          )}
        </Details>
      )}
    </CardRow>
  );
};

export default memo(ContributorToggle);
