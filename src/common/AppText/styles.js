import {createStylesHook} from 'theme/useTheme';

export default createStylesHook(() => ({
  // Inside a row, text wraps instead of pushing its siblings off the screen.
  text: {flexShrink: 1},
}));
