import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import useStyles from './styles';

/** `note` is the counter or "Optional" at the right of the label. */
const FieldLabel = ({label, note, noteColor = 'textMuted'}) => {
  const styles = useStyles();
  return (
    <View style={styles.labelRow}>
      <AppText variant="label">{label}</AppText>
      {note && (
        <AppText variant="caption" color={noteColor}>
          {note}
        </AppText>
      )}
    </View>
  );
};

export default FieldLabel;
