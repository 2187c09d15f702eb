import AppText from 'common/AppText/AppText';
import ListRow from './ListRow';

/** A card with one muted line, in place of a section's rows. */
const MessageRow = ({text}) => (
  <ListRow isFirst isLast label={text}>
    <AppText variant="rowRegular" color="textMuted">
      {text}
    </AppText>
  </ListRow>
);

export default MessageRow;
