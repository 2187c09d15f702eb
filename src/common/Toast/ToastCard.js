import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import TextButton from 'common/Button/TextButton';
import ContentColumn from 'common/Screen/ContentColumn';
import useStyles from './styles';

// The library keeps a hidden toast mounted, so it is made inert here.
const ToastCard = ({message, action, isVisible}) => {
  const styles = useStyles();
  return (
    <ContentColumn
      aria-hidden={!isVisible}
      style={isVisible ? styles.column : styles.hiddenColumn}>
      <View style={styles.card}>
        <AppText
          variant="row"
          color="inverseText"
          numberOfLines={4}
          style={styles.message}>
          {message}
        </AppText>
        {action && (
          <TextButton
            title={action.label}
            variant="button"
            color="inverseAccent"
            onPress={action.onPress}
          />
        )}
      </View>
    </ContentColumn>
  );
};

export default ToastCard;
