import {spacing} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

export const SPACE_WIDTH = 4;

export default createStylesHook(() => ({
  options: {gap: spacing.md},
  line: {
    minHeight: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 1,
  },
  firstLine: {paddingTop: spacing.lg},
  lastLine: {paddingBottom: spacing.lg},
}));
