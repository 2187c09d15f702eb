import {memo} from 'react';
import AppText from 'common/AppText/AppText';
import CardRow from 'common/Card/CardRow';
import strings from 'localization/en';
import useStyles, {SPACE_WIDTH} from './styles';

const {reasons, unattached, tasks, source, notes, taskPoint} = strings.outline;
const HEADINGS = [reasons, unattached, tasks];
const DETAIL_LABELS = [source, notes, taskPoint];

/** Leading spaces become a margin, so that wrapped text keeps its indentation. */
const OutlineLine = ({line, isFirst, isLast}) => {
  const styles = useStyles();
  const text = line.trimStart();
  const isDetail = DETAIL_LABELS.some(label => text.startsWith(`${label}:`));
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
          variant={
            isFirst || HEADINGS.includes(line) ? 'rowStrong' : 'rowRegular'
          }
          color={isDetail ? 'textMuted' : 'text'}
          style={{marginLeft}}>
          {text}
        </AppText>
      )}
    </CardRow>
  );
};

export default memo(OutlineLine);
