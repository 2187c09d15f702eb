import AppText from 'common/AppText/AppText';
import Icon from 'common/Icon/Icon';
import Touchable from 'common/Touchable/Touchable';
import {MAX_CONTROL_FONT_SCALE} from 'theme/typography';
import useStyles from './styles';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'danger',
  support: 'support',
  objection: 'objection',
};

/** `label` replaces `title` for screen readers when the title lacks context. */
const Button = ({
  title,
  label = title,
  icon,
  variant = 'primary',
  disabled = false,
  style,
  onPress,
}) => {
  const styles = useStyles();
  const color = disabled ? 'textMuted' : CONTENT_COLORS[variant];
  return (
    <Touchable
      label={label}
      disabled={disabled}
      style={[
        styles.button,
        disabled ? styles.disabled : styles[variant],
        style,
      ]}
      onPress={onPress}>
      {icon && <Icon name={icon} color={color} />}
      <AppText
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        variant="button"
        color={color}
        style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
};

export default Button;
