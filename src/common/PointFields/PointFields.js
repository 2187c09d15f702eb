import {useController} from 'react-hook-form';
import TextField from 'common/Form/TextField';
import ImportanceSelector from 'common/Importance/ImportanceSelector';
import {MAX_LENGTHS} from 'domain/schemas';
import strings from 'localization/en';

/** The fields of `pointFieldsSchema`, for a new or an existing point. */
const PointFields = ({form, textPlaceholder, focusedField = 'text'}) => {
  const {control, setFocus} = form;
  const {field: importanceField} = useController({control, name: 'importance'});
  return (
    <>
      <TextField
        control={control}
        name="text"
        label={strings.pointEditor.textLabel}
        placeholder={textPlaceholder}
        requiredMessage={strings.pointEditor.textRequired}
        lengthLimit={MAX_LENGTHS.pointText}
        autoFocus={focusedField === 'text'}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('sourceCaption')}
      />
      <ImportanceSelector
        value={importanceField.value}
        onChange={importanceField.onChange}
      />
      <TextField
        control={control}
        name="sourceCaption"
        size="small"
        label={strings.point.source}
        placeholder={strings.pointEditor.sourcePlaceholder}
        lengthLimit={MAX_LENGTHS.sourceCaption}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('notes')}
      />
      <TextField
        control={control}
        name="notes"
        size="large"
        label={strings.point.notes}
        placeholder={strings.pointEditor.notesPlaceholder}
        lengthLimit={MAX_LENGTHS.notes}
        autoFocus={focusedField === 'notes'}
      />
    </>
  );
};

export default PointFields;
