import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ContentColumn from './ContentColumn';
import useStyles from './styles';

const BottomBar = ({role, style, children}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bottomBar, {paddingBottom: insets.bottom}]}>
      <ContentColumn role={role} style={[styles.bottomBarContent, style]}>
        {children}
      </ContentColumn>
    </View>
  );
};

export default BottomBar;
