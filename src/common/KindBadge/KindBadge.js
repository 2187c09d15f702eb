import {View} from 'react-native';
import Icon from 'common/Icon/Icon';
import {TONES} from 'theme/colors';
import {useTheme} from 'theme/useTheme';
import useStyles from './styles';

export const KIND_ICONS = {support: 'plus', objection: 'minus'};

/** The sign of a link kind, or the unattached mark when `kind` is absent. */
const KindBadge = ({kind}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {foreground, background} = TONES[kind ?? 'neutral'];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}]}>
      <Icon
        name={kind ? KIND_ICONS[kind] : 'link-variant-off'}
        size="small"
        color={foreground}
      />
    </View>
  );
};

export default KindBadge;
