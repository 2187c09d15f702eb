import {useCallback, useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import TextButton from 'common/Button/TextButton';
import FileCard from 'common/FileCard/FileCard';
import useFileRequest from 'common/FileCard/useFileRequest';
import IconText from 'common/IconText/IconText';
import Details from 'common/ListRow/Details';
import useRequest from 'hooks/useRequest';
import useToday from 'hooks/useToday';
import strings from 'localization/en';
import {backupRequested, lastBackupRequested} from 'store/files/filesActions';
import {selectIsLibraryEmpty} from 'store/library/librarySelectors';

/** Reads the date again whenever `backupResult` changes. */
const LastBackupDate = ({backupResult}) => {
  const sendRequest = useRequest();
  const today = useToday();
  const [setting, setSetting] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  const loadSetting = useCallback(async () => {
    setHasFailed(false);
    setSetting(
      await sendRequest(lastBackupRequested(), () => setHasFailed(true)),
    );
  }, [sendRequest]);

  useEffect(() => {
    loadSetting();
  }, [loadSetting, backupResult]);

  if (hasFailed) {
    return (
      <Details>
        <IconText
          icon="alert-circle-outline"
          color="danger"
          text={strings.backup.lastBackupFailed}
        />
        <TextButton title={strings.common.retry} onPress={loadSetting} />
      </Details>
    );
  }
  const text = setting
    ? strings.backup.lastBackup(
        setting.lastBackupAt &&
          strings.common.recentDate(setting.lastBackupAt, today),
      )
    : strings.common.loading;
  return <IconText icon="history" variant="label" color="text" text={text} />;
};

const LibraryBackupCard = () => {
  const isLibraryEmpty = useSelector(selectIsLibraryEmpty);
  const request = useFileRequest(strings.backup.saveFailed);
  return (
    <FileCard
      icon="tray-arrow-down"
      title={strings.backup.cardTitle}
      message={
        isLibraryEmpty ? strings.backup.emptyMessage : strings.backup.message
      }
      request={request}
      successMessage={request.result && strings.backup.saved}
      button={{
        title: strings.backup.start,
        pendingTitle: strings.backup.saving,
        disabled: isLibraryEmpty,
        onPress: () => request.send(backupRequested(null)),
      }}>
      <LastBackupDate backupResult={request.result} />
    </FileCard>
  );
};

export default LibraryBackupCard;
