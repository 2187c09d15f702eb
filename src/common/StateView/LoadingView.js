import {ActivityIndicator, View} from 'react-native';
import useHasElapsed from 'hooks/useHasElapsed';
import strings from 'localization/en';
import {useTheme} from 'theme/useTheme';
import useStyles from './styles';

// Most reads finish sooner, and a spinner for them would only flicker.
const SPINNER_DELAY = 250;

const LoadingView = ({label = strings.common.loading}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const isSpinnerVisible = useHasElapsed(SPINNER_DELAY);

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.state}>
      {isSpinnerVisible && (
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      )}
    </View>
  );
};

export default LoadingView;
