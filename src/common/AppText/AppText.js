import {Text} from 'react-native';
import {textVariants} from 'theme/typography';
import {useTheme} from 'theme/useTheme';
import useStyles from './styles';

/** `variant` names a text variant and `color` a color token of the theme. */
const AppText = ({variant = 'body', color = 'text', style, ...props}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <Text
      {...props}
      style={[
        styles.text,
        textVariants[variant],
        {color: colors[color]},
        style,
      ]}
    />
  );
};

export default AppText;
