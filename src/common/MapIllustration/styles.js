import {BADGE_SIZE, radii, spacing} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

const NODE_WIDTH = 100;
const NODE_GAP = 20;
const LINE_WIDTH = 1.5;

export default createStylesHook(colors => ({
  illustration: {alignItems: 'center', marginBottom: spacing.lg},
  node: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: NODE_WIDTH,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  rootNode: {width: 130},
  rootBadge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: radii.chip,
    backgroundColor: colors.accentTint,
  },
  lines: {flex: 1, gap: 5},
  longLine: {
    height: 5,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  shortLine: {
    width: '60%',
    height: 5,
    borderRadius: radii.round,
    backgroundColor: colors.divider,
  },
  stem: {width: LINE_WIDTH, height: 22, backgroundColor: colors.outline},
  branches: {
    width: NODE_WIDTH + NODE_GAP,
    height: 22,
    borderWidth: LINE_WIDTH,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
  },
  reasons: {flexDirection: 'row', gap: NODE_GAP},
}));
