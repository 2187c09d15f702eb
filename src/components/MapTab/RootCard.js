import {memo, useMemo} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import AppText from 'common/AppText/AppText';
import BalanceBar from 'common/Balance/BalanceBar';
import {getBalanceColor} from 'common/Balance/balanceTone';
import Card from 'common/Card/Card';
import DecisionChip, {getDecisionStatusText} from 'common/Chip/DecisionChip';
import ImportanceDots from 'common/Importance/ImportanceDots';
import Details from 'common/ListRow/Details';
import Touchable from 'common/Touchable/Touchable';
import {computeBalance} from 'domain/balance';
import {isReviewDue} from 'domain/decision';
import useToday from 'hooks/useToday';
import strings from 'localization/en';
import {
  selectDecision,
  selectOpenTaskCount,
  selectPoint,
} from 'store/question/questionSelectors';
import OpenTaskCount from './OpenTaskCount';
import useStyles from './styles';

const RootCard = ({pointGraph, onOpen}) => {
  const styles = useStyles();
  const {rootPointId} = pointGraph.question;
  const point = useSelector(state => selectPoint(state, rootPointId));
  const openTaskCount = useSelector(state =>
    selectOpenTaskCount(state, rootPointId),
  );
  const decision = useSelector(selectDecision);
  const isDue = isReviewDue(decision, useToday());
  const balance = useMemo(
    () => computeBalance(pointGraph, rootPointId),
    [pointGraph, rootPointId],
  );
  const balanceText = strings.balance.summary(balance);
  const label = strings.common.sentence(
    strings.map.mainQuestion,
    strings.importance.value(point.importance),
    point.text,
    balanceText,
    decision && getDecisionStatusText(isDue),
    openTaskCount > 0 && strings.counts.openTasks(openTaskCount),
  );

  return (
    <Touchable
      label={label}
      style={styles.rootButton}
      onPress={() => onOpen(rootPointId)}>
      <Card>
        <AppText variant="heading" numberOfLines={2}>
          {point.text}
        </AppText>
        <Details>
          <ImportanceDots importance={point.importance} color="accent" />
          <OpenTaskCount count={openTaskCount} />
          {decision && <DecisionChip isDue={isDue} />}
          <View style={styles.rootBalance}>
            <AppText variant="label" color={getBalanceColor(balance)}>
              {balanceText}
            </AppText>
          </View>
        </Details>
        <BalanceBar balance={balance} />
      </Card>
    </Touchable>
  );
};

export default memo(RootCard);
