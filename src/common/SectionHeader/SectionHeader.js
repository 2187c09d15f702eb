import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import useStyles from './styles';

/** `children` is an optional action, usually a TextButton. */
const SectionHeader = ({title, children}) => {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
};

export default SectionHeader;
