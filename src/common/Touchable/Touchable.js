import {Pressable} from 'react-native';
import {useTheme} from 'theme/useTheme';
import useStyles from './styles';

/** A Pressable with pressed feedback. `label` is its screen reader name. */
const Touchable = ({label, role = 'button', style, ...props}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      android_ripple={{color: colors.ripple, foreground: true}}
      style={({pressed}) => [
        styles.touchable,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
};

export default Touchable;
