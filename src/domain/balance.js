import {listReasons} from './reasons';
import {LinkKind} from './records';

export const BalanceLabel = {
  NO_REASONS: 'noReasons',
  LEANS_FOR: 'leansFor',
  LEANS_AGAINST: 'leansAgainst',
  EVEN: 'even',
};

export const getSignedImportance = ({kind, importance}) =>
  kind === LinkKind.SUPPORT ? importance : -importance;

const sumImportances = (contributors, kind) =>
  contributors
    .filter(contributor => contributor.kind === kind)
    .reduce((total, contributor) => total + contributor.importance, 0);

/** Returns the balance of `contributors`, each with `kind` and `importance`. */
export const sumContributors = contributors => {
  const forTotal = sumImportances(contributors, LinkKind.SUPPORT);
  const againstTotal = sumImportances(contributors, LinkKind.OBJECTION);
  return {forTotal, againstTotal, net: forTotal - againstTotal, contributors};
};

export const toContributor = ({link, point}) => ({
  pointId: point.id,
  kind: link.kind,
  importance: point.importance,
});

/** Returns the balance of the direct children of `pointId`. */
export const computeBalance = (argumentMap, pointId) =>
  sumContributors(listReasons(argumentMap, pointId).map(toContributor));

/** Returns `balance` with an importance of 0 for each of `excludedPointIds`. */
export const excludeContributors = (balance, excludedPointIds) =>
  sumContributors(
    balance.contributors.map(contributor =>
      excludedPointIds.has(contributor.pointId)
        ? {...contributor, importance: 0}
        : contributor,
    ),
  );

export const getBalanceLabel = ({forTotal, againstTotal}) => {
  if (forTotal > againstTotal) {
    return BalanceLabel.LEANS_FOR;
  }
  if (forTotal < againstTotal) {
    return BalanceLabel.LEANS_AGAINST;
  }
  return forTotal === 0 ? BalanceLabel.NO_REASONS : BalanceLabel.EVEN;
};

/** Returns the contributors whose removal alone changes the balance label. */
export const findDecisiveContributors = ({net, contributors}) =>
  contributors.filter(
    contributor =>
      Math.sign(net - getSignedImportance(contributor)) !== Math.sign(net),
  );
