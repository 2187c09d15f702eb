import {spacing, wrappingRow} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

const MIN_DISCLAIMER_WIDTH = 160;

export default createStylesHook(() => ({
  questionLink: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    maxWidth: '100%',
    marginBottom: -spacing.sm,
  },
  importance: {marginTop: spacing.xs},
  block: {marginTop: spacing.md},
  field: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },

  balanceHeader: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  contributor: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs + spacing.xxs,
  },
  contributorText: {flex: 1},
  contributorsEnd: {minHeight: spacing.md},
  balanceFooter: {
    ...wrappingRow,
    justifyContent: 'flex-end',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  disclaimer: {flexGrow: 1, flexBasis: MIN_DISCLAIMER_WIDTH},
}));
