import {View} from 'react-native';
import useStyles from './styles';

/** The wrapping line of dots, chips and captions under a row's text. */
const Details = ({style, children}) => {
  const styles = useStyles();
  return <View style={[styles.details, style]}>{children}</View>;
};

export default Details;
