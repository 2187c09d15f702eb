import {MAX_CONTENT_WIDTH, radii, SCREEN_MARGIN, spacing} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

const MAX_DIALOG_WIDTH = 400;
const fill = {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0};

export default createStylesHook(colors => ({
  layer: fill,
  scrim: {...fill, backgroundColor: colors.scrim},
  frame: {flex: 1, pointerEvents: 'box-none'},

  sheetPosition: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: spacing.sm,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fullHeightSheet: {flex: 1, backgroundColor: colors.background},
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  sheetHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  sheetTitle: {flex: 1, marginVertical: spacing.sm},
  sheetBody: {flexShrink: 1},
  sheetAction: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md},
  sheetContent: {
    paddingTop: spacing.xs,
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: spacing.md,
  },

  dialogPosition: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SCREEN_MARGIN,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  dialogContent: {
    gap: spacing.xs,
    padding: spacing.xl,
    paddingBottom: spacing.sm,
  },
  dialogButtons: {padding: spacing.xl, paddingTop: spacing.md},
}));
