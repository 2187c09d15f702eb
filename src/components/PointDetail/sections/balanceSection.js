import {memo} from 'react';
import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import BalanceOverview from 'common/Balance/BalanceOverview';
import Disclaimer from 'common/Balance/Disclaimer';
import TextButton from 'common/Button/TextButton';
import CardRow from 'common/Card/CardRow';
import SectionHeader from 'common/SectionHeader/SectionHeader';
import {
  getSignedImportance,
  sumContributors,
  toContributor,
} from 'domain/balance';
import {LinkKind} from 'domain/records';
import strings from 'localization/en';
import {formatSignedNumber} from 'localization/formats';
import {ROUTE_LINK_PICKER, ROUTE_WHAT_IF} from 'navigation/routes';
import ExpansionButton from '../ExpansionButton';
import useStyles from '../styles';

const BalanceHeader = ({balance, isRoot}) => {
  const styles = useStyles();
  return (
    <View style={isRoot && styles.block}>
      {!isRoot && <SectionHeader title={strings.balance.title} />}
      <CardRow isFirst style={styles.balanceHeader}>
        {balance.contributors.length > 0 ? (
          <BalanceOverview balance={balance} />
        ) : (
          <AppText variant="heading" color="textMuted">
            {strings.balance.label(balance)}
          </AppText>
        )}
      </CardRow>
    </View>
  );
};

const ContributorRow = memo(({link, point}) => {
  const styles = useStyles();
  const valueText = formatSignedNumber(
    getSignedImportance(toContributor({link, point})),
  );
  return (
    <CardRow hasDivider={false}>
      <View
        accessible
        aria-label={strings.common.sentence(point.text, valueText)}
        style={styles.contributor}>
        <AppText
          variant="caption"
          numberOfLines={2}
          style={styles.contributorText}>
          {point.text}
        </AppText>
        <AppText variant="label" color={link.kind}>
          {valueText}
        </AppText>
      </View>
    </CardRow>
  );
});

const BalanceFooter = ({hasContributors, expansion, action}) => {
  const styles = useStyles();
  return (
    <>
      {hasContributors && (
        <CardRow hasDivider={false} style={styles.contributorsEnd}>
          {expansion && <ExpansionButton {...expansion} />}
        </CardRow>
      )}
      <CardRow isLast hasDivider={hasContributors} style={styles.balanceFooter}>
        <Disclaimer style={styles.disclaimer} />
        <TextButton {...action} />
      </CardRow>
    </>
  );
};

const compareByImportance = (left, right) =>
  right.point.importance - left.point.importance;

const createBalanceSection = (
  {shortenRows, openPointScreen},
  {reasons, isRoot},
) => {
  const hasContributors = reasons.length > 0;
  // A shortened list in map order would show only supports.
  const rowsByImportance = shortenRows(
    'contributors',
    [...reasons].sort(compareByImportance),
  );
  const {key, expansion} = rowsByImportance;
  const action = hasContributors
    ? {
        title: strings.whatIf.title,
        onPress: () => openPointScreen(ROUTE_WHAT_IF),
      }
    : {
        icon: 'link-variant',
        title: strings.point.linkExisting,
        onPress: () =>
          openPointScreen(ROUTE_LINK_PICKER, {kind: LinkKind.SUPPORT}),
      };

  return {
    key,
    data: expansion ? rowsByImportance.data : reasons,
    keyExtractor: reason => reason.link.id,
    header: (
      <BalanceHeader
        isRoot={isRoot}
        balance={sumContributors(reasons.map(toContributor))}
      />
    ),
    renderItem: ({item}) => <ContributorRow {...item} />,
    footer: (
      <BalanceFooter
        hasContributors={hasContributors}
        expansion={expansion}
        action={action}
      />
    ),
  };
};

export default createBalanceSection;
