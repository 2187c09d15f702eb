import {FlatList} from 'react-native';
import useScrollProps from './useScrollProps';

/**
 * A virtualized list in the screen's content column. With a memoized
 * `renderItem`, only the cells whose item changed render again.
 */
const List = ({hasFloatingButton, ...props}) => (
  <FlatList
    {...useScrollProps({hasFloatingButton})}
    strictMode
    keyboardDismissMode="on-drag"
    windowSize={7}
    {...props}
  />
);

export default List;
