import {spacing, wrappingRow} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

const MIN_PARENT_TEXT_WIDTH = 150;

export default createStylesHook(() => ({
  parent: {
    ...wrappingRow,
    columnGap: spacing.sm,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  parentText: {flexGrow: 1, flexBasis: MIN_PARENT_TEXT_WIDTH},
  switchButton: {marginRight: -spacing.sm},
}));
