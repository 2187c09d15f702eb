import {useWindowDimensions} from 'react-native';
import AppText from 'common/AppText/AppText';
import IconButton from 'common/Button/IconButton';
import useMenu from 'common/Menu/useMenu';
import ContentColumn from 'common/Screen/ContentColumn';
import useScreenNavigation from 'hooks/useScreenNavigation';
import strings from 'localization/en';
import {ROUTE_ABOUT, ROUTE_BACKUP} from 'navigation/routes';
import useStyles from './styles';

// In a narrower window the display size does not fit at 200% font scale.
const MIN_WIDTH_FOR_DISPLAY_TITLE = 360;

const LibraryHeader = () => {
  const styles = useStyles();
  const {width} = useWindowDimensions();
  const openMenu = useMenu();
  const {openScreen} = useScreenNavigation();

  const openLibraryMenu = () =>
    openMenu({
      title: strings.about.name,
      items: [
        {
          icon: 'backup-restore',
          title: strings.backup.title,
          onSelect: () => openScreen(ROUTE_BACKUP),
        },
        {
          icon: 'information-outline',
          title: strings.about.title,
          onSelect: () => openScreen(ROUTE_ABOUT),
        },
      ],
    });

  return (
    <ContentColumn style={styles.header}>
      <AppText
        role="heading"
        variant={width < MIN_WIDTH_FOR_DISPLAY_TITLE ? 'title' : 'display'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}>
        {strings.library.title}
      </AppText>
      <IconButton
        icon="dots-vertical"
        label={strings.library.menu}
        style={styles.menuButton}
        onPress={openLibraryMenu}
      />
    </ContentColumn>
  );
};

export default LibraryHeader;
