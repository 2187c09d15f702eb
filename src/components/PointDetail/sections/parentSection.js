import {memo} from 'react';
import AppText from 'common/AppText/AppText';
import Icon from 'common/Icon/Icon';
import KindBadge from 'common/KindBadge/KindBadge';
import ListRow from 'common/ListRow/ListRow';
import {LinkKind} from 'domain/records';
import strings from 'localization/en';
import {ROUTE_PARENT_PICKER} from 'navigation/routes';
import createCardSection from './createCardSection';

const ParentRow = memo(({link, point, onOpen, ...edges}) => (
  <ListRow
    {...edges}
    label={strings.pointEditor.parent[link.kind](point.text)}
    leading={<KindBadge kind={link.kind} />}
    trailing={<Icon name="chevron-right" />}
    onPress={() => onOpen(point.id)}>
    <AppText variant="row" numberOfLines={2}>
      {point.text}
    </AppText>
  </ListRow>
));

const createParentSection = (
  {shortenRows, openPoint, openPointScreen},
  parents,
) =>
  createCardSection({
    rows: shortenRows('parents', parents),
    title: strings.point.usedIn,
    action: {
      icon: 'subdirectory-arrow-right',
      title: strings.point.attachTo,
      onPress: () =>
        openPointScreen(ROUTE_PARENT_PICKER, {kind: LinkKind.SUPPORT}),
    },
    emptyText: strings.point.notAttached,
    keyExtractor: parent => parent.link.id,
    renderRow: (parent, edges) => (
      <ParentRow {...parent} {...edges} onOpen={openPoint} />
    ),
  });

export default createParentSection;
