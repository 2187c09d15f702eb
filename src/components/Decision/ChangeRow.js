import {memo} from 'react';
import AppText from 'common/AppText/AppText';
import Chip from 'common/Chip/Chip';
import KindBadge from 'common/KindBadge/KindBadge';
import Details from 'common/ListRow/Details';
import ListRow from 'common/ListRow/ListRow';
import strings from 'localization/en';

const ChangeRow = ({change: {changeTypes, before, after}, isFirst, isLast}) => {
  const {kind, text} = after ?? before;
  const changeTexts = changeTypes.map(type =>
    strings.decision.changes[type]({before, after}),
  );
  return (
    <ListRow
      isFirst={isFirst}
      isLast={isLast}
      label={strings.common.sentence(
        strings.kinds.names[kind],
        text,
        ...changeTexts,
      )}
      leading={<KindBadge kind={kind} />}>
      <AppText variant="row" color={after ? 'text' : 'textMuted'}>
        {text}
      </AppText>
      <Details>
        {changeTexts.map(changeText => (
          <Chip key={changeText} text={changeText} />
        ))}
      </Details>
    </ListRow>
  );
};

export default memo(ChangeRow);
