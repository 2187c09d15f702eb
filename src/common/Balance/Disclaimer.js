import AppText from 'common/AppText/AppText';
import strings from 'localization/en';

const Disclaimer = ({style}) => (
  <AppText variant="caption" color="textMuted" style={style}>
    {strings.balance.disclaimer}
  </AppText>
);

export default Disclaimer;
