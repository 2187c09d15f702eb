import {View} from 'react-native';
import {useController} from 'react-hook-form';
import AppText from 'common/AppText/AppText';
import FieldLabel from 'common/Form/FieldLabel';
import Touchable from 'common/Touchable/Touchable';
import {computeReviewDueDate, REVIEW_INTERVALS} from 'domain/decision';
import useToday from 'hooks/useToday';
import strings from 'localization/en';
import {formatDate} from 'localization/formats';
import useStyles from './styles';

/** A saved date that no interval yields today remains available as an option. */
const listOptions = (savedDate, today) => {
  const options = [
    {date: null, title: strings.decision.noReview},
    ...Object.keys(REVIEW_INTERVALS).map(intervalName => ({
      date: computeReviewDueDate(intervalName, new Date()),
      title: strings.decision.reviewIntervals[intervalName],
    })),
  ];
  return options.some(({date}) => date === savedDate)
    ? options
    : [{date: savedDate, title: formatDate(savedDate, today)}, ...options];
};

const ReviewDateField = ({control, savedDate}) => {
  const styles = useStyles();
  const today = useToday();
  const {field} = useController({control, name: 'reviewDueDate'});

  return (
    <View style={styles.field}>
      <FieldLabel
        label={strings.decision.reviewLabel}
        note={strings.common.optional}
      />
      <View
        role="radiogroup"
        aria-label={strings.decision.reviewLabel}
        style={styles.options}>
        {listOptions(savedDate, today).map(({date, title}) => (
          <Touchable
            key={title}
            role="radio"
            label={title}
            aria-checked={date === field.value}
            style={[
              styles.option,
              date === field.value && styles.selectedOption,
            ]}
            onPress={() => field.onChange(date)}>
            <AppText
              variant="row"
              color={date === field.value ? 'accent' : 'text'}>
              {title}
            </AppText>
          </Touchable>
        ))}
      </View>
      {field.value !== null && field.value > today && (
        <AppText variant="caption" color="textMuted">
          {strings.decision.reviewHint(formatDate(field.value, today))}
        </AppText>
      )}
    </View>
  );
};

export default ReviewDateField;
