import {radii, spacing, TOUCH_TARGET, wrappingRow} from 'theme/metrics';
import {textVariants} from 'theme/typography';
import {createStylesHook} from 'theme/useTheme';

export default createStylesHook(colors => ({
  body: {flex: 1},
  fields: {gap: spacing.lg, paddingTop: spacing.sm},
  footer: {paddingVertical: spacing.sm},

  field: {gap: spacing.xs + spacing.xxs},
  labelRow: {...wrappingRow, justifyContent: 'space-between'},
  input: {
    ...textVariants.body,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    color: colors.text,
    textAlignVertical: 'top',
  },
  // The maximum heights keep a whole field visible above the keyboard.
  small: {minHeight: TOUCH_TARGET, maxHeight: 120},
  medium: {minHeight: 76, maxHeight: 120},
  large: {minHeight: 140, maxHeight: 200},
  focusedInput: {
    borderColor: colors.accentFill,
    boxShadow: `inset 0 0 0 1px ${colors.accentFill}`,
  },
  invalidInput: {
    borderColor: colors.danger,
    backgroundColor: colors.dangerTint,
    boxShadow: `inset 0 0 0 1px ${colors.danger}`,
  },
}));
