import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import Icon from 'common/Icon/Icon';
import Touchable from 'common/Touchable/Touchable';
import useStyles from './styles';

/** `options` is an array of `{value, title, icon?, selectedColor?}`. */
const SegmentedControl = ({label, options, value, style, onChange}) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected
          ? (option.selectedColor ?? 'text')
          : 'textMuted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.title}
            aria-checked={isSelected}
            style={styles.option}
            onPress={() => onChange(option.value)}>
            <View style={[styles.face, isSelected && styles.selectedFace]}>
              {option.icon && (
                <Icon name={option.icon} size="small" color={color} />
              )}
              <AppText variant="row" color={color}>
                {option.title}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

export default SegmentedControl;
