import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import strings from 'localization/en';
import {formatSignedNumber} from 'localization/formats';
import BalanceBar from './BalanceBar';
import {getBalanceColor} from './balanceTone';
import useStyles from './styles';

/** The label, net total, bar and both totals of `balance`. */
const BalanceOverview = ({
  balance,
  label = strings.balance.label(balance),
  caption,
}) => {
  const styles = useStyles();
  const color = getBalanceColor(balance);
  const netText = formatSignedNumber(balance.net);
  const forText = strings.balance.forTotal(balance.forTotal);
  const againstText = strings.balance.againstTotal(balance.againstTotal);
  return (
    <View
      accessible
      aria-label={strings.common.sentence(
        `${label} ${netText}`,
        forText,
        againstText,
        caption,
      )}
      style={styles.overview}>
      <View style={styles.spreadRow}>
        <View style={styles.labels}>
          <AppText variant="heading" color={color}>
            {label}
          </AppText>
          {caption && (
            <AppText variant="caption" color="textMuted">
              {caption}
            </AppText>
          )}
        </View>
        <AppText variant="display" color={color}>
          {netText}
        </AppText>
      </View>
      <BalanceBar balance={balance} />
      <View style={styles.spreadRow}>
        <AppText variant="label" color="support">
          {forText}
        </AppText>
        <AppText variant="label" color="objection">
          {againstText}
        </AppText>
      </View>
    </View>
  );
};

export default BalanceOverview;
