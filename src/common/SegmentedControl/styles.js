import {radii, spacing} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

const FACE_INSET = 3;

export default createStylesHook(colors => ({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '33%',
    padding: FACE_INSET,
    borderRadius: radii.control,
  },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control - FACE_INSET,
  },
  selectedFace: {
    backgroundColor: colors.surfaceSelected,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
}));
