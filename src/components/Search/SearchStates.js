import {View} from 'react-native';
import TextButton from 'common/Button/TextButton';
import ErrorNotice from 'common/Notice/ErrorNotice';
import LoadingView from 'common/StateView/LoadingView';
import ReadErrorView from 'common/StateView/ReadErrorView';
import StateView from 'common/StateView/StateView';
import {isSearchableQuery} from 'domain/searchText';
import useAnnouncement from 'hooks/useAnnouncement';
import strings from 'localization/en';
import {LoadStatus} from 'store/loadStatus';
import useStyles from './styles';

const NoMatchesView = ({query}) => {
  useAnnouncement(strings.search.noMatchesTitle);
  return (
    <StateView
      icon="magnify-close"
      title={strings.search.noMatchesTitle}
      message={strings.search.noMatchesMessage(query.trim())}
    />
  );
};

/** What Search shows when it has no rows. */
export const SearchState = ({search, typedQuery, onRetry}) => {
  if (!isSearchableQuery(typedQuery)) {
    return (
      <StateView
        icon="magnify"
        title={strings.search.promptTitle}
        message={strings.search.promptMessage}
      />
    );
  }
  if (search.status === LoadStatus.ERROR) {
    return <ReadErrorView title={strings.search.failed} onRetry={onRetry} />;
  }
  if (search.status === LoadStatus.LOADED) {
    return <NoMatchesView query={search.query} />;
  }
  return <LoadingView label={strings.search.searching} />;
};

export const NextPageState = ({status, onRetry}) => {
  const styles = useStyles();
  if (status === LoadStatus.ERROR) {
    return (
      <View style={styles.nextPageError}>
        <ErrorNotice message={strings.search.nextPageFailed} />
        <TextButton
          icon="refresh"
          title={strings.common.retry}
          onPress={onRetry}
        />
      </View>
    );
  }
  return status === LoadStatus.LOADING ? <LoadingView /> : null;
};
