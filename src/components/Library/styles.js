import {radii, spacing} from 'theme/metrics';
import {createStylesHook} from 'theme/useTheme';

export default createStylesHook(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs + spacing.xxs,
  },
  title: {flex: 1},
  menuButton: {marginRight: -spacing.md},
  listHeader: {gap: spacing.md, paddingBottom: spacing.md},

  row: {marginBottom: spacing.md, overflow: 'hidden', borderRadius: radii.card},
  pressedCard: {backgroundColor: colors.surfaceMuted},
  bar: {flexGrow: 1, flexBasis: 96},
  counts: {marginTop: spacing.xxs},
  date: {flexGrow: 1, alignItems: 'flex-end'},
}));
