import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import BalanceBar from 'common/Balance/BalanceBar';
import {getBalanceColor} from 'common/Balance/balanceTone';
import Disclaimer from 'common/Balance/Disclaimer';
import Card from 'common/Card/Card';
import DecisionChip from 'common/Chip/DecisionChip';
import Details from 'common/ListRow/Details';
import SectionHeader from 'common/SectionHeader/SectionHeader';
import {sumContributors} from 'domain/balance';
import {isReviewDue} from 'domain/decision';
import useToday from 'hooks/useToday';
import strings from 'localization/en';
import {formatDate} from 'localization/formats';
import useStyles from './styles';

const SnapshotBalance = ({title, snapshot}) => {
  const styles = useStyles();
  const balance = sumContributors(snapshot);
  const summaryText = strings.balance.summary(balance);
  return (
    <View
      accessible
      aria-label={strings.common.sentence(title, summaryText)}
      style={styles.snapshot}>
      <AppText variant="caption" color="textMuted">
        {title}
      </AppText>
      <AppText variant="button" color={getBalanceColor(balance)}>
        {summaryText}
      </AppText>
      <BalanceBar balance={balance} />
    </View>
  );
};

/** Everything above the list of changes. */
const DecisionSummary = ({decision, currentSnapshot}) => {
  const styles = useStyles();
  const today = useToday();
  const isDue = isReviewDue(decision, today);
  return (
    <View>
      <View style={styles.summary}>
        <Details>
          <DecisionChip
            isDue={isDue}
            text={strings.decision.decidedOn(
              formatDate(decision.decidedAt, today),
              isDue,
            )}
          />
        </Details>
        <AppText role="heading" selectable variant="title">
          {decision.choice}
        </AppText>
        <Card>
          <View style={styles.snapshots}>
            <SnapshotBalance
              title={strings.decision.then}
              snapshot={decision.contributorSnapshot}
            />
            <SnapshotBalance
              title={strings.decision.now}
              snapshot={currentSnapshot}
            />
          </View>
          <Disclaimer />
        </Card>
      </View>
      {decision.rationale !== '' && (
        <>
          <SectionHeader title={strings.decision.rationale} />
          <Card>
            <AppText selectable>{decision.rationale}</AppText>
          </Card>
        </>
      )}
      <SectionHeader title={strings.decision.changedSince} />
    </View>
  );
};

export default DecisionSummary;
