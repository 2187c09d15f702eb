import {useMemo} from 'react';
import Button from 'common/Button/Button';
import TextButton from 'common/Button/TextButton';
import {getRowEdges} from 'common/Card/CardRow';
import ConfirmDialog from 'common/ConfirmDialog/ConfirmDialog';
import Header from 'common/Header/Header';
import List from 'common/List/List';
import MessageRow from 'common/ListRow/MessageRow';
import useMenu from 'common/Menu/useMenu';
import BottomBar from 'common/Screen/BottomBar';
import Screen from 'common/Screen/Screen';
import withArgumentMap from 'common/withArgumentMap/withArgumentMap';
import {
  compareSnapshots,
  createContributorSnapshot,
  isReviewDue,
} from 'domain/decision';
import useOverlay from 'hooks/useOverlay';
import useScreenNavigation from 'hooks/useScreenNavigation';
import useToday from 'hooks/useToday';
import useWriteRequest from 'hooks/useWriteRequest';
import strings from 'localization/en';
import {ROUTE_DECISION_EDITOR, ROUTE_REVIEW_EDITOR} from 'navigation/routes';
import ChangeRow from './ChangeRow';
import DecisionSummary from './DecisionSummary';
import ReviewSection from './ReviewSection';

const getChangeKey = change => change.pointId;

const Decision = ({
  argumentMap: {decision},
  pointGraph,
  params: {questionId},
}) => {
  const {openScreen, closeScreen} = useScreenNavigation();
  const openMenu = useMenu();
  const openOverlay = useOverlay();
  const write = useWriteRequest();
  const isDue = isReviewDue(decision, useToday());
  const currentSnapshot = useMemo(
    () => createContributorSnapshot(pointGraph),
    [pointGraph],
  );
  const changes = useMemo(
    () => compareSnapshots(decision.contributorSnapshot, currentSnapshot),
    [decision, currentSnapshot],
  );

  const removeDecision = async () => {
    const isConfirmed = await openOverlay(ConfirmDialog, {
      title: strings.decision.removeTitle,
      message: strings.decision.removeMessage,
      confirmTitle: strings.decision.removeConfirmation,
    });
    if (isConfirmed && (await write('deleteDecision', {questionId}))) {
      closeScreen();
    }
  };

  const openDecisionMenu = () =>
    openMenu({
      title: decision.choice,
      items: [
        {
          icon: 'trash-can-outline',
          title: strings.decision.remove,
          isDestructive: true,
          onSelect: removeDecision,
        },
      ],
    });

  return (
    <Screen>
      <Header
        title={strings.decision.title}
        menuLabel={strings.decision.menu}
        onMenuPress={openDecisionMenu}>
        <TextButton
          title={strings.common.edit}
          variant="bodyMedium"
          onPress={() => openScreen(ROUTE_DECISION_EDITOR, {questionId})}
        />
      </Header>
      <List
        data={changes}
        keyExtractor={getChangeKey}
        renderItem={({item, index}) => (
          <ChangeRow {...getRowEdges(index, changes.length)} change={item} />
        )}
        ListHeaderComponent={
          <DecisionSummary
            decision={decision}
            currentSnapshot={currentSnapshot}
          />
        }
        ListEmptyComponent={<MessageRow text={strings.decision.noChanges} />}
        ListFooterComponent={<ReviewSection decision={decision} />}
      />
      <BottomBar>
        <Button
          title={
            decision.reviewedAt
              ? strings.decision.editReview
              : strings.decision.writeReview
          }
          variant={isDue ? 'primary' : 'secondary'}
          onPress={() => openScreen(ROUTE_REVIEW_EDITOR, {questionId})}
        />
      </BottomBar>
    </Screen>
  );
};

export default withArgumentMap(Decision, {isDecisionRequired: true});
