import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import Card from 'common/Card/Card';
import IconText from 'common/IconText/IconText';
import SectionHeader from 'common/SectionHeader/SectionHeader';
import useToday from 'hooks/useToday';
import strings from 'localization/en';
import {formatDate} from 'localization/formats';

const getDateText = ({reviewedAt, reviewDueDate}, today) => {
  if (reviewedAt) {
    return strings.decision.reviewedOn(formatDate(reviewedAt, today));
  }
  return (
    reviewDueDate &&
    strings.decision.reviewPlanned(formatDate(reviewDueDate, today))
  );
};

const ReviewSection = ({decision}) => {
  const dateText = getDateText(decision, useToday());
  return (
    <View>
      <SectionHeader title={strings.decision.lookingBack} />
      <Card>
        {decision.reviewedAt ? (
          <AppText selectable>{decision.reviewNotes}</AppText>
        ) : (
          <AppText variant="rowRegular" color="textMuted">
            {strings.decision.reviewPrompt}
          </AppText>
        )}
        {dateText && <IconText icon="calendar-blank-outline" text={dateText} />}
      </Card>
    </View>
  );
};

export default ReviewSection;
