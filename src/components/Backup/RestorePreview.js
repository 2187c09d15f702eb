import {useState} from 'react';
import {usePreventRemove} from '@react-navigation/native';
import AppText from 'common/AppText/AppText';
import Button from 'common/Button/Button';
import {getRowEdges} from 'common/Card/CardRow';
import Chip from 'common/Chip/Chip';
import Header from 'common/Header/Header';
import List from 'common/List/List';
import Details from 'common/ListRow/Details';
import ListRow from 'common/ListRow/ListRow';
import MessageRow from 'common/ListRow/MessageRow';
import ErrorNotice from 'common/Notice/ErrorNotice';
import BottomBar from 'common/Screen/BottomBar';
import Screen from 'common/Screen/Screen';
import {RestoreStatus} from 'domain/backup';
import useRequest from 'hooks/useRequest';
import strings from 'localization/en';
import {importRequested} from 'store/writes/writeActions';
import ProgressBar from './ProgressBar';
import RestoreSummary from './RestoreSummary';

const STATUS_TONES = {
  [RestoreStatus.NEW]: 'support',
  [RestoreStatus.IDENTICAL]: 'neutral',
  [RestoreStatus.DIFFERING]: 'accent',
};

const getEntryKey = entry => entry.question.id;

const EntryRow = ({entry: {question, status, records}, ...edges}) => {
  const statusText = strings.restore.statuses[status];
  const pointsText = strings.counts.points(records.points.length);
  return (
    <ListRow
      {...edges}
      label={strings.common.sentence(question.title, statusText, pointsText)}>
      <AppText variant="row" numberOfLines={2}>
        {question.title}
      </AppText>
      <Details>
        <Chip text={statusText} tone={STATUS_TONES[status]} />
        <AppText variant="caption" color="textMuted">
          {pointsText}
        </AppText>
      </Details>
    </ListRow>
  );
};

/** Shows what a backup would add, and restores it on confirmation. */
const RestorePreview = ({fileName, exportedAt, plan, onRestored, onCancel}) => {
  const {entries, counts} = plan;
  const sendRequest = useRequest();
  const [shouldKeepBoth, setShouldKeepBoth] = useState(true);
  const [percentage, setPercentage] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const isRestoring = percentage !== null;
  const addedCount =
    counts.new.questions + (shouldKeepBoth ? counts.differing.questions : 0);

  usePreventRemove(true, () => {
    if (!isRestoring) {
      onCancel();
    }
  });

  const showError = () => {
    setPercentage(null);
    setErrorMessage(strings.common.saveFailed);
  };

  const restoreBackup = async () => {
    setErrorMessage(null);
    setPercentage(0);
    const request = importRequested({
      plan,
      shouldKeepBoth,
      formatCopyTitle: strings.restore.copyTitle,
      onProgress: fraction => setPercentage(Math.round(fraction * 100)),
    });
    if (await sendRequest(request, showError)) {
      onRestored(addedCount);
    }
  };

  const button =
    addedCount > 0
      ? {title: strings.restore.confirm(addedCount), onPress: restoreBackup}
      : {
          title: strings.restore.nothingToAdd,
          variant: 'secondary',
          onPress: onCancel,
        };

  return (
    <Screen>
      <Header title={strings.restore.title} />
      <List
        data={entries}
        keyExtractor={getEntryKey}
        renderItem={({item, index}) => (
          <EntryRow {...getRowEdges(index, entries.length)} entry={item} />
        )}
        ListHeaderComponent={
          <RestoreSummary
            fileName={fileName}
            exportedAt={exportedAt}
            counts={counts}
            shouldKeepBoth={shouldKeepBoth}
            isDisabled={isRestoring}
            onKeepBothChange={setShouldKeepBoth}
          />
        }
        ListEmptyComponent={<MessageRow text={strings.restore.noQuestions} />}
      />
      <BottomBar>
        <ErrorNotice message={errorMessage} />
        {isRestoring ? (
          <ProgressBar
            label={strings.restore.restoring}
            percentage={percentage}
          />
        ) : (
          <Button {...button} />
        )}
      </BottomBar>
    </Screen>
  );
};

export default RestorePreview;
