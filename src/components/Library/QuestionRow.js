import {memo} from 'react';
import {View} from 'react-native';
import {Pressable} from 'react-native-gesture-handler';
import AppText from 'common/AppText/AppText';
import BalanceBar from 'common/Balance/BalanceBar';
import {getBalanceTone} from 'common/Balance/balanceTone';
import Card from 'common/Card/Card';
import Chip from 'common/Chip/Chip';
import DecisionChip, {getDecisionStatusText} from 'common/Chip/DecisionChip';
import IconText from 'common/IconText/IconText';
import Details from 'common/ListRow/Details';
import {isReviewDue} from 'domain/decision';
import strings from 'localization/en';
import {useTheme} from 'theme/useTheme';
import useStyles from './styles';

const ACCESSIBILITY_ACTIONS = [
  {name: 'activate', label: strings.library.open},
  {name: 'rename', label: strings.question.rename},
  {name: 'delete', label: strings.common.delete},
];

const QuestionRow = ({summary, today, getMenuItems, onOpen, onOpenMenu}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {id, title, decision, forTotal, againstTotal} = summary;
  const isDue = isReviewDue(decision, today);
  const balanceText = strings.balance.summary(summary);
  const pointsText = strings.counts.points(summary.pointCount);
  const tasksText = strings.counts.openTasks(summary.openTaskCount);
  const dateText = strings.common.recentDate(summary.updatedAt, today);
  const label = strings.common.sentence(
    title,
    balanceText,
    decision && getDecisionStatusText(isDue),
    pointsText,
    tasksText,
    strings.library.edited(dateText),
  );

  const runAccessibilityAction = ({nativeEvent: {actionName}}) =>
    actionName === 'activate'
      ? onOpen(id)
      : getMenuItems(summary)[actionName].onSelect();

  // This Pressable renders a native button, which does not map `aria-*` props.
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={runAccessibilityAction}
      android_ripple={{color: colors.ripple, foreground: true}}
      style={styles.row}
      onPress={() => onOpen(id)}
      onLongPress={() =>
        onOpenMenu({title, items: Object.values(getMenuItems(summary))})
      }>
      {({pressed}) => (
        <Card style={pressed && styles.pressedCard}>
          <AppText variant="heading" numberOfLines={3}>
            {title}
          </AppText>
          <Details>
            <Chip text={balanceText} tone={getBalanceTone(summary)} />
            {forTotal + againstTotal > 0 && (
              <BalanceBar isThin balance={summary} style={styles.bar} />
            )}
            {decision && <DecisionChip isDue={isDue} />}
          </Details>
          <Details style={styles.counts}>
            <IconText icon="file-tree-outline" text={pointsText} />
            <IconText icon="checkbox-marked-circle-outline" text={tasksText} />
            <View style={styles.date}>
              <AppText variant="caption" color="textMuted">
                {dateText}
              </AppText>
            </View>
          </Details>
        </Card>
      )}
    </Pressable>
  );
};

export default memo(QuestionRow);
