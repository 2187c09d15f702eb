import {memo} from 'react';
import AppText from 'common/AppText/AppText';
import RadioIcon from 'common/Checkbox/RadioIcon';
import Icon from 'common/Icon/Icon';
import ImportanceDots from 'common/Importance/ImportanceDots';
import Details from 'common/ListRow/Details';
import ListRow from 'common/ListRow/ListRow';
import {ErrorCode} from 'domain/errorCodes';
import strings from 'localization/en';

const getCaption = ({errorCode, linkedKind, isRoot, isUnattached}) => {
  if (errorCode === ErrorCode.DUPLICATE_LINK) {
    return linkedKind
      ? strings.picker.alreadyLinked[linkedKind]
      : strings.picker.alreadyParent;
  }
  if (errorCode) {
    return strings.picker.invalidReasons[errorCode];
  }
  if (linkedKind) {
    return strings.picker.currentlyLinked[linkedKind];
  }
  if (isRoot) {
    return strings.map.mainQuestion;
  }
  return isUnattached ? strings.kinds.unattached : null;
};

/** An invalid candidate is greyed but stays pressable, to explain the refusal. */
const CandidateRow = ({candidate, isSelected, isFirst, isLast, onSelect}) => {
  const {point, errorCode} = candidate;
  const caption = getCaption(candidate);
  return (
    <ListRow
      isFirst={isFirst}
      isLast={isLast}
      role="radio"
      aria-checked={isSelected}
      label={strings.common.sentence(
        point.text,
        !errorCode && strings.importance.value(point.importance),
        caption,
      )}
      leading={
        errorCode ? (
          <Icon name="cancel" size="large" />
        ) : (
          <RadioIcon isChecked={isSelected} />
        )
      }
      onPress={() => onSelect(candidate)}>
      <AppText
        variant="row"
        color={errorCode ? 'textMuted' : 'text'}
        numberOfLines={2}>
        {point.text}
      </AppText>
      <Details>
        {!errorCode && <ImportanceDots importance={point.importance} />}
        {caption && (
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        )}
      </Details>
    </ListRow>
  );
};

export default memo(CandidateRow);
