import {SCREEN_MARGIN, spacing, TOUCH_TARGET} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

export default createStylesHook(colors => ({
  items: {
    marginHorizontal: -SCREEN_MARGIN,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: TOUCH_TARGET + spacing.xs,
    paddingHorizontal: SCREEN_MARGIN,
  },
}));
