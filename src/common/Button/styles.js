import {radii, spacing, TOUCH_TARGET} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

const centeredRow = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
};

export default createStylesHook(colors => {
  const outlined = {
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  };
  return {
    button: {
      ...centeredRow,
      gap: spacing.xs + spacing.xxs,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      borderRadius: radii.control,
    },
    title: {textAlign: 'center'},
    primary: {backgroundColor: colors.accentFill},
    secondary: outlined,
    danger: outlined,
    support: {backgroundColor: colors.supportTint},
    objection: {backgroundColor: colors.objectionTint},
    disabled: {backgroundColor: colors.surfaceMuted},

    textButton: {
      ...centeredRow,
      gap: spacing.xs,
      minWidth: TOUCH_TARGET,
      flexShrink: 1,
      paddingHorizontal: spacing.sm,
      borderRadius: radii.control,
    },
    iconButton: {
      ...centeredRow,
      width: TOUCH_TARGET,
      borderRadius: radii.round,
    },

    row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
    // The minimum width makes a pair equally wide when both titles are short.
    rowItem: {flexGrow: 1, flexShrink: 1, minWidth: '46%'},

    floatingArea: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: spacing.lg,
      pointerEvents: 'box-none',
    },
    floatingColumn: {alignItems: 'flex-end', pointerEvents: 'box-none'},
    floatingShadow: {
      maxWidth: '100%',
      borderRadius: radii.card,
      boxShadow: `0 4px 12px ${colors.shadow}`,
    },
    floatingButton: {
      minHeight: TOUCH_TARGET + spacing.sm,
      borderRadius: radii.card,
    },
  };
});
