import Icon from 'common/Icon/Icon';

const CheckboxIcon = ({isChecked}) => (
  <Icon
    name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
    size="large"
    color={isChecked ? 'accent' : 'textMuted'}
  />
);

export default CheckboxIcon;
