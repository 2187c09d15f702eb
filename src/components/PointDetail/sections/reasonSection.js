import {memo} from 'react';
import AppText from 'common/AppText/AppText';
import IconButton from 'common/Button/IconButton';
import ImportanceDots from 'common/Importance/ImportanceDots';
import KindBadge from 'common/KindBadge/KindBadge';
import ListRow from 'common/ListRow/ListRow';
import strings from 'localization/en';
import {ROUTE_LINK_PICKER} from 'navigation/routes';
import createCardSection from './createCardSection';

const ReasonRow = memo(({link, point, onOpen, onOpenMenu, ...edges}) => (
  <ListRow
    {...edges}
    label={strings.common.sentence(
      strings.kinds.names[link.kind],
      strings.importance.value(point.importance),
      point.text,
    )}
    leading={<KindBadge kind={link.kind} />}
    trailingControl={
      <IconButton
        icon="dots-horizontal"
        size="medium"
        color="textMuted"
        label={strings.point.reasonMenu(point.text)}
        onPress={() => onOpenMenu({point, link})}
      />
    }
    onPress={() => onOpen(point.id)}
    onLongPress={() => onOpenMenu({point, link})}>
    <AppText variant="row">{point.text}</AppText>
    <ImportanceDots importance={point.importance} color={link.kind} />
  </ListRow>
));

const createReasonSection = (
  {shortenRows, openPoint, openPointScreen},
  {kind, reasons, openReasonMenu},
) =>
  createCardSection({
    rows: shortenRows(
      kind,
      reasons.filter(({link}) => link.kind === kind),
    ),
    title: strings.point.sections[kind],
    action: {
      icon: 'link-variant',
      title: strings.point.linkExisting,
      label: strings.point.linkExistingAs[kind],
      onPress: () => openPointScreen(ROUTE_LINK_PICKER, {kind}),
    },
    emptyText: strings.point.emptySections[kind],
    keyExtractor: reason => reason.link.id,
    renderRow: (reason, edges) => (
      <ReasonRow
        {...reason}
        {...edges}
        onOpen={openPoint}
        onOpenMenu={openReasonMenu}
      />
    ),
  });

export default createReasonSection;
