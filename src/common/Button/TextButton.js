import AppText from 'common/AppText/AppText';
import Icon from 'common/Icon/Icon';
import Touchable from 'common/Touchable/Touchable';
import {MAX_CONTROL_FONT_SCALE} from 'theme/typography';
import useStyles from './styles';

const TextButton = ({
  title,
  label = title,
  icon,
  variant = 'label',
  color = 'accent',
  disabled = false,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  const contentColor = disabled ? 'textMuted' : color;
  return (
    <Touchable
      {...touchableProps}
      label={label}
      disabled={disabled}
      style={[styles.textButton, style]}>
      {icon && <Icon name={icon} size="small" color={contentColor} />}
      <AppText
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        variant={variant}
        color={contentColor}>
        {title}
      </AppText>
    </Touchable>
  );
};

export default TextButton;
