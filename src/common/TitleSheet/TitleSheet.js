import {useEffect} from 'react';
import Button from 'common/Button/Button';
import TextField from 'common/Form/TextField';
import useDraft from 'common/Form/useDraft';
import ErrorNotice from 'common/Notice/ErrorNotice';
import {useOverlayLayer} from 'common/Overlay/OverlayLayer';
import Sheet from 'common/Overlay/Sheet';
import {MAX_LENGTHS, questionFieldsSchema} from 'domain/schemas';
import strings from 'localization/en';

/** Renames `question`, or creates one. Closes with the write's result. */
const TitleSheet = ({question, onClose}) => {
  const {hasEntered} = useOverlayLayer();
  const draft = useDraft({
    schema: questionFieldsSchema,
    defaultValues: {title: question?.title ?? ''},
    writeValues: (write, {title}) =>
      question
        ? write('renameQuestion', {questionId: question.id, title})
        : write('createQuestion', {title}),
  });
  const {control, setFocus} = draft.form;
  const saveTitle = () => draft.save(onClose);

  // Android shows no keyboard for `autoFocus` in a Modal that is still opening.
  useEffect(() => {
    if (hasEntered) {
      setFocus('title');
    }
  }, [hasEntered, setFocus]);

  return (
    <Sheet
      title={
        question ? strings.question.renameTitle : strings.library.newQuestion
      }
      action={<Button title={strings.common.save} onPress={saveTitle} />}
      onDismiss={() => draft.requestExit(onClose)}>
      <ErrorNotice message={draft.errorMessage} />
      <TextField
        control={control}
        name="title"
        label={strings.question.titleLabel}
        placeholder={strings.question.titlePlaceholder}
        hint={strings.question.titleTip}
        requiredMessage={strings.question.titleRequired}
        lengthLimit={MAX_LENGTHS.title}
        returnKeyType="done"
        onSubmitEditing={saveTitle}
      />
    </Sheet>
  );
};

export default TitleSheet;
