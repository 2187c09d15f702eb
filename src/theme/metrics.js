export const spacing = {xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const radii = {chip: 8, control: 12, card: 16, sheet: 20, round: 999};

export const iconSizes = {small: 16, medium: 20, large: 24, hero: 32};

export const TOUCH_TARGET = 48;
export const BADGE_SIZE = 24;
export const SCREEN_MARGIN = spacing.lg;
export const MAX_CONTENT_WIDTH = 640;
export const ANIMATION_DURATION = 200;
export const DOUBLE_TAP_INTERVAL = 300;

/** A row whose items move to further lines at large font scales. */
export const wrappingRow = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  columnGap: spacing.md,
  rowGap: spacing.xs,
};
