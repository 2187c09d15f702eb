import {View} from 'react-native';
import useStyles from './styles';

/** One slice of a card, so that a virtualized list can draw a long card. */
const CardRow = ({
  isFirst = false,
  isLast = false,
  hasDivider = !isFirst,
  style,
  children,
}) => {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {hasDivider && <View style={styles.divider} />}
      <View style={style}>{children}</View>
    </View>
  );
};

/** The CardRow props of the row at `index` among `rowCount` rows. */
export const getRowEdges = (index, rowCount) => ({
  isFirst: index === 0,
  isLast: index === rowCount - 1,
});

export default CardRow;
