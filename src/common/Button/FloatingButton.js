import {View} from 'react-native';
import ContentColumn from 'common/Screen/ContentColumn';
import Button from './Button';
import useStyles from './styles';

/** The list behind it sets `hasFloatingButton` to keep its last row clear. */
const FloatingButton = ({title, bottomInset = 0, onPress}) => {
  const styles = useStyles();
  return (
    <View style={[styles.floatingArea, {marginBottom: bottomInset}]}>
      <ContentColumn style={styles.floatingColumn}>
        <View style={styles.floatingShadow}>
          <Button
            title={title}
            icon="plus"
            style={styles.floatingButton}
            onPress={onPress}
          />
        </View>
      </ContentColumn>
    </View>
  );
};

export default FloatingButton;
