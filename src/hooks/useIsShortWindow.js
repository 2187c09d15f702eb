import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_HEIGHT = 480;

/** True for a phone in landscape and for a split screen. */
const useIsShortWindow = () =>
  useWindowDimensions().height < MIN_REGULAR_HEIGHT;

export default useIsShortWindow;
