import {spacing} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

export default createStylesHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flex: 1},
  bottomBar: {
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  bottomBarContent: {gap: spacing.sm, paddingVertical: spacing.md},
}));
