import Icon from 'common/Icon/Icon';
import Touchable from 'common/Touchable/Touchable';
import useStyles from './styles';

const IconButton = ({
  icon,
  label,
  size = 'large',
  color = 'text',
  style,
  ...props
}) => {
  const styles = useStyles();
  if (!label) {
    throw new Error(`IconButton with icon "${icon}" requires a label`);
  }
  return (
    <Touchable {...props} label={label} style={[styles.iconButton, style]}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
};

export default IconButton;
