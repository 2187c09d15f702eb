import {useCallback, useEffect, useMemo, useState} from 'react';
import {useIsFocused} from '@react-navigation/native';
import debounce from 'lodash-es/debounce';
import {useDispatch, useSelector} from 'react-redux';
import {isSearchableQuery} from 'domain/searchText';
import {LoadStatus} from 'store/loadStatus';
import {
  nextPageRequested,
  searchCleared,
  searchRequested,
} from 'store/search/searchReducer';
import {selectSearch} from 'store/search/searchSelectors';

const DEBOUNCE_DELAY = 250;

/** The typed query and its results, refreshed when a write has outdated them. */
const useSearch = () => {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const search = useSelector(selectSearch);
  const [typedQuery, setTypedQuery] = useState('');

  const runSearch = useCallback(
    query => dispatch(searchRequested(query)),
    [dispatch],
  );
  const debouncedSearch = useMemo(
    () => debounce(runSearch, DEBOUNCE_DELAY),
    [runSearch],
  );

  const clearSearch = useCallback(() => {
    debouncedSearch.cancel();
    dispatch(searchCleared());
  }, [debouncedSearch, dispatch]);
  useEffect(() => clearSearch, [clearSearch]);

  useEffect(() => {
    if (isFocused && search.isStale) {
      runSearch(typedQuery);
    }
  }, [isFocused, search.isStale, typedQuery, runSearch]);

  const changeQuery = query => {
    setTypedQuery(query);
    if (isSearchableQuery(query)) {
      debouncedSearch(query);
    } else {
      clearSearch();
    }
  };

  const loadNextPage = () => {
    const isIdle =
      search.status === LoadStatus.LOADED &&
      search.nextPageStatus !== LoadStatus.LOADING;
    if (isIdle && search.nextCursor !== null) {
      dispatch(nextPageRequested());
    }
  };

  return {
    search,
    typedQuery,
    changeQuery,
    loadNextPage,
    retrySearch: () => runSearch(typedQuery),
  };
};

export default useSearch;
