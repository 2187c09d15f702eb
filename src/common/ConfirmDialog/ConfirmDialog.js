import Button from 'common/Button/Button';
import ButtonRow from 'common/Button/ButtonRow';
import Dialog from 'common/Overlay/Dialog';
import strings from 'localization/en';

/** Asks before a destructive action. Closes with true only when confirmed. */
const ConfirmDialog = ({
  title,
  message,
  confirmTitle = strings.common.delete,
  cancelTitle = strings.common.cancel,
  cancelVariant = 'secondary',
  onClose,
}) => (
  <Dialog title={title} message={message} onDismiss={() => onClose(false)}>
    <ButtonRow>
      <Button
        title={confirmTitle}
        variant="danger"
        onPress={() => onClose(true)}
      />
      <Button
        title={cancelTitle}
        variant={cancelVariant}
        onPress={() => onClose(false)}
      />
    </ButtonRow>
  </Dialog>
);

export default ConfirmDialog;
