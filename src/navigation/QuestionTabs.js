import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import withArgumentMap from 'common/withArgumentMap/withArgumentMap';
import {ActionsTab, MapTab, Question, TabBar} from 'components/index';
import {ROUTE_ACTIONS_TAB, ROUTE_MAP_TAB} from './routes';

const Tabs = createBottomTabNavigator();

const SCREEN_OPTIONS = {headerShown: false};

const renderTabBar = props => <TabBar {...props} />;

const QuestionTabs = ({argumentMap, params: {questionId}}) => (
  <Question argumentMap={argumentMap}>
    <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tabs.Screen name={ROUTE_MAP_TAB} component={MapTab} />
      <Tabs.Screen
        name={ROUTE_ACTIONS_TAB}
        component={ActionsTab}
        initialParams={{questionId}}
      />
    </Tabs.Navigator>
  </Question>
);

export default withArgumentMap(QuestionTabs);
