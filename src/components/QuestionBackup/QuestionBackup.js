import FileCard from 'common/FileCard/FileCard';
import useFileRequest from 'common/FileCard/useFileRequest';
import Header from 'common/Header/Header';
import ScrollArea from 'common/List/ScrollArea';
import Notice from 'common/Notice/Notice';
import Screen from 'common/Screen/Screen';
import withArgumentMap from 'common/withArgumentMap/withArgumentMap';
import strings from 'localization/en';
import {backupRequested} from 'store/files/filesActions';

const QuestionBackup = ({argumentMap: {question}}) => {
  const request = useFileRequest(strings.backup.saveFailed);
  return (
    <Screen>
      <Header title={strings.backup.questionTitle} />
      <ScrollArea>
        <FileCard
          icon="tray-arrow-down"
          title={question.title}
          message={strings.backup.questionMessage}
          request={request}
          successMessage={request.result && strings.backup.saved}
          button={{
            title: strings.backup.saveFile,
            pendingTitle: strings.backup.saving,
            onPress: () => request.send(backupRequested(question.id)),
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

export default withArgumentMap(QuestionBackup);
