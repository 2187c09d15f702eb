import {radii, spacing} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

const ICON_FRAME_SIZE = 72;
const MAX_TEXT_WIDTH = 400;

export default createStylesHook(colors => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  iconFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: ICON_FRAME_SIZE,
    height: ICON_FRAME_SIZE,
    marginBottom: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.accentTint,
  },
  text: {width: '100%', maxWidth: MAX_TEXT_WIDTH, textAlign: 'center'},
  action: {
    maxWidth: '100%',
    marginVertical: spacing.md,
    paddingHorizontal: spacing.xl,
  },
}));
