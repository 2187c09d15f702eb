import {radii, spacing, TOUCH_TARGET} from 'theme/metrics';
import {textVariants} from 'theme/typography';
import {createStylesHook} from 'theme/useTheme';

export default createStylesHook(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  // No lineHeight: iOS misplaces the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
  },
  placeholder: {marginLeft: spacing.sm, marginRight: spacing.md},
}));
