import {useMemo} from 'react';
import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import * as screens from 'components/index';
import {useAccessibilitySettings} from 'hooks/useAccessibilitySettings';
import {useTheme} from 'theme/useTheme';
import createNavigationTheme from './createNavigationTheme';
import QuestionTabs from './QuestionTabs';
import * as routes from './routes';
import TransitionTouchBlocker from './TransitionTouchBlocker';

const Stack = createNativeStackNavigator();

const RootNavigator = () => {
  const navigationRef = useNavigationContainerRef();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const {isReduceMotionEnabled} = useAccessibilitySettings();
  const getOptions = animation => ({
    headerShown: false,
    animation: isReduceMotionEnabled ? 'fade' : animation,
  });

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={getOptions('default')}>
        <Stack.Screen name={routes.ROUTE_LIBRARY} component={screens.Library} />
        <Stack.Screen name={routes.ROUTE_SEARCH} component={screens.Search} />
        <Stack.Screen name={routes.ROUTE_QUESTION} component={QuestionTabs} />
        <Stack.Screen
          name={routes.ROUTE_POINT_DETAIL}
          component={screens.PointDetail}
        />
        <Stack.Screen name={routes.ROUTE_WHAT_IF} component={screens.WhatIf} />
        <Stack.Screen
          name={routes.ROUTE_DECISION}
          component={screens.Decision}
        />
        <Stack.Screen
          name={routes.ROUTE_SHARE_OUTLINE}
          component={screens.ShareOutline}
        />
        <Stack.Screen
          name={routes.ROUTE_QUESTION_BACKUP}
          component={screens.QuestionBackup}
        />
        <Stack.Screen name={routes.ROUTE_BACKUP} component={screens.Backup} />
        <Stack.Screen name={routes.ROUTE_ABOUT} component={screens.About} />
        {/* Cards, not native modals: those would hide toasts and bypass the discard guard. */}
        <Stack.Group screenOptions={getOptions('fade_from_bottom')}>
          <Stack.Screen
            name={routes.ROUTE_NEW_REASON}
            component={screens.NewReason}
          />
          <Stack.Screen
            name={routes.ROUTE_POINT_EDITOR}
            component={screens.PointEditor}
          />
          <Stack.Screen
            name={routes.ROUTE_LINK_PICKER}
            component={screens.LinkPicker}
          />
          <Stack.Screen
            name={routes.ROUTE_PARENT_PICKER}
            component={screens.ParentPicker}
          />
          <Stack.Screen
            name={routes.ROUTE_TASK_EDITOR}
            component={screens.TaskEditor}
          />
          <Stack.Screen
            name={routes.ROUTE_DECISION_EDITOR}
            component={screens.DecisionEditor}
          />
          <Stack.Screen
            name={routes.ROUTE_REVIEW_EDITOR}
            component={screens.ReviewEditor}
          />
        </Stack.Group>
      </Stack.Navigator>
      <TransitionTouchBlocker navigationRef={navigationRef} />
    </NavigationContainer>
  );
};

export default RootNavigator;
