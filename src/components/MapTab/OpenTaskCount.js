import IconText from 'common/IconText/IconText';
import {formatNumber} from 'localization/formats';

const OpenTaskCount = ({count}) =>
  count > 0 ? (
    <IconText
      icon="checkbox-marked-circle-outline"
      text={formatNumber(count)}
    />
  ) : null;

export default OpenTaskCount;
