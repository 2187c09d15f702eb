import {FlatList} from 'react-native';
import useScrollProps from './useScrollProps';

/** A virtualized list in the screen's content column. */
const List = ({hasFloatingButton, ...props}) => (
  <FlatList
    {...useScrollProps({hasFloatingButton})}
    keyboardDismissMode="on-drag"
    windowSize={7}
    {...props}
  />
);

export default List;
