import Button from 'common/Button/Button';
import ButtonRow from 'common/Button/ButtonRow';
import {KIND_ICONS} from 'common/KindBadge/KindBadge';
import {LinkKind} from 'domain/records';
import useScreenNavigation from 'hooks/useScreenNavigation';
import strings from 'localization/en';
import {ROUTE_NEW_REASON} from 'navigation/routes';

/** Opens the editor for a new support or objection under `pointId`. */
const ReasonButtons = ({questionId, pointId}) => {
  const {openScreen} = useScreenNavigation();
  return (
    <ButtonRow>
      {Object.values(LinkKind).map(kind => (
        <Button
          key={kind}
          variant={kind}
          icon={KIND_ICONS[kind]}
          title={strings.kinds.names[kind]}
          label={strings.kinds.add[kind]}
          onPress={() =>
            openScreen(ROUTE_NEW_REASON, {questionId, pointId, kind})
          }
        />
      ))}
    </ButtonRow>
  );
};

export default ReasonButtons;
