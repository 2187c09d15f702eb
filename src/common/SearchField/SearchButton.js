import AppText from 'common/AppText/AppText';
import Icon from 'common/Icon/Icon';
import Touchable from 'common/Touchable/Touchable';
import useStyles from './styles';

/** Looks like a SearchField, and opens the screen that has one. */
const SearchButton = ({placeholder, onPress}) => {
  const styles = useStyles();
  return (
    <Touchable label={placeholder} style={styles.field} onPress={onPress}>
      <Icon name="magnify" />
      <AppText color="textMuted" numberOfLines={1} style={styles.placeholder}>
        {placeholder}
      </AppText>
    </Touchable>
  );
};

export default SearchButton;
