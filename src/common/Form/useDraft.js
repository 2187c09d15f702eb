import {useRef, useState} from 'react';
import {standardSchemaResolver} from '@hookform/resolvers/standard-schema';
import {useForm} from 'react-hook-form';
import ConfirmDialog from 'common/ConfirmDialog/ConfirmDialog';
import useOverlay from 'hooks/useOverlay';
import useWriteRequest from 'hooks/useWriteRequest';
import strings from 'localization/en';

const Phase = {EDITING: 'editing', WRITING: 'writing', FINISHED: 'finished'};

const DISCARD_DIALOG_PROPS = {
  title: strings.form.discardTitle,
  message: strings.form.discardMessage,
  confirmTitle: strings.form.discard,
  cancelTitle: strings.form.keepEditing,
  cancelVariant: 'primary',
};

/**
 * The state of one form: its fields, its write and its discard guard.
 * `writeValues(write, values)` performs the write for validated `values`.
 */
const useDraft = ({schema, defaultValues, writeValues}) => {
  const openOverlay = useOverlay();
  const form = useForm({
    resolver: standardSchemaResolver(schema),
    // Untouched fields follow the stored record, which an undo can change.
    values: defaultValues,
    resetOptions: {keepDirtyValues: true},
    mode: 'onChange',
  });
  const {isDirty} = form.formState;
  const [errorMessage, setErrorMessage] = useState(null);
  const write = useWriteRequest(setErrorMessage);
  const phaseRef = useRef(Phase.EDITING);

  /** Runs `performWrite(write)`. Its success ends the draft and its guard. */
  const finishWithWrite = async (performWrite, onSuccess) => {
    if (phaseRef.current !== Phase.EDITING) {
      return;
    }
    phaseRef.current = Phase.WRITING;
    setErrorMessage(null);
    const result = await performWrite(write);
    phaseRef.current = result ? Phase.FINISHED : Phase.EDITING;
    if (result) {
      onSuccess(result);
    }
  };

  const save = onSaved =>
    form.handleSubmit(values =>
      finishWithWrite(
        () => writeValues(write, values),
        result => onSaved(result, values),
      ),
    )();

  const restart = () => {
    // `keepFieldsRef` lets `setFocus` work before the fields render again.
    form.reset(defaultValues, {keepFieldsRef: true, keepDirtyValues: false});
    phaseRef.current = Phase.EDITING;
  };

  /**
   * The discard guard: every exit from the form passes its `exit` through here.
   * An exit during a write is ignored, so that a failure still finds the draft.
   */
  const requestExit = async exit => {
    if (phaseRef.current === Phase.WRITING) {
      return;
    }
    const hasUnsavedChanges = isDirty && phaseRef.current === Phase.EDITING;
    if (
      !hasUnsavedChanges ||
      (await openOverlay(ConfirmDialog, DISCARD_DIALOG_PROPS))
    ) {
      exit();
    }
  };

  return {
    form,
    isDirty,
    errorMessage,
    save,
    finishWithWrite,
    restart,
    requestExit,
  };
};

export default useDraft;
