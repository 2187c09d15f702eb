import {spacing} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

export default createStylesHook(colors => ({
  field: {flex: 1},
  status: {marginTop: spacing.xs},
  questionTitle: {marginTop: spacing.lg, marginBottom: spacing.sm},
  context: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xxs,
  },
  contextText: {flex: 1},
  nextPageError: {marginTop: spacing.md},
  highlight: {backgroundColor: colors.accentTint},
}));
