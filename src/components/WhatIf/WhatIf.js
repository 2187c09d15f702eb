import {useCallback, useMemo, useState} from 'react';
import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import BalanceOverview from 'common/Balance/BalanceOverview';
import Disclaimer from 'common/Balance/Disclaimer';
import TextButton from 'common/Button/TextButton';
import Card from 'common/Card/Card';
import {getRowEdges} from 'common/Card/CardRow';
import Header from 'common/Header/Header';
import List from 'common/List/List';
import Notice from 'common/Notice/Notice';
import Screen from 'common/Screen/Screen';
import withArgumentMap from 'common/withArgumentMap/withArgumentMap';
import {
  computeBalance,
  excludeContributors,
  findDecisiveContributors,
} from 'domain/balance';
import useAnnouncement from 'hooks/useAnnouncement';
import useScreenNavigation from 'hooks/useScreenNavigation';
import strings from 'localization/en';
import {ROUTE_TASK_EDITOR} from 'navigation/routes';
import {toggleSetValue} from 'utils/collections';
import ContributorToggle from './ContributorToggle';
import useStyles from './styles';

const getContributorKey = contributor => contributor.pointId;

const WhatIf = ({pointGraph, point, params: {questionId}}) => {
  const styles = useStyles();
  const {openScreen} = useScreenNavigation();
  const [excludedPointIds, setExcludedPointIds] = useState(() => new Set());
  const savedBalance = useMemo(
    () => computeBalance(pointGraph, point.id),
    [pointGraph, point.id],
  );
  const decisiveContributors = useMemo(
    () => new Set(findDecisiveContributors(savedBalance)),
    [savedBalance],
  );
  const {contributors} = savedBalance;

  const balance = excludeContributors(savedBalance, excludedPointIds);
  const isEmpty = balance.forTotal + balance.againstTotal === 0;
  const resultText = isEmpty
    ? strings.whatIf.allOff
    : strings.balance.summary(balance);
  useAnnouncement(resultText);

  const toggleContributor = useCallback(
    pointId =>
      setExcludedPointIds(pointIds => toggleSetValue(pointIds, pointId)),
    [],
  );
  const addTask = useCallback(
    pointId => openScreen(ROUTE_TASK_EDITOR, {questionId, pointId}),
    [openScreen, questionId],
  );

  return (
    <Screen>
      {/* The subtitle keeps the result in view when the card has scrolled away. */}
      <Header title={strings.whatIf.title} subtitle={resultText}>
        <TextButton
          title={strings.whatIf.reset}
          variant="bodyMedium"
          disabled={excludedPointIds.size === 0}
          onPress={() => setExcludedPointIds(new Set())}
        />
      </Header>
      <List
        data={contributors}
        keyExtractor={getContributorKey}
        renderItem={({item, index}) => (
          <ContributorToggle
            {...getRowEdges(index, contributors.length)}
            contributor={item}
            isIncluded={!excludedPointIds.has(item.pointId)}
            isDecisive={decisiveContributors.has(item)}
            onToggle={toggleContributor}
            onAddTask={addTask}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <AppText variant="rowRegular" color="textMuted">
              {strings.whatIf.introduction}
            </AppText>
            <Card>
              <AppText variant="row" numberOfLines={2}>
                {point.text}
              </AppText>
              <BalanceOverview
                balance={balance}
                label={isEmpty ? strings.whatIf.allOff : undefined}
                caption={strings.whatIf.saved(
                  strings.balance.summary(savedBalance),
                )}
              />
              <Disclaimer />
            </Card>
            {decisiveContributors.size === 0 && (
              <Notice
                icon="scale-balance"
                message={strings.whatIf.noneDecisive}
              />
            )}
          </View>
        }
      />
    </Screen>
  );
};

export default withArgumentMap(WhatIf);
