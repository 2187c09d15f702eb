import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import Touchable from 'common/Touchable/Touchable';
import {IMPORTANCE_VALUES} from 'domain/records';
import strings from 'localization/en';
import useStyles from './styles';

const ImportanceSelector = ({value, onChange}) => {
  const styles = useStyles();
  return (
    <View style={styles.selector}>
      <AppText variant="label">{strings.importance.label}</AppText>
      <View
        role="radiogroup"
        aria-label={strings.importance.label}
        style={styles.options}>
        {IMPORTANCE_VALUES.map(importance => (
          <Touchable
            key={importance}
            role="radio"
            label={strings.importance.value(importance)}
            aria-checked={importance === value}
            style={[
              styles.option,
              importance === value && styles.selectedOption,
            ]}
            onPress={() => onChange(importance)}>
            <AppText
              variant="button"
              color={importance === value ? 'onAccent' : 'text'}>
              {importance}
            </AppText>
          </Touchable>
        ))}
      </View>
      <View style={styles.scale}>
        <AppText variant="caption" color="textMuted">
          {strings.importance.lowest}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {strings.importance.highest}
        </AppText>
      </View>
    </View>
  );
};

export default ImportanceSelector;
