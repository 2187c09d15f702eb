import {radii, spacing, wrappingRow} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

export const SEGMENT_GAP = 2;

export default createStylesHook(colors => ({
  bar: {height: 18, paddingVertical: 4},
  thinBar: {height: 10, paddingVertical: 3},
  track: {flex: 1, overflow: 'hidden', borderRadius: radii.round},
  emptyTrack: {backgroundColor: colors.surfaceMuted},
  segments: {flex: 1, flexDirection: 'row', marginHorizontal: -SEGMENT_GAP / 2},
  support: {backgroundColor: colors.support},
  objection: {backgroundColor: colors.objection},
  midpoint: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '50%',
    width: 2,
    marginLeft: -1,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },

  overview: {gap: spacing.xs},
  spreadRow: {...wrappingRow, justifyContent: 'space-between'},
  labels: {flexShrink: 1},
}));
