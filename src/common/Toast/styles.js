import {radii, spacing, TOUCH_TARGET, wrappingRow} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

export default createStylesHook(colors => ({
  column: {pointerEvents: 'box-none'},
  hiddenColumn: {pointerEvents: 'none'},
  card: {
    ...wrappingRow,
    alignContent: 'center',
    justifyContent: 'flex-end',
    minHeight: TOUCH_TARGET,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  message: {flexGrow: 1, paddingVertical: spacing.md},
}));
