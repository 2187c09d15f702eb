import {useMemo} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_CONTENT_WIDTH, SCREEN_MARGIN} from 'theme/metrics';

/** Centers content, limits its width and keeps it inside the side insets. */
const useContentColumnStyle = () => {
  const {left, right} = useSafeAreaInsets();
  return useMemo(() => {
    const paddingLeft = left + SCREEN_MARGIN;
    const paddingRight = right + SCREEN_MARGIN;
    return {
      alignSelf: 'center',
      width: '100%',
      maxWidth: paddingLeft + MAX_CONTENT_WIDTH + paddingRight,
      paddingLeft,
      paddingRight,
    };
  }, [left, right]);
};

export default useContentColumnStyle;
