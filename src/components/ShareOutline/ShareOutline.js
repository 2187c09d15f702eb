import {useMemo, useState} from 'react';
import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import Button from 'common/Button/Button';
import CheckboxIcon from 'common/Checkbox/CheckboxIcon';
import useFileRequest from 'common/FileCard/useFileRequest';
import Header from 'common/Header/Header';
import List from 'common/List/List';
import ListRow from 'common/ListRow/ListRow';
import ErrorNotice from 'common/Notice/ErrorNotice';
import Notice from 'common/Notice/Notice';
import SuccessNotice from 'common/Notice/SuccessNotice';
import BottomBar from 'common/Screen/BottomBar';
import Screen from 'common/Screen/Screen';
import SectionHeader from 'common/SectionHeader/SectionHeader';
import withArgumentMap from 'common/withArgumentMap/withArgumentMap';
import {buildOutline, MAX_SHARED_OUTLINE_LENGTH} from 'domain/outline';
import strings from 'localization/en';
import {outlineFileRequested, shareRequested} from 'store/files/filesActions';
import OutlineLine from './OutlineLine';
import useStyles from './styles';

const getLineKey = (line, index) => String(index);

const ShareOutline = ({argumentMap}) => {
  const styles = useStyles();
  const [includeNotes, setIncludeNotes] = useState(false);
  const text = useMemo(
    () => buildOutline(argumentMap, {includeNotes, labels: strings.outline}),
    [argumentMap, includeNotes],
  );
  const lines = useMemo(() => text.split('\n'), [text]);
  const isTooLong = text.length > MAX_SHARED_OUTLINE_LENGTH;
  const request = useFileRequest(
    isTooLong ? strings.backup.saveFailed : strings.share.failed,
  );

  const sendOutline = () =>
    request.send(
      isTooLong
        ? outlineFileRequested(text)
        : shareRequested({title: argumentMap.question.title, text}),
    );

  return (
    <Screen>
      <Header title={strings.share.title} />
      <List
        data={lines}
        initialNumToRender={30}
        keyExtractor={getLineKey}
        renderItem={({item, index}) => (
          <OutlineLine
            line={item}
            isFirst={index === 0}
            isLast={index === lines.length - 1}
          />
        )}
        ListHeaderComponent={
          <View>
            <View style={styles.options}>
              <ListRow
                isFirst
                isLast
                role="checkbox"
                aria-checked={includeNotes}
                label={strings.share.includeNotes}
                leading={<CheckboxIcon isChecked={includeNotes} />}
                onPress={() => setIncludeNotes(!includeNotes)}>
                <AppText variant="row">{strings.share.includeNotes}</AppText>
              </ListRow>
              {isTooLong && (
                <Notice
                  icon="file-document-outline"
                  message={strings.share.tooLong}
                />
              )}
            </View>
            <SectionHeader title={strings.share.preview} />
          </View>
        }
      />
      <BottomBar>
        <ErrorNotice message={request.errorMessage} />
        {request.result && <SuccessNotice message={strings.share.saved} />}
        <Button
          icon={isTooLong ? 'tray-arrow-down' : 'share-variant-outline'}
          title={isTooLong ? strings.share.saveFile : strings.share.share}
          disabled={request.isPending}
          onPress={sendOutline}
        />
      </BottomBar>
    </Screen>
  );
};

export default withArgumentMap(ShareOutline);
