import {spacing, TOUCH_TARGET, wrappingRow} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

export default createStylesHook(() => ({
  header: {
    ...wrappingRow,
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET,
    marginTop: spacing.sm,
    // Aligns the text of a TextButton with the edge of the cards.
    marginRight: -spacing.sm,
  },
  title: {paddingVertical: spacing.sm},
}));
