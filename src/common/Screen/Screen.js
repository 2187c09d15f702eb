import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useStyles from './styles';

/**
 * The frame of every screen. The header is inside it, so the keyboard needs no
 * header offset. Lists and bars add the bottom inset, which the keyboard covers.
 */
const Screen = ({children}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}>
      <View style={[styles.content, {paddingTop: insets.top}]}>{children}</View>
    </KeyboardAvoidingView>
  );
};

export default Screen;
