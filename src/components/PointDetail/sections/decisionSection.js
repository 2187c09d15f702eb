import AppText from 'common/AppText/AppText';
import Icon from 'common/Icon/Icon';
import ListRow from 'common/ListRow/ListRow';
import strings from 'localization/en';
import {ROUTE_DECISION, ROUTE_DECISION_EDITOR} from 'navigation/routes';
import createCardSection from './createCardSection';

const createDecisionSection = ({questionId, decision, openScreen}) =>
  createCardSection({
    rows: {key: 'decision', data: decision ? [decision] : []},
    title: strings.decision.title,
    action: !decision && {
      icon: 'flag-checkered',
      title: strings.decision.record,
      onPress: () => openScreen(ROUTE_DECISION_EDITOR, {questionId}),
    },
    emptyText: strings.decision.recordPrompt,
    keyExtractor: () => questionId,
    renderRow: ({choice}, edges) => (
      <ListRow
        {...edges}
        label={strings.common.sentence(strings.decision.view, choice)}
        leading={<Icon name="flag-checkered" size="large" color="accent" />}
        trailing={<Icon name="chevron-right" />}
        onPress={() => openScreen(ROUTE_DECISION, {questionId})}>
        <AppText variant="row">{choice}</AppText>
      </ListRow>
    ),
  });

export default createDecisionSection;
