import {View} from 'react-native';
import {useController} from 'react-hook-form';
import {useSelector} from 'react-redux';
import AppText from 'common/AppText/AppText';
import IconButton from 'common/Button/IconButton';
import FieldLabel from 'common/Form/FieldLabel';
import Icon from 'common/Icon/Icon';
import IconText from 'common/IconText/IconText';
import Sheet from 'common/Overlay/Sheet';
import PointPicker from 'common/PointPicker/PointPicker';
import Touchable from 'common/Touchable/Touchable';
import {listTaskCandidates} from 'domain/linkCandidates';
import useOverlay from 'hooks/useOverlay';
import strings from 'localization/en';
import {selectPoint} from 'store/question/questionSelectors';
import useStyles from './styles';

const PointPickerSheet = ({candidates, selectedPointId, onClose}) => (
  <Sheet
    isFullHeight
    title={strings.tasks.pointLabel}
    onDismiss={() => onClose()}>
    <PointPicker
      candidates={candidates}
      selectedPointId={selectedPointId}
      onSelect={onClose}
    />
  </Sheet>
);

const LinkedPointField = ({control, pointGraph, isPointRemoved}) => {
  const styles = useStyles();
  const openOverlay = useOverlay();
  const {field} = useController({control, name: 'pointId'});
  const point = useSelector(state => selectPoint(state, field.value));
  const valueText = point?.text ?? strings.tasks.choosePoint;

  const choosePoint = async () => {
    const candidate = await openOverlay(PointPickerSheet, {
      candidates: listTaskCandidates(pointGraph),
      selectedPointId: field.value,
    });
    if (candidate) {
      field.onChange(candidate.point.id);
    }
  };

  return (
    <View style={styles.field}>
      <FieldLabel
        label={strings.tasks.pointLabel}
        note={strings.common.optional}
      />
      <View style={styles.control}>
        <Touchable
          label={strings.common.sentence(strings.tasks.pointLabel, valueText)}
          style={styles.value}
          onPress={choosePoint}>
          <AppText
            color={point ? 'text' : 'textMuted'}
            numberOfLines={3}
            style={styles.valueText}>
            {valueText}
          </AppText>
          {!point && <Icon name="chevron-right" />}
        </Touchable>
        {point && (
          <IconButton
            icon="close-circle"
            size="medium"
            color="textMuted"
            label={strings.tasks.clearPoint}
            onPress={() => field.onChange(null)}
          />
        )}
      </View>
      {isPointRemoved && !point && (
        <IconText icon="link-variant-off" text={strings.tasks.pointRemoved} />
      )}
    </View>
  );
};

export default LinkedPointField;
