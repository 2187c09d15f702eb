import {View} from 'react-native';
import CardRow from 'common/Card/CardRow';
import Touchable from 'common/Touchable/Touchable';
import useStyles from './styles';

/**
 * A row of a card: `leading`, then `children` in a column, then `trailing`.
 * With `onPress` it is a button named `label`. `leadingControl` and
 * `trailingControl` are separate buttons; screen readers skip nested ones.
 */
const ListRow = ({
  isFirst,
  isLast,
  leading,
  trailing,
  leadingControl,
  trailingControl,
  label,
  children,
  ...touchableProps
}) => {
  const styles = useStyles();
  const style = [
    styles.main,
    leadingControl && styles.afterControl,
    trailingControl && styles.beforeControl,
  ];
  const content = (
    <>
      {leading}
      <View style={styles.content}>{children}</View>
      {trailing}
    </>
  );
  return (
    <CardRow isFirst={isFirst} isLast={isLast} style={styles.row}>
      {leadingControl && (
        <View style={styles.leadingControl}>{leadingControl}</View>
      )}
      {touchableProps.onPress ? (
        <Touchable {...touchableProps} label={label} style={style}>
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={label} style={style}>
          {content}
        </View>
      )}
      {trailingControl && (
        <View style={styles.trailingControl}>{trailingControl}</View>
      )}
    </CardRow>
  );
};

export default ListRow;
