import {radii, spacing} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

export default createStylesHook(() => ({
  tabs: {flexDirection: 'row', paddingVertical: 0},
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  stackedTab: {paddingVertical: spacing.sm},
  inlineTab: {flexDirection: 'row', gap: spacing.sm},
}));
