import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import {iconSizes} from 'theme/metrics';
import {useTheme} from 'theme/useTheme';

/** A decorative icon. The control or row around it carries the label. */
const Icon = ({name, size = 'medium', color = 'textMuted', style}) => {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={iconSizes[size]}
      color={colors[color]}
      style={style}
    />
  );
};

export default Icon;
