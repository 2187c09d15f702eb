import {spacing} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

export default createStylesHook(() => ({
  summary: {gap: spacing.md},
  snapshots: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  snapshot: {flexGrow: 1, flexShrink: 1, gap: spacing.xxs, minWidth: '46%'},
}));
