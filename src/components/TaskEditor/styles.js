import {radii, spacing} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

export default createStylesHook(colors => ({
  field: {gap: spacing.xs + spacing.xxs},
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
  },
  valueText: {flex: 1},
}));
