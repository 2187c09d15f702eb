import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import Icon from 'common/Icon/Icon';
import useAnnouncement from 'hooks/useAnnouncement';
import useStyles from './styles';

/** Shows and announces `message`. Renders nothing without one. */
const ErrorNotice = ({message}) => {
  const styles = useStyles();
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={[styles.notice, styles.error]}>
      <Icon name="alert-circle-outline" color="danger" />
      <AppText variant="row" color="danger">
        {message}
      </AppText>
    </View>
  );
};

export default ErrorNotice;
