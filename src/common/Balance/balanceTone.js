import {BalanceLabel, getBalanceLabel} from 'domain/balance';
import {TONES} from 'theme/colors';

const LABEL_TONES = {
  [BalanceLabel.LEANS_FOR]: 'support',
  [BalanceLabel.LEANS_AGAINST]: 'objection',
};

export const getBalanceTone = balance =>
  LABEL_TONES[getBalanceLabel(balance)] ?? 'neutral';

export const getBalanceColor = balance =>
  TONES[getBalanceTone(balance)].foreground;
