import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import Icon from 'common/Icon/Icon';
import {TONES} from 'theme/colors';
import {useTheme} from 'theme/useTheme';
import useStyles from './styles';

const Chip = ({text, icon, tone = 'neutral'}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {foreground, background} = TONES[tone];
  return (
    <View style={[styles.chip, {backgroundColor: colors[background]}]}>
      {icon && <Icon name={icon} size="small" color={foreground} />}
      <AppText variant="chip" color={foreground}>
        {text}
      </AppText>
    </View>
  );
};

export default Chip;
