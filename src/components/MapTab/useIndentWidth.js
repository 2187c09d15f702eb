import {useWindowDimensions} from 'react-native';
import {MAX_INDENT_LEVEL} from 'domain/mapRows';
import {SCREEN_MARGIN} from 'theme/metrics';
import {ROW_WIDTH_WITHOUT_TEXT} from './styles';

const MIN_TEXT_WIDTH = 160;
const MAX_INDENT_WIDTH = 18;

/** The indent per level that leaves the deepest row MIN_TEXT_WIDTH for text. */
const useIndentWidth = () => {
  const {width} = useWindowDimensions();
  const spareWidth =
    width - 2 * SCREEN_MARGIN - ROW_WIDTH_WITHOUT_TEXT - MIN_TEXT_WIDTH;
  return Math.min(
    MAX_INDENT_WIDTH,
    Math.max(0, Math.floor(spareWidth / MAX_INDENT_LEVEL)),
  );
};

export default useIndentWidth;
