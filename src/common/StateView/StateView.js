import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import Button from 'common/Button/Button';
import Icon from 'common/Icon/Icon';
import useIsPhoneLandscape from 'hooks/useIsPhoneLandscape';
import useStyles from './styles';

/**
 * An empty, missing or error state, for use inside a list or ScrollArea.
 * `action` holds the props of an optional Button.
 */
const StateView = ({icon, illustration, title, message, action, children}) => {
  const styles = useStyles();
  const isIllustrationVisible = !useIsPhoneLandscape();
  return (
    <View style={styles.state}>
      {isIllustrationVisible && illustration}
      {isIllustrationVisible && icon && (
        <View style={styles.iconFrame}>
          <Icon name={icon} size="hero" color="accent" />
        </View>
      )}
      <AppText
        role="heading"
        variant={icon || illustration ? 'title' : 'heading'}
        style={styles.text}>
        {title}
      </AppText>
      <AppText color="textMuted" style={styles.text}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
};

export default StateView;
