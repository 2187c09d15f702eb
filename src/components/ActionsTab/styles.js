import {spacing} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

export default createStylesHook(() => ({
  tab: {flex: 1},
  filter: {marginBottom: spacing.md},
}));
