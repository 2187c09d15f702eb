import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import useAnnouncement from 'hooks/useAnnouncement';
import useStyles from './styles';

const ProgressBar = ({label, percentage}) => {
  const styles = useStyles();
  useAnnouncement(label);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.progress}>
      <View style={styles.progressLabels}>
        <AppText variant="row">{label}</AppText>
        <AppText variant="row" color="textMuted">
          {percentage}%
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, {width: `${percentage}%`}]} />
      </View>
    </View>
  );
};

export default ProgressBar;
