import {useCallback, useMemo, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import FloatingButton from 'common/Button/FloatingButton';
import List from 'common/List/List';
import useMenu from 'common/Menu/useMenu';
import useQuestionMenuItems from 'common/Menu/useQuestionMenuItems';
import Screen from 'common/Screen/Screen';
import SearchButton from 'common/SearchField/SearchButton';
import SegmentedControl from 'common/SegmentedControl/SegmentedControl';
import TitleSheet from 'common/TitleSheet/TitleSheet';
import {isReviewDue} from 'domain/decision';
import useOverlay from 'hooks/useOverlay';
import useScreenNavigation from 'hooks/useScreenNavigation';
import useToday from 'hooks/useToday';
import strings from 'localization/en';
import {ROUTE_QUESTION, ROUTE_SEARCH} from 'navigation/routes';
import {
  selectLibraryStatus,
  selectQuestionSummaries,
} from 'store/library/librarySelectors';
import {LoadStatus} from 'store/loadStatus';
import LibraryHeader from './LibraryHeader';
import LibraryState from './LibraryState';
import QuestionRow from './QuestionRow';
import useStyles from './styles';

const Library = () => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {openScreen} = useScreenNavigation();
  const openOverlay = useOverlay();
  const openMenu = useMenu();
  const getMenuItems = useQuestionMenuItems();
  const today = useToday();
  const status = useSelector(selectLibraryStatus);
  const summaries = useSelector(selectQuestionSummaries);
  const [isDueOnly, setIsDueOnly] = useState(false);

  const dueSummaries = useMemo(
    () => summaries.filter(summary => isReviewDue(summary.decision, today)),
    [summaries, today],
  );
  if (isDueOnly && dueSummaries.length === 0) {
    setIsDueOnly(false);
  }
  const isLoaded = status === LoadStatus.LOADED;
  const listedSummaries = isDueOnly ? dueSummaries : summaries;

  const openQuestion = useCallback(
    questionId => openScreen(ROUTE_QUESTION, {questionId}),
    [openScreen],
  );

  const createQuestion = async () => {
    const result = await openOverlay(TitleSheet);
    if (result) {
      setIsDueOnly(false);
      openQuestion(result.questionSummary.id);
    }
  };

  const filterOptions = [
    {
      value: false,
      title: strings.common.labelWithCount(
        strings.library.filterAll,
        summaries.length,
      ),
    },
    {
      value: true,
      title: strings.common.labelWithCount(
        strings.library.filterDue,
        dueSummaries.length,
      ),
    },
  ];

  return (
    <Screen>
      <LibraryHeader />
      <List
        data={isLoaded ? listedSummaries : []}
        hasFloatingButton
        initialNumToRender={7}
        renderItem={({item}) => (
          <QuestionRow
            summary={item}
            today={today}
            getMenuItems={getMenuItems}
            onOpen={openQuestion}
            onOpenMenu={openMenu}
          />
        )}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <SearchButton
              placeholder={strings.search.placeholder}
              onPress={() => openScreen(ROUTE_SEARCH)}
            />
            {dueSummaries.length > 0 && (
              <SegmentedControl
                label={strings.library.filter}
                options={filterOptions}
                value={isDueOnly}
                onChange={setIsDueOnly}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <LibraryState status={status} onCreateQuestion={createQuestion} />
        }
      />
      {isLoaded && summaries.length > 0 && (
        <FloatingButton
          title={strings.library.newQuestion}
          bottomInset={insets.bottom}
          onPress={createQuestion}
        />
      )}
    </Screen>
  );
};

export default Library;
