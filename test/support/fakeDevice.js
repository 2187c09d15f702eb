import {
  AccessibilityInfo,
  BackHandler,
  TextInput,
  useColorScheme,
} from 'react-native';
import {act} from '@testing-library/react-native';

/** Noon in local time, so that the date is the same in every time zone. */
export const START_DATE = new Date(2025, 5, 15, 12);

// The preset's native animations end after one frame, and one tap can chain
// several: a dialog closes, then its sheet.
const FRAME_DURATION = 16;
const SETTLE_FRAME_COUNT = 4;

/** The fake time that each user action takes, in milliseconds. */
export const SETTLE_DURATION = FRAME_DURATION * SETTLE_FRAME_COUNT;

let backListeners = [];

/** Starts the fake clock and sets React Native's mocks to these settings. */
export const resetDevice = ({
  colorScheme = 'light',
  isScreenReaderEnabled = false,
  isReduceMotionEnabled = false,
} = {}) => {
  jest.useFakeTimers({now: START_DATE});
  useColorScheme.mockReturnValue(colorScheme);
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(
    isScreenReaderEnabled,
  );
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(
    isReduceMotionEnabled,
  );
  AccessibilityInfo.announceForAccessibility.mockClear();
  TextInput.prototype.focus.mockClear();

  backListeners = [];
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((eventName, listener) => {
      backListeners.unshift(listener);
      return {
        remove: () => {
          backListeners = backListeners.filter(other => other !== listener);
        },
      };
    });
};

/** Calls the back listeners as Android does: newest first, until one handles it. */
export const emitBackPress = () => backListeners.some(listener => listener());

export const advanceTime = milliseconds =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Lets pending promises, effects and transitions finish. */
export const settleApp = async () => {
  for (let frame = 0; frame < SETTLE_FRAME_COUNT; frame += 1) {
    await advanceTime(FRAME_DURATION);
  }
};

/** Returns what the screen reader was asked to speak, oldest first. */
export const listAnnouncements = () =>
  AccessibilityInfo.announceForAccessibility.mock.calls.map(([text]) => text);

/** Returns the label of the input on which `focus()` was last called. */
export const getLastFocusedLabel = () =>
  TextInput.prototype.focus.mock.contexts.at(-1)?.props['aria-label'];
