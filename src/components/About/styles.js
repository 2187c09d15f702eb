import {spacing} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

export default createStylesHook(() => ({
  identity: {alignItems: 'center', paddingTop: spacing.sm},
  licenseButton: {marginTop: spacing.md},
}));
