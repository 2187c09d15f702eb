import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import IconButton from 'common/Button/IconButton';
import ContentColumn from 'common/Screen/ContentColumn';
import useScreenNavigation from 'hooks/useScreenNavigation';
import strings from 'localization/en';
import {MAX_CONTROL_FONT_SCALE} from 'theme/typography';
import useStyles from './styles';

const HeaderTitle = ({title, subtitle}) => {
  const styles = useStyles();
  return (
    <View style={subtitle ? styles.truncatedTitles : styles.titles}>
      <AppText
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        role="heading"
        variant="heading"
        numberOfLines={subtitle ? 1 : undefined}>
        {title}
      </AppText>
      {subtitle && (
        <AppText
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          variant="caption"
          color="textMuted">
          {subtitle}
        </AppText>
      )}
    </View>
  );
};

/**
 * `children` are the actions, or the whole content when there is no `title`.
 * `isModal` shows a close button in place of the back arrow.
 */
const Header = ({
  title,
  subtitle,
  isModal = false,
  menuLabel,
  onMenuPress,
  children,
}) => {
  const styles = useStyles();
  const {closeScreen} = useScreenNavigation();
  return (
    <ContentColumn style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'arrow-left'}
        label={isModal ? strings.common.close : strings.common.back}
        style={styles.leadingButton}
        onPress={closeScreen}
      />
      <View style={styles.content}>
        {title && <HeaderTitle title={title} subtitle={subtitle} />}
        {children}
      </View>
      {onMenuPress && (
        <IconButton
          icon="dots-vertical"
          label={menuLabel}
          style={styles.trailingButton}
          onPress={onMenuPress}
        />
      )}
    </ContentColumn>
  );
};

export default Header;
