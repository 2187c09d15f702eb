import {useState} from 'react';
import FileCard from 'common/FileCard/FileCard';
import useFileRequest from 'common/FileCard/useFileRequest';
import Header from 'common/Header/Header';
import ScrollArea from 'common/List/ScrollArea';
import Notice from 'common/Notice/Notice';
import Screen from 'common/Screen/Screen';
import strings from 'localization/en';
import {restorePlanRequested} from 'store/files/filesActions';
import LibraryBackupCard from './LibraryBackupCard';
import RestorePreview from './RestorePreview';

const Backup = () => {
  const planRequest = useFileRequest(strings.restore.readFailed);
  const [restoredCount, setRestoredCount] = useState(null);

  const chooseFile = () => {
    setRestoredCount(null);
    planRequest.send(restorePlanRequested());
  };

  const finishRestore = questionCount => {
    setRestoredCount(questionCount);
    planRequest.clearResult();
  };

  // Not a route of its own, because the plan is too large for route params.
  if (planRequest.result) {
    return (
      <RestorePreview
        {...planRequest.result}
        onRestored={finishRestore}
        onCancel={planRequest.clearResult}
      />
    );
  }

  return (
    <Screen>
      <Header title={strings.backup.title} />
      <ScrollArea>
        <LibraryBackupCard />
        <FileCard
          icon="backup-restore"
          title={strings.restore.title}
          message={strings.restore.message}
          request={planRequest}
          successMessage={
            restoredCount && strings.restore.restored(restoredCount)
          }
          button={{
            variant: 'secondary',
            title: strings.restore.chooseFile,
            pendingTitle: strings.restore.reading,
            onPress: chooseFile,
          }}
        />
        <Notice
          icon="lock-open-variant-outline"
          message={strings.backup.notEncrypted}
        />
      </ScrollArea>
    </Screen>
  );
};

export default Backup;
