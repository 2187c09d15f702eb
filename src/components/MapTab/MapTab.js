import {useCallback} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import AppText from 'common/AppText/AppText';
import Chip from 'common/Chip/Chip';
import List from 'common/List/List';
import Details from 'common/ListRow/Details';
import useReasonMenu from 'common/Menu/useReasonMenu';
import ReasonButtons from 'common/ReasonButtons/ReasonButtons';
import ContentColumn from 'common/Screen/ContentColumn';
import StateView from 'common/StateView/StateView';
import useScreenNavigation from 'hooks/useScreenNavigation';
import strings from 'localization/en';
import {formatNumber} from 'localization/formats';
import {ROUTE_POINT_DETAIL} from 'navigation/routes';
import {selectPointGraph} from 'store/question/questionSelectors';
import MapRow from './MapRow';
import RootCard from './RootCard';
import useStyles from './styles';
import useCollapsibleItems, {
  UNATTACHED_HEADER_KEY,
} from './useCollapsibleItems';
import useIndentWidth from './useIndentWidth';

const MapTab = () => {
  const styles = useStyles();
  const {openScreen} = useScreenNavigation();
  const openReasonMenu = useReasonMenu();
  const indentWidth = useIndentWidth();
  const pointGraph = useSelector(selectPointGraph);
  const {id: questionId, rootPointId} = pointGraph.question;
  const {items, toggleCollapsed} = useCollapsibleItems(pointGraph);

  const openPoint = useCallback(
    pointId => openScreen(ROUTE_POINT_DETAIL, {questionId, pointId}),
    [openScreen, questionId],
  );

  const renderItem = useCallback(
    ({item}) =>
      item.key === UNATTACHED_HEADER_KEY ? (
        <Details style={styles.unattachedHeader}>
          <AppText role="heading" variant="row">
            {strings.kinds.unattached}
          </AppText>
          <Chip text={formatNumber(item.pointCount)} />
        </Details>
      ) : (
        <MapRow
          row={item}
          indentWidth={indentWidth}
          onOpen={openPoint}
          onOpenMenu={openReasonMenu}
          onToggleCollapsed={toggleCollapsed}
        />
      ),
    [styles, indentWidth, openPoint, openReasonMenu, toggleCollapsed],
  );

  return (
    <View style={styles.tab}>
      <List
        data={items}
        renderItem={renderItem}
        ListHeaderComponent={
          <RootCard pointGraph={pointGraph} onOpen={openPoint} />
        }
        ListEmptyComponent={
          <StateView
            icon="scale-balance"
            title={strings.map.emptyTitle}
            message={strings.map.emptyMessage}
          />
        }
      />
      <View style={styles.buttonBar}>
        <ContentColumn>
          <ReasonButtons questionId={questionId} pointId={rootPointId} />
        </ContentColumn>
      </View>
    </View>
  );
};

export default MapTab;
