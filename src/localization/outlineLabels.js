const BALANCE_SUMMARIES = {
  leansFor: net => `Leans for +${net}`,
  leansAgainst: net => `Leans against −${-net}`,
  even: () => 'Even',
};

const formatDate = timestamp =>
  new Date(timestamp).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });

/** The `labels` option of `buildOutline`. */
export const outlineLabels = {
  formatDecided: decidedAt => `Decided ${formatDate(decidedAt)}`,
  rationale: 'Why',
  review: 'Looking back',
  formatBalance: (balanceLabel, {net, forTotal, againstTotal}) =>
    balanceLabel === 'noReasons'
      ? 'Balance: No reasons yet'
      : `Balance: ${BALANCE_SUMMARIES[balanceLabel](net)} (for ${forTotal}, against ${againstTotal})`,
  disclaimer: 'A weighing of your chosen importances, not a probability.',
  reasons: 'Reasons (+ supports, − objects, importance 1 to 5)',
  source: 'Source',
  notes: 'Notes',
  repeated: '(see above)',
  formatLevel: level => `(level ${level})`,
  unattached: 'Unattached',
  formatImportance: importance => `(importance ${importance})`,
  tasks: 'Tasks',
  taskPoint: 'Helps verify',
};
