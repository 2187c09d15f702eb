import {useDispatch} from 'react-redux';
import IconText from 'common/IconText/IconText';
import MapIllustration from 'common/MapIllustration/MapIllustration';
import LoadingView from 'common/StateView/LoadingView';
import ReadErrorView from 'common/StateView/ReadErrorView';
import StateView from 'common/StateView/StateView';
import strings from 'localization/en';
import {libraryRequested} from 'store/library/libraryReducer';
import {LoadStatus} from 'store/loadStatus';

/** What the Library shows when it has no rows. */
const LibraryState = ({status, onCreateQuestion}) => {
  const dispatch = useDispatch();
  if (status === LoadStatus.LOADING) {
    return <LoadingView />;
  }
  if (status === LoadStatus.ERROR) {
    return (
      <ReadErrorView
        title={strings.library.loadFailed}
        onRetry={() => dispatch(libraryRequested())}
      />
    );
  }
  return (
    <StateView
      illustration={<MapIllustration />}
      title={strings.library.emptyTitle}
      message={strings.library.emptyMessage}
      action={{
        title: strings.library.newQuestion,
        icon: 'plus',
        onPress: onCreateQuestion,
      }}>
      <IconText icon="lock-outline" text={strings.library.privacy} />
    </StateView>
  );
};

export default LibraryState;
