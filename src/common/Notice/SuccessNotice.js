import useAnnouncement from 'hooks/useAnnouncement';
import Notice from './Notice';

const SuccessNotice = ({message}) => {
  useAnnouncement(message);
  return <Notice icon="check-circle" tone="support" message={message} />;
};

export default SuccessNotice;
