import strings from 'localization/en';
import Chip from './Chip';

export const getDecisionStatusText = isDue =>
  isDue ? strings.decision.decidedAndDue : strings.decision.decided;

const DecisionChip = ({isDue, text = getDecisionStatusText(isDue)}) => (
  <Chip icon="flag-checkered" tone={isDue ? 'accent' : 'neutral'} text={text} />
);

export default DecisionChip;
