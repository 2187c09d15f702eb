import {spacing, TOUCH_TARGET, wrappingRow} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

export default createStylesHook(() => ({
  row: {flexDirection: 'row', alignItems: 'center'},
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  afterControl: {paddingLeft: 0},
  beforeControl: {paddingRight: 0},
  leadingControl: {alignSelf: 'flex-start', paddingLeft: spacing.xs},
  trailingControl: {paddingRight: spacing.xs},
  content: {flex: 1, gap: spacing.xxs},
  details: {...wrappingRow, columnGap: spacing.sm + spacing.xxs},
}));
