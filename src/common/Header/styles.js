import {spacing} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

export default createStylesHook(() => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs + spacing.xxs,
  },
  leadingButton: {marginLeft: -spacing.md, marginRight: spacing.xs},
  trailingButton: {marginRight: -spacing.md},
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  // No flexShrink: Yoga never wraps a row's only child that grows and shrinks.
  titles: {flexGrow: 1, maxWidth: '100%'},
  truncatedTitles: {flex: 1},
}));
