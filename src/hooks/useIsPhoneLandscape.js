import {useWindowDimensions} from 'react-native';

// A phone's short side is below this length, and its long side above.
const BREAKPOINT = 480;

const useIsPhoneLandscape = () => {
  const {width, height} = useWindowDimensions();
  return height < BREAKPOINT && width > BREAKPOINT;
};

export default useIsPhoneLandscape;
