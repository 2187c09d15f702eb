import {useCallback} from 'react';
import AppText from 'common/AppText/AppText';
import Header from 'common/Header/Header';
import List from 'common/List/List';
import Screen from 'common/Screen/Screen';
import SearchField from 'common/SearchField/SearchField';
import useAnnouncement from 'hooks/useAnnouncement';
import useScreenNavigation from 'hooks/useScreenNavigation';
import strings from 'localization/en';
import {ROUTE_POINT_DETAIL} from 'navigation/routes';
import {LoadStatus} from 'store/loadStatus';
import MatchRow from './MatchRow';
import {NextPageState, SearchState} from './SearchStates';
import useStyles from './styles';
import useSearch from './useSearch';

const getMatchKey = match => `${match.pointId}/${match.field}`;

const getStatusText = ({status, query, matches, nextCursor}, typedQuery) => {
  if (matches.length === 0) {
    return null;
  }
  if (status === LoadStatus.LOADING || query !== typedQuery) {
    return strings.search.searching;
  }
  if (nextCursor !== null) {
    return strings.search.partial;
  }
  const questionCount = new Set(matches.map(match => match.questionId)).size;
  return strings.search.total(matches.length, questionCount);
};

const Search = () => {
  const styles = useStyles();
  const {openScreen} = useScreenNavigation();
  const {search, typedQuery, changeQuery, loadNextPage, retrySearch} =
    useSearch();
  const {matches, query} = search;
  const statusText = getStatusText(search, typedQuery);
  useAnnouncement(statusText === strings.search.searching ? null : statusText);

  const openMatch = useCallback(
    ({questionId, pointId}) =>
      openScreen(ROUTE_POINT_DETAIL, {questionId, pointId}),
    [openScreen],
  );

  const renderItem = ({item, index}) => (
    <MatchRow
      match={item}
      query={query}
      isFirst={matches[index - 1]?.questionId !== item.questionId}
      isLast={matches[index + 1]?.questionId !== item.questionId}
      onOpen={openMatch}
    />
  );

  return (
    <Screen>
      <Header>
        <SearchField
          autoFocus
          placeholder={strings.search.placeholder}
          value={typedQuery}
          style={styles.field}
          onChangeText={changeQuery}
        />
      </Header>
      {/* The key returns a new query's results to the top. */}
      <List
        key={query}
        data={matches}
        keyExtractor={getMatchKey}
        renderItem={renderItem}
        onEndReached={loadNextPage}
        ListHeaderComponent={
          statusText && (
            <AppText variant="caption" color="textMuted" style={styles.status}>
              {statusText}
            </AppText>
          )
        }
        ListEmptyComponent={
          <SearchState
            search={search}
            typedQuery={typedQuery}
            onRetry={retrySearch}
          />
        }
        ListFooterComponent={
          <NextPageState
            status={search.nextPageStatus}
            onRetry={loadNextPage}
          />
        }
      />
    </Screen>
  );
};

export default Search;
