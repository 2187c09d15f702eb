import Icon from 'common/Icon/Icon';

const RadioIcon = ({isChecked}) => (
  <Icon
    name={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
    size="large"
    color={isChecked ? 'accent' : 'textMuted'}
  />
);

export default RadioIcon;
