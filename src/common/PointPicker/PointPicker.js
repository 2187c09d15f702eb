import {useDeferredValue, useMemo, useRef, useState} from 'react';
import {View} from 'react-native';
import {getRowEdges} from 'common/Card/CardRow';
import List from 'common/List/List';
import SearchField from 'common/SearchField/SearchField';
import StateView from 'common/StateView/StateView';
import {normalizeQuery, normalizeSearchText} from 'domain/searchText';
import strings from 'localization/en';
import CandidateRow from './CandidateRow';
import useStyles from './styles';

const getCandidateKey = candidate => candidate.point.id;

const useFilteredCandidates = (candidates, query) => {
  const normalizedQuery = normalizeQuery(useDeferredValue(query));
  const isFiltered = normalizedQuery !== '';
  // Normalized on the first keystroke, so that opening the picker stays cheap.
  const searchTexts = useMemo(
    () =>
      isFiltered &&
      candidates.map(({point}) => normalizeSearchText(point.text)),
    [candidates, isFiltered],
  );
  return useMemo(
    () =>
      searchTexts
        ? candidates.filter((candidate, index) =>
            searchTexts[index].includes(normalizedQuery),
          )
        : candidates,
    [candidates, searchTexts, normalizedQuery],
  );
};

/** A searchable list of `candidates`. `children` scroll above the search field. */
const PointPicker = ({
  candidates,
  selectedPointId,
  onSelect,
  onSearchFocusChange,
  children,
}) => {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const filteredCandidates = useFilteredCandidates(candidates, query);

  const listRef = useRef(null);
  const searchOffsetRef = useRef(0);
  const [isSearchFocused, setIsSearchFocused] = useState(false);

  const changeSearchFocus = isFocused => {
    setIsSearchFocused(isFocused);
    onSearchFocusChange?.(isFocused);
  };

  // When the keyboard shrinks the list, the field and its results scroll up.
  const revealSearchField = () => {
    if (isSearchFocused) {
      listRef.current.scrollToOffset({
        offset: searchOffsetRef.current,
        animated: false,
      });
    }
  };

  return (
    <List
      ref={listRef}
      keyboardDismissMode="none"
      onLayout={revealSearchField}
      data={filteredCandidates}
      keyExtractor={getCandidateKey}
      renderItem={({item, index}) => (
        <CandidateRow
          {...getRowEdges(index, filteredCandidates.length)}
          candidate={item}
          isSelected={item.point.id === selectedPointId}
          onSelect={onSelect}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <SearchField
            placeholder={strings.picker.searchPlaceholder}
            value={query}
            onChangeText={setQuery}
            onFocus={() => changeSearchFocus(true)}
            onBlur={() => changeSearchFocus(false)}
            onLayout={event => {
              searchOffsetRef.current = event.nativeEvent.layout.y;
            }}
          />
        </View>
      }
      ListEmptyComponent={
        <StateView
          title={strings.picker.noMatches}
          message={strings.picker.noMatchesMessage}
        />
      }
    />
  );
};

export default PointPicker;
