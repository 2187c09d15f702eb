import {ScrollView} from 'react-native';
import useScrollProps from './useScrollProps';

/** A scroll view in the screen's content column, for content of bounded size. */
const ScrollArea = ({contentStyle, ...props}) => (
  <ScrollView {...useScrollProps({contentStyle})} {...props} />
);

export default ScrollArea;
