import {View} from 'react-native';
import useContentColumnStyle from 'hooks/useContentColumnStyle';

const ContentColumn = ({style, ...props}) => (
  <View {...props} style={[useContentColumnStyle(), style]} />
);

export default ContentColumn;
