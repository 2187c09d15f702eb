import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import Icon from 'common/Icon/Icon';
import useStyles from './styles';

/** A small icon and a caption. */
const IconText = ({
  icon,
  text,
  color = 'textMuted',
  variant = 'caption',
  numberOfLines,
}) => {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon name={icon} size="small" color={color} />
      <AppText variant={variant} color={color} numberOfLines={numberOfLines}>
        {text}
      </AppText>
    </View>
  );
};

export default IconText;
