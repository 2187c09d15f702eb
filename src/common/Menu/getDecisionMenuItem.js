import strings from 'localization/en';
import {ROUTE_DECISION, ROUTE_DECISION_EDITOR} from 'navigation/routes';

/** The item that records the question's decision, or opens the recorded one. */
const getDecisionMenuItem = ({question, decision}, openScreen) => ({
  icon: 'flag-checkered',
  title: decision ? strings.decision.view : strings.decision.record,
  onSelect: () =>
    openScreen(decision ? ROUTE_DECISION : ROUTE_DECISION_EDITOR, {
      questionId: question.id,
    }),
});

export default getDecisionMenuItem;
