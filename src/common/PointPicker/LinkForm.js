import {useCallback, useState} from 'react';
import {Keyboard} from 'react-native';
import AppText from 'common/AppText/AppText';
import Button from 'common/Button/Button';
import Header from 'common/Header/Header';
import {KIND_ICONS} from 'common/KindBadge/KindBadge';
import ScrollArea from 'common/List/ScrollArea';
import ErrorNotice from 'common/Notice/ErrorNotice';
import BottomBar from 'common/Screen/BottomBar';
import Screen from 'common/Screen/Screen';
import SegmentedControl from 'common/SegmentedControl/SegmentedControl';
import StateView from 'common/StateView/StateView';
import {LinkKind} from 'domain/records';
import useIsPhoneLandscape from 'hooks/useIsPhoneLandscape';
import useScreenNavigation from 'hooks/useScreenNavigation';
import useWriteRequest from 'hooks/useWriteRequest';
import strings from 'localization/en';
import PointPicker from './PointPicker';

const KIND_OPTIONS = Object.values(LinkKind).map(kind => ({
  value: kind,
  title: strings.kinds.names[kind],
  icon: KIND_ICONS[kind],
  selectedColor: kind,
}));

/**
 * The screen for choosing a link's kind and its other end among `candidates`.
 * `writeLink(write, pointId)` saves the choice. `texts` is `{title, context,
 * submit}`, where `submit` maps each kind to the button's title.
 */
const LinkForm = ({texts, candidates, kind, writeLink, onKindChange}) => {
  const {closeScreen} = useScreenNavigation();
  const isLandscape = useIsPhoneLandscape();
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const [selectedPointId, setSelectedPointId] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const write = useWriteRequest(setErrorMessage);
  const selectedCandidate = candidates.find(
    ({point, errorCode}) => point.id === selectedPointId && !errorCode,
  );

  // Where height is scarce, the bar appears only once it has a use.
  const isBottomBarVisible =
    Boolean(selectedCandidate || errorMessage) ||
    !(isLandscape || isSearchFocused);

  const selectCandidate = useCallback(({point, errorCode}) => {
    Keyboard.dismiss();
    setSelectedPointId(errorCode ? null : point.id);
    setErrorMessage(errorCode && strings.refusals[errorCode]);
  }, []);

  const changeKind = nextKind => {
    setErrorMessage(null);
    onKindChange(nextKind);
  };

  const submitLink = async () => {
    setErrorMessage(null);
    if (await writeLink(write, selectedPointId)) {
      closeScreen();
    }
  };

  return (
    <Screen>
      <Header isModal title={texts.title} />
      {candidates.length === 0 ? (
        <ScrollArea>
          <StateView
            icon="link-variant"
            title={strings.picker.emptyTitle}
            message={strings.picker.emptyMessage}
          />
        </ScrollArea>
      ) : (
        <>
          <PointPicker
            candidates={candidates}
            selectedPointId={selectedCandidate?.point.id}
            onSelect={selectCandidate}
            onSearchFocusChange={setIsSearchFocused}>
            <AppText variant="caption" color="textMuted" numberOfLines={2}>
              {texts.context}
            </AppText>
            <SegmentedControl
              label={strings.kinds.label}
              options={KIND_OPTIONS}
              value={kind}
              onChange={changeKind}
            />
          </PointPicker>
          {isBottomBarVisible && (
            <BottomBar>
              <ErrorNotice message={errorMessage} />
              <Button
                title={
                  selectedCandidate?.linkedKind
                    ? strings.kinds.changeTo[kind]
                    : texts.submit[kind]
                }
                disabled={!selectedCandidate}
                onPress={submitLink}
              />
            </BottomBar>
          )}
        </>
      )}
    </Screen>
  );
};

export default LinkForm;
