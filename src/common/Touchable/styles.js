import {Platform} from 'react-native';
import {TOUCH_TARGET} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

export default createStylesHook(() => ({
  // `overflow` clips the ripple to the corner radius.
  touchable: {minHeight: TOUCH_TARGET, overflow: 'hidden'},
  pressed: Platform.select({android: {}, default: {opacity: 0.6}}),
}));
