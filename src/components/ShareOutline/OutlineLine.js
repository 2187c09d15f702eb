import {memo} from 'react';
import AppText from 'common/AppText/AppText';
import CardRow from 'common/Card/CardRow';
import useStyles, {SPACE_WIDTH} from './styles';

/** Leading spaces become a margin, so that wrapped text keeps its indentation. */
const OutlineLine = ({line, isFirst, isLast}) => {
  const styles = useStyles();
  const text = line.trimStart();
  const marginLeft = (line.length - text.length) * SPACE_WIDTH;
  return (
    <CardRow
      isFirst={isFirst}
      isLast={isLast}
      hasDivider={false}
      style={[
        styles.line,
        isFirst && styles.firstLine,
        isLast && styles.lastLine,
      ]}>
      {text !== '' && (
        <AppText
          variant={isFirst ? 'rowStrong' : 'rowRegular'}
          style={{marginLeft}}>
          {text}
        </AppText>
      )}
    </CardRow>
  );
};

export default memo(OutlineLine);
