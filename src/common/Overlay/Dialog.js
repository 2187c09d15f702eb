import {Animated, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppText from 'common/AppText/AppText';
import OverlayFrame from './OverlayFrame';
import {useOverlayLayer} from './OverlayLayer';
import useStyles from './styles';

/** `children` are the dialog's buttons. */
const Dialog = ({title, message, onDismiss, children}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {progress} = useOverlayLayer();
  return (
    <OverlayFrame style={styles.dialogPosition} onDismiss={onDismiss}>
      <Animated.View
        role="alertdialog"
        aria-modal
        aria-label={title}
        style={[
          styles.dialog,
          {opacity: progress, marginBottom: insets.bottom},
        ]}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.dialogContent}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="textMuted">{message}</AppText>
        </ScrollView>
        <View style={styles.dialogButtons}>{children}</View>
      </Animated.View>
    </OverlayFrame>
  );
};

export default Dialog;
