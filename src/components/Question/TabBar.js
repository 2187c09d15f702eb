import AppText from 'common/AppText/AppText';
import Icon from 'common/Icon/Icon';
import BottomBar from 'common/Screen/BottomBar';
import Touchable from 'common/Touchable/Touchable';
import useIsPhoneLandscape from 'hooks/useIsPhoneLandscape';
import strings from 'localization/en';
import {ROUTE_ACTIONS_TAB, ROUTE_MAP_TAB} from 'navigation/routes';
import {MAX_CONTROL_FONT_SCALE} from 'theme/typography';
import useStyles from './styles';

const TABS = {
  [ROUTE_MAP_TAB]: {icon: 'file-tree', title: strings.question.mapTab},
  [ROUTE_ACTIONS_TAB]: {
    icon: 'checkbox-marked-circle-outline',
    title: strings.question.actionsTab,
  },
};

/** Replaces the default tab bar, whose fixed height cuts off large text. */
const TabBar = ({state, navigation}) => {
  const styles = useStyles();
  const isLandscape = useIsPhoneLandscape();
  return (
    <BottomBar role="tablist" style={styles.tabs}>
      {state.routes.map((route, index) => {
        const {icon, title} = TABS[route.name];
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={title}
            aria-selected={isSelected}
            style={[
              styles.tab,
              isLandscape ? styles.inlineTab : styles.stackedTab,
            ]}
            onPress={() => navigation.navigate(route.name, route.params)}>
            <Icon name={icon} size="large" color={color} />
            <AppText
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              variant="chip"
              color={color}>
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </BottomBar>
  );
};

export default TabBar;
