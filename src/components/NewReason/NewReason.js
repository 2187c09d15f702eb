import {useState} from 'react';
import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import TextButton from 'common/Button/TextButton';
import FormScreen from 'common/Form/FormScreen';
import useDraft from 'common/Form/useDraft';
import KindBadge from 'common/KindBadge/KindBadge';
import PointFields from 'common/PointFields/PointFields';
import withArgumentMap from 'common/withArgumentMap/withArgumentMap';
import {DEFAULT_IMPORTANCE, getOppositeKind} from 'domain/records';
import {pointFieldsSchema} from 'domain/schemas';
import strings from 'localization/en';
import useStyles from './styles';

const EMPTY_FIELDS = {
  text: '',
  importance: DEFAULT_IMPORTANCE,
  sourceCaption: '',
  notes: '',
};

const NewReason = ({point: parentPoint, params}) => {
  const styles = useStyles();
  const [kind, setKind] = useState(params.kind);
  const oppositeKind = getOppositeKind(kind);
  const draft = useDraft({
    schema: pointFieldsSchema,
    defaultValues: EMPTY_FIELDS,
    writeValues: (write, fields) =>
      write('createPoint', {
        questionId: params.questionId,
        parentPointId: parentPoint.id,
        kind,
        fields,
      }),
  });

  return (
    <FormScreen
      title={strings.pointEditor.newTitles[kind]}
      draft={draft}
      canAddAnother>
      <View style={styles.parent}>
        <KindBadge kind={kind} />
        <AppText
          variant="caption"
          color="textMuted"
          numberOfLines={2}
          style={styles.parentText}>
          {strings.pointEditor.parent[kind](parentPoint.text)}
        </AppText>
        <TextButton
          title={strings.pointEditor.switchKind}
          icon="swap-horizontal"
          label={strings.kinds.changeTo[oppositeKind]}
          style={styles.switchButton}
          onPress={() => setKind(oppositeKind)}
        />
      </View>
      <PointFields
        form={draft.form}
        textPlaceholder={strings.pointEditor.textPlaceholders[kind]}
      />
    </FormScreen>
  );
};

export default withArgumentMap(NewReason);
