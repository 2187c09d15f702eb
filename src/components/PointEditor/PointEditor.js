import FormScreen from 'common/Form/FormScreen';
import useDraft from 'common/Form/useDraft';
import SharedPointNotice from 'common/Notice/SharedPointNotice';
import PointFields from 'common/PointFields/PointFields';
import withArgumentMap from 'common/withArgumentMap/withArgumentMap';
import {pointFieldsSchema} from 'domain/schemas';
import strings from 'localization/en';

const PointEditor = ({point, params}) => {
  const {
    id: pointId,
    questionId,
    text,
    importance,
    sourceCaption,
    notes,
  } = point;
  const draft = useDraft({
    schema: pointFieldsSchema,
    defaultValues: {text, importance, sourceCaption, notes},
    writeValues: (write, fields) =>
      write('savePoint', {questionId, pointId, fields}),
  });

  return (
    <FormScreen title={strings.pointEditor.editTitle} draft={draft}>
      <SharedPointNotice pointId={pointId} />
      <PointFields form={draft.form} focusedField={params.focusedField} />
    </FormScreen>
  );
};

export default withArgumentMap(PointEditor);
