import {useState} from 'react';
import Button from 'common/Button/Button';
import IconText from 'common/IconText/IconText';
import useAnnouncement from 'hooks/useAnnouncement';
import strings from 'localization/en';

/** Saves `draft`, confirms its `text` field, and starts an empty draft. */
const AddAnotherButton = ({draft}) => {
  const [confirmation, setConfirmation] = useState(null);
  useAnnouncement(confirmation);

  const saveAndRestart = () => {
    // The second tap of a double tap would report the new draft as empty.
    if (confirmation && !draft.isDirty) {
      return;
    }
    draft.save(() => {
      setConfirmation(strings.form.added(draft.form.getValues('text').trim()));
      draft.restart();
      draft.form.setFocus('text');
    });
  };

  return (
    <>
      {confirmation && (
        <IconText
          icon="check"
          color="support"
          text={confirmation}
          numberOfLines={1}
        />
      )}
      <Button
        variant="secondary"
        title={strings.common.saveAndAddAnother}
        onPress={saveAndRestart}
      />
    </>
  );
};

export default AddAnotherButton;
