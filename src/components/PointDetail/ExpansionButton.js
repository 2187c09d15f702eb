import TextButton from 'common/Button/TextButton';
import strings from 'localization/en';

const ExpansionButton = ({rowCount, isExpanded, onToggle}) => (
  <TextButton
    icon={isExpanded ? 'chevron-up' : 'chevron-down'}
    title={
      isExpanded ? strings.common.showFewer : strings.common.showAll(rowCount)
    }
    aria-expanded={isExpanded}
    onPress={onToggle}
  />
);

export default ExpansionButton;
