import {radii, TOUCH_TARGET} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

export default createStylesHook(() => ({
  checkbox: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET,
    borderRadius: radii.round,
  },
  doneText: {textDecorationLine: 'line-through'},
}));
