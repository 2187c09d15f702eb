import {Children} from 'react';
import {View} from 'react-native';
import useStyles from './styles';

/** Buttons side by side, or stacked when their titles do not fit. */
const ButtonRow = ({children}) => {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, button => (
        <View style={styles.rowItem}>{button}</View>
      ))}
    </View>
  );
};

export default ButtonRow;
