import {View} from 'react-native';
import useStyles from './styles';

const Card = ({style, ...props}) => {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[styles.row, styles.first, styles.last, styles.padded, style]}
    />
  );
};

export default Card;
