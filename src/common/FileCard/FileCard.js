import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import Icon from 'common/Icon/Icon';
import ErrorNotice from 'common/Notice/ErrorNotice';
import SuccessNotice from 'common/Notice/SuccessNotice';
import useStyles from './styles';

/**
 * One file operation. `request` comes from `useFileRequest`, and `button`
 * holds Button props plus the `pendingTitle` shown while the request runs.
 */
const FileCard = ({
  icon,
  title,
  message,
  request,
  successMessage,
  button,
  children,
}) => {
  const styles = useStyles();
  const {pendingTitle, ...buttonProps} = button;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.iconFrame}>
          <Icon name={icon} size="large" color="accent" />
        </View>
        <AppText role="heading" variant="heading" numberOfLines={3}>
          {title}
        </AppText>
      </View>
      <AppText variant="rowRegular" color="textMuted">
        {message}
      </AppText>
      {children}
      <ErrorNotice message={request.errorMessage} />
      {successMessage && <SuccessNotice message={successMessage} />}
      <Button
        {...buttonProps}
        {...(request.isPending && {title: pendingTitle, disabled: true})}
      />
    </Card>
  );
};

export default FileCard;
