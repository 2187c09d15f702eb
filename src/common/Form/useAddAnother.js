import {useState} from 'react';
import useAnnouncement from 'hooks/useAnnouncement';
import strings from 'localization/en';

/** `saveAndRestart` saves `draft`, confirms its `text` field and empties it. */
const useAddAnother = draft => {
  const [confirmation, setConfirmation] = useState(null);
  useAnnouncement(confirmation);

  const saveAndRestart = () => {
    // The second tap of a double tap would report the new draft as empty.
    if (confirmation && !draft.isDirty) {
      return;
    }
    draft.save((result, {text}) => {
      setConfirmation(strings.form.added(text));
      draft.restart();
      draft.form.setFocus('text');
    });
  };

  return {confirmation, saveAndRestart};
};

export default useAddAnother;
