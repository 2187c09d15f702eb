import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import Card from 'common/Card/Card';
import RadioIcon from 'common/Checkbox/RadioIcon';
import IconText from 'common/IconText/IconText';
import ListRow from 'common/ListRow/ListRow';
import SectionHeader from 'common/SectionHeader/SectionHeader';
import useToday from 'hooks/useToday';
import strings from 'localization/en';
import {formatDate} from 'localization/formats';

const ChoiceRow = ({title, message, isChecked, ...props}) => (
  <ListRow
    {...props}
    role="radio"
    aria-checked={isChecked}
    label={strings.common.sentence(title, message)}
    leading={<RadioIcon isChecked={isChecked} />}>
    <AppText variant="row">{title}</AppText>
    <AppText variant="caption" color="textMuted">
      {message}
    </AppText>
  </ListRow>
);

/** The file's contents and the choice for differing questions. */
const RestoreSummary = ({
  fileName,
  exportedAt,
  counts,
  shouldKeepBoth,
  isDisabled,
  onKeepBothChange,
}) => {
  const today = useToday();
  const differingCount = counts.differing.questions;
  return (
    <View>
      <Card>
        <AppText variant="heading">
          {strings.restore.madeOn(formatDate(exportedAt, today))}
        </AppText>
        {fileName !== '' && <IconText icon="file-outline" text={fileName} />}
        <AppText variant="rowRegular">
          {strings.restore.contents(counts.total)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {strings.restore.guarantee}
        </AppText>
      </Card>
      {differingCount > 0 && (
        <View
          role="radiogroup"
          aria-label={strings.restore.differing(differingCount)}>
          <SectionHeader title={strings.restore.differing(differingCount)} />
          <ChoiceRow
            {...strings.restore.keepBoth}
            isFirst
            isChecked={shouldKeepBoth}
            disabled={isDisabled}
            onPress={() => onKeepBothChange(true)}
          />
          <ChoiceRow
            {...strings.restore.keepMine}
            isLast
            isChecked={!shouldKeepBoth}
            disabled={isDisabled}
            onPress={() => onKeepBothChange(false)}
          />
        </View>
      )}
      <SectionHeader title={strings.restore.listTitle} />
    </View>
  );
};

export default RestoreSummary;
