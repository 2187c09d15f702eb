import {spacing} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

export default createStylesHook(() => ({
  parent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  parentText: {flex: 1},
  switchButton: {flexShrink: 0, marginRight: -spacing.sm},
}));
