import {iconSizes, spacing, TOUCH_TARGET} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

export default createStylesHook(() => ({
  header: {gap: spacing.md, paddingBottom: spacing.md},
  toggle: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: {flex: 1, paddingTop: spacing.xxs},
  excludedValue: {textDecorationLine: 'line-through'},
  decisive: {
    alignContent: 'center',
    minHeight: TOUCH_TARGET,
    marginTop: -spacing.lg,
    paddingLeft: spacing.lg + iconSizes.large + spacing.md,
    paddingRight: spacing.sm,
    pointerEvents: 'box-none',
  },
}));
