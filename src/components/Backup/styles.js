import {radii, spacing, TOUCH_TARGET} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

export default createStylesHook(colors => ({
  progress: {
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
  },
  progressLabels: {flexDirection: 'row', justifyContent: 'space-between'},
  track: {
    height: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
  fill: {flex: 1, backgroundColor: colors.accentFill},
}));
