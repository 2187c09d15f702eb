import {radii, spacing} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

export default createStylesHook(colors => ({
  card: {gap: spacing.md, marginBottom: spacing.md},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  iconFrame: {
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
}));
