import {useState} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import OverlayProvider from 'common/Overlay/OverlayProvider';
import ToastHost from 'common/Toast/ToastHost';
import UndoToast from 'common/Toast/UndoToast';
import {ErrorBoundary, Startup} from 'components/index';
import {AccessibilitySettingsProvider} from 'hooks/useAccessibilitySettings';
import RootNavigator from 'navigation/RootNavigator';
import {createAppStore} from 'store/createAppStore';
import {ThemeProvider, useTheme} from 'theme/useTheme';

const ThemedStatusBar = () => (
  <StatusBar barStyle={useTheme().isDark ? 'light-content' : 'dark-content'} />
);

// Inside the error boundary, so that recovery starts from a new Redux store.
const AppContent = ({dataStore, fileService}) => {
  const [store] = useState(() => createAppStore({dataStore, fileService}));
  return (
    <Provider store={store}>
      <OverlayProvider>
        <Startup>
          <RootNavigator />
        </Startup>
        <ToastHost />
        <UndoToast />
      </OverlayProvider>
    </Provider>
  );
};

/** `dataStore` is passed unopened, so that a failure to open can be retried. */
const App = ({dataStore, fileService}) => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <ThemedStatusBar />
        <AccessibilitySettingsProvider>
          <ErrorBoundary>
            <AppContent dataStore={dataStore} fileService={fileService} />
          </ErrorBoundary>
        </AccessibilitySettingsProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
