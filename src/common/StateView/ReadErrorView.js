import useAnnouncement from 'hooks/useAnnouncement';
import strings from 'localization/en';
import StateView from './StateView';

const ReadErrorView = ({
  title,
  message = strings.states.readFailedMessage,
  onRetry,
}) => {
  useAnnouncement(title);
  return (
    <StateView
      icon="alert-circle-outline"
      title={title}
      message={message}
      action={{title: strings.common.retry, icon: 'refresh', onPress: onRetry}}
    />
  );
};

export default ReadErrorView;
