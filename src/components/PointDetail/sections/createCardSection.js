import TextButton from 'common/Button/TextButton';
import CardRow, {getRowEdges} from 'common/Card/CardRow';
import MessageRow from 'common/ListRow/MessageRow';
import SectionHeader from 'common/SectionHeader/SectionHeader';
import ExpansionButton from '../ExpansionButton';

/**
 * A titled card of rows. `rows` comes from `shortenRows`, `action` holds the
 * props of an optional TextButton, and `renderRow` receives the CardRow edges.
 */
const createCardSection = ({
  rows,
  title,
  action,
  emptyText,
  keyExtractor,
  renderRow,
}) => {
  const {key, data, expansion} = rows;
  const cardRowCount = data.length + (expansion ? 1 : 0);
  return {
    key,
    data,
    keyExtractor,
    header: (
      <SectionHeader title={title}>
        {action && <TextButton {...action} />}
      </SectionHeader>
    ),
    renderItem: ({item, index}) =>
      renderRow(item, getRowEdges(index, cardRowCount)),
    footer: (
      <>
        {data.length === 0 && <MessageRow text={emptyText} />}
        {expansion && (
          <CardRow isLast>
            <ExpansionButton {...expansion} />
          </CardRow>
        )}
      </>
    ),
  };
};

export default createCardSection;
