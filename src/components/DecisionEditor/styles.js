import {radii, spacing} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

export default createStylesHook(colors => ({
  field: {gap: spacing.xs + spacing.xxs},
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  selectedOption: {
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
}));
