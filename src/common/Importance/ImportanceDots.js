import {View} from 'react-native';
import {IMPORTANCE_VALUES} from 'domain/records';
import {useTheme} from 'theme/useTheme';
import useStyles from './styles';

const ImportanceDots = ({importance, color = 'textMuted'}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const filledStyle = {backgroundColor: colors[color]};
  return (
    <View style={styles.dots}>
      {IMPORTANCE_VALUES.map(value => (
        <View
          key={value}
          style={[
            styles.dot,
            value <= importance ? filledStyle : styles.emptyDot,
          ]}
        />
      ))}
    </View>
  );
};

export default ImportanceDots;
