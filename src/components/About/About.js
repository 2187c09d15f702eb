import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import Header from 'common/Header/Header';
import ScrollArea from 'common/List/ScrollArea';
import MapIllustration from 'common/MapIllustration/MapIllustration';
import Sheet from 'common/Overlay/Sheet';
import Screen from 'common/Screen/Screen';
import SectionHeader from 'common/SectionHeader/SectionHeader';
import useOverlay from 'hooks/useOverlay';
import strings from 'localization/en';
import fontLicense from 'localization/fontLicense.json';
import {version} from '../../../package.json';
import useStyles from './styles';

const Paragraphs = ({paragraphs}) =>
  paragraphs.map(paragraph => (
    <AppText key={paragraph} variant="rowRegular">
      {paragraph}
    </AppText>
  ));

const FontLicenseSheet = ({onClose}) => (
  <Sheet title={strings.about.licenseTitle} onDismiss={() => onClose()}>
    <Paragraphs paragraphs={fontLicense} />
  </Sheet>
);

const About = () => {
  const styles = useStyles();
  const openOverlay = useOverlay();
  return (
    <Screen>
      <Header title={strings.about.title} />
      <ScrollArea>
        <View style={styles.identity}>
          <MapIllustration />
          <AppText variant="title">{strings.about.name}</AppText>
          <AppText variant="caption" color="textMuted">
            {strings.about.version(version)}
          </AppText>
        </View>
        {strings.about.sections.map(({title, paragraphs}) => (
          <View key={title}>
            <SectionHeader title={title} />
            <Card>
              <Paragraphs paragraphs={paragraphs} />
            </Card>
          </View>
        ))}
        <Button
          variant="secondary"
          title={strings.about.showLicense}
          style={styles.licenseButton}
          onPress={() => openOverlay(FontLicenseSheet)}
        />
      </ScrollArea>
    </Screen>
  );
};

export default About;
