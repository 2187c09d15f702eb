import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import Icon from 'common/Icon/Icon';
import {TONES} from 'theme/colors';
import {useTheme} from 'theme/useTheme';
import useStyles from './styles';

/** An inline message on a tinted background. */
const Notice = ({icon, message, tone = 'neutral'}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {foreground, background} = TONES[tone];
  return (
    <View style={[styles.notice, {backgroundColor: colors[background]}]}>
      <Icon name={icon} color={foreground} />
      <AppText variant="caption" color={foreground}>
        {message}
      </AppText>
    </View>
  );
};

export default Notice;
