import {SectionList} from 'react-native';
import TextButton from 'common/Button/TextButton';
import Header from 'common/Header/Header';
import useScrollProps from 'common/List/useScrollProps';
import ReasonButtons from 'common/ReasonButtons/ReasonButtons';
import BottomBar from 'common/Screen/BottomBar';
import Screen from 'common/Screen/Screen';
import withArgumentMap from 'common/withArgumentMap/withArgumentMap';
import useScreenNavigation from 'hooks/useScreenNavigation';
import strings from 'localization/en';
import {ROUTE_POINT_EDITOR} from 'navigation/routes';
import PointSummary from './PointSummary';
import useDetailSections from './useDetailSections';
import usePointMenu from './usePointMenu';

const renderSectionHeader = ({section}) => section.header;
const renderSectionFooter = ({section}) => section.footer;

const PointDetail = ({argumentMap, pointGraph, point}) => {
  const {question} = argumentMap;
  const {openScreen} = useScreenNavigation();
  const scrollProps = useScrollProps();
  const sections = useDetailSections({argumentMap, pointGraph, point});
  const openPointMenu = usePointMenu(argumentMap, point);
  const params = {questionId: question.id, pointId: point.id};

  return (
    <Screen>
      <Header
        title={
          point.id === question.rootPointId
            ? strings.map.mainQuestion
            : strings.point.title
        }
        menuLabel={strings.point.menu}
        onMenuPress={openPointMenu}>
        <TextButton
          title={strings.common.edit}
          variant="bodyMedium"
          onPress={() => openScreen(ROUTE_POINT_EDITOR, params)}
        />
      </Header>
      <SectionList
        {...scrollProps}
        sections={sections}
        initialNumToRender={20}
        windowSize={7}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={renderSectionHeader}
        renderSectionFooter={renderSectionFooter}
        ListHeaderComponent={<PointSummary question={question} point={point} />}
      />
      <BottomBar>
        <ReasonButtons {...params} />
      </BottomBar>
    </Screen>
  );
};

export default withArgumentMap(PointDetail);
