import FormScreen from 'common/Form/FormScreen';
import TextField from 'common/Form/TextField';
import useDraft from 'common/Form/useDraft';
import IconText from 'common/IconText/IconText';
import withArgumentMap from 'common/withArgumentMap/withArgumentMap';
import {MAX_LENGTHS, reviewFieldsSchema} from 'domain/schemas';
import strings from 'localization/en';

const ReviewEditor = ({argumentMap: {decision}, params: {questionId}}) => {
  const draft = useDraft({
    schema: reviewFieldsSchema,
    defaultValues: {reviewNotes: decision.reviewNotes},
    writeValues: (write, fields) => write('saveReview', {questionId, fields}),
  });

  return (
    <FormScreen title={strings.decision.lookingBack} draft={draft}>
      <IconText
        icon="flag-checkered"
        text={decision.choice}
        numberOfLines={2}
      />
      <TextField
        control={draft.form.control}
        name="reviewNotes"
        size="large"
        label={strings.decision.reviewNotesLabel}
        placeholder={strings.decision.reviewPrompt}
        lengthLimit={MAX_LENGTHS.reviewNotes}
        autoFocus
      />
    </FormScreen>
  );
};

export default withArgumentMap(ReviewEditor, {isDecisionRequired: true});
