import {BADGE_SIZE, radii, spacing} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

const ROW_GAP = spacing.sm;
const CARD_PADDING = 10;
const CARD_BORDER_WIDTH = 1;
const BADGE_GAP = spacing.sm;
const CHEVRON_CLEARANCE = 24;
const LINE_WIDTH = 1.5;

export const ROW_WIDTH_WITHOUT_TEXT =
  2 * (CARD_BORDER_WIDTH + CARD_PADDING) +
  BADGE_SIZE +
  BADGE_GAP +
  CHEVRON_CLEARANCE;

export default createStylesHook(colors => ({
  tab: {flex: 1},
  buttonBar: {
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  unattachedHeader: {marginTop: spacing.xl},

  rootButton: {borderRadius: radii.card},
  // No flexShrink: Yoga never wraps a row's only child that grows and shrinks.
  rootBalance: {flexGrow: 1, maxWidth: '100%', alignItems: 'flex-end'},

  row: {paddingTop: ROW_GAP},
  card: {
    flexDirection: 'row',
    gap: BADGE_GAP,
    padding: CARD_PADDING,
    borderWidth: CARD_BORDER_WIDTH,
    borderColor: colors.divider,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  content: {flex: 1, gap: spacing.xxs, paddingTop: spacing.xxs},
  collapsibleText: {marginRight: CHEVRON_CLEARANCE},
  collapseButton: {
    position: 'absolute',
    top: ROW_GAP,
    right: 0,
    paddingLeft: spacing.sm,
  },

  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderLeftWidth: LINE_WIDTH,
    borderColor: colors.outline,
  },
  elbow: {
    position: 'absolute',
    top: 0,
    height: ROW_GAP + CARD_BORDER_WIDTH + CARD_PADDING + BADGE_SIZE / 2,
    borderLeftWidth: LINE_WIDTH,
    borderBottomWidth: LINE_WIDTH,
    borderBottomLeftRadius: radii.chip,
    borderColor: colors.outline,
  },
}));
