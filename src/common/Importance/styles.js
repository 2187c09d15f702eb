import {radii, spacing} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

const DOT_SIZE = 7;

export default createStylesHook(colors => ({
  dots: {flexDirection: 'row', gap: 3, paddingVertical: 5.5},
  dot: {width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.round},
  emptyDot: {borderWidth: 1, borderColor: colors.outline},

  selector: {gap: spacing.xs + spacing.xxs},
  options: {flexDirection: 'row', gap: spacing.sm},
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  selectedOption: {
    borderColor: colors.accentFill,
    backgroundColor: colors.accentFill,
  },
  scale: {flexDirection: 'row', justifyContent: 'space-between'},
}));
