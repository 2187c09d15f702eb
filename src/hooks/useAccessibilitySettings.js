import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {ANIMATION_DURATION} from 'theme/metrics';

const AccessibilitySettingsContext = createContext({
  isReduceMotionEnabled: false,
  isScreenReaderEnabled: false,
});

const useSystemSetting = (getterName, eventName) => {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    AccessibilityInfo[getterName]().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener(
      eventName,
      setIsEnabled,
    );
    return () => subscription.remove();
  }, [getterName, eventName]);
  return isEnabled;
};

export const AccessibilitySettingsProvider = ({children}) => {
  const isReduceMotionEnabled = useSystemSetting(
    'isReduceMotionEnabled',
    'reduceMotionChanged',
  );
  const isScreenReaderEnabled = useSystemSetting(
    'isScreenReaderEnabled',
    'screenReaderChanged',
  );
  const settings = useMemo(
    () => ({isReduceMotionEnabled, isScreenReaderEnabled}),
    [isReduceMotionEnabled, isScreenReaderEnabled],
  );
  return (
    <AccessibilitySettingsContext value={settings}>
      {children}
    </AccessibilitySettingsContext>
  );
};

export const useAccessibilitySettings = () =>
  useContext(AccessibilitySettingsContext);

/** Milliseconds for a transition; 0 when the system asks for reduced motion. */
export const useAnimationDuration = () =>
  useAccessibilitySettings().isReduceMotionEnabled ? 0 : ANIMATION_DURATION;
