import {spacing} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

export default createStylesHook(() => ({
  header: {gap: spacing.md, paddingBottom: spacing.md},
}));
