import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import Button from 'common/Button/Button';
import Header from 'common/Header/Header';
import IconText from 'common/IconText/IconText';
import ScrollArea from 'common/List/ScrollArea';
import ErrorNotice from 'common/Notice/ErrorNotice';
import BottomBar from 'common/Screen/BottomBar';
import Screen from 'common/Screen/Screen';
import useScreenNavigation from 'hooks/useScreenNavigation';
import strings from 'localization/en';
import useStyles from './styles';
import useAddAnother from './useAddAnother';
import useFocusedFieldScroll, {
  RevealFieldContext,
} from './useFocusedFieldScroll';

// Below this height a fixed footer would leave too little of it for the fields.
const MIN_HEIGHT_FOR_FIXED_FOOTER = 340;

/**
 * A full-screen editor for `draft`, the result of `useDraft`. Saving calls
 * `onSaved`, or closes the screen. `canAddAnother` adds a button above the
 * keyboard that saves and starts the next record.
 */
const FormScreen = ({
  title,
  draft,
  canAddAnother = false,
  onSaved,
  children,
}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const {closeScreen} = useScreenNavigation();
  const {scrollProps, contentRef, revealField, scrollToTop} =
    useFocusedFieldScroll();
  const {confirmation, saveAndRestart} = useAddAnother(draft);
  const [isFooterFixed, setIsFooterFixed] = useState(true);

  // Covers the close button, Android's back button and the iOS swipe.
  usePreventRemove(draft.isDirty, ({data}) =>
    draft.requestExit(() => navigation.dispatch(data.action)),
  );

  useEffect(() => {
    if (draft.errorMessage || confirmation) {
      scrollToTop();
    }
  }, [draft.errorMessage, confirmation, scrollToTop]);

  const updateFooterPosition = event =>
    setIsFooterFixed(
      event.nativeEvent.layout.height >= MIN_HEIGHT_FOR_FIXED_FOOTER,
    );

  const footer = canAddAnother && (
    <Button
      variant="secondary"
      title={strings.common.saveAndAddAnother}
      onPress={saveAndRestart}
    />
  );

  return (
    <Screen>
      <Header isModal title={title}>
        <Button
          title={strings.common.save}
          onPress={() => draft.save(onSaved ?? closeScreen)}
        />
      </Header>
      <View style={styles.body} onLayout={updateFooterPosition}>
        <ScrollArea {...scrollProps}>
          <View ref={contentRef} collapsable={false} style={styles.fields}>
            <ErrorNotice message={draft.errorMessage} />
            {confirmation && (
              <IconText
                icon="check"
                color="support"
                text={confirmation}
                numberOfLines={1}
              />
            )}
            <RevealFieldContext value={revealField}>
              {children}
            </RevealFieldContext>
            {!isFooterFixed && footer}
          </View>
        </ScrollArea>
        {isFooterFixed && footer && (
          <BottomBar style={styles.footer}>{footer}</BottomBar>
        )}
      </View>
    </Screen>
  );
};

export default FormScreen;
