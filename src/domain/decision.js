import {add} from 'date-fns/add';
import {formatISO} from 'date-fns/formatISO';
import {listReasons} from './reasons';

export const REVIEW_INTERVALS = {
  week: {weeks: 1},
  month: {months: 1},
  threeMonths: {months: 3},
  year: {years: 1},
};

export const ContributorChange = {
  ADDED: 'added',
  REMOVED: 'removed',
  KIND_CHANGED: 'kindChanged',
  REWEIGHTED: 'reweighted',
};

/** Returns the calendar date of `date` in local time, as YYYY-MM-DD. */
export const formatLocalDate = date =>
  formatISO(date, {representation: 'date'});

export const computeReviewDueDate = (intervalName, startDate) =>
  formatLocalDate(add(startDate, REVIEW_INTERVALS[intervalName]));

/** `today` is a local date as YYYY-MM-DD. `decision` may be null. */
export const isReviewDue = (decision, today) =>
  decision !== null &&
  decision.reviewedAt === null &&
  decision.reviewDueDate !== null &&
  decision.reviewDueDate <= today;

/** Returns the root's direct contributors with their text, in map order. */
export const createContributorSnapshot = argumentMap =>
  listReasons(argumentMap, argumentMap.question.rootPointId).map(
    ({link, point}) => ({
      pointId: point.id,
      text: point.text,
      kind: link.kind,
      importance: point.importance,
    }),
  );

const listChangeTypes = (before, after) => {
  if (!before) {
    return [ContributorChange.ADDED];
  }
  if (!after) {
    return [ContributorChange.REMOVED];
  }
  return [
    before.kind !== after.kind && ContributorChange.KIND_CHANGED,
    before.importance !== after.importance && ContributorChange.REWEIGHTED,
  ].filter(Boolean);
};

const indexByPointId = snapshot =>
  new Map(snapshot.map(contributor => [contributor.pointId, contributor]));

/**
 * Returns `{pointId, changeTypes, before, after}` for each contributor that
 * differs between two snapshots. A change of text alone is not reported.
 */
export const compareSnapshots = (previousSnapshot, currentSnapshot) => {
  const previousById = indexByPointId(previousSnapshot);
  const currentById = indexByPointId(currentSnapshot);
  return [...new Set([...currentById.keys(), ...previousById.keys()])]
    .map(pointId => {
      const before = previousById.get(pointId) ?? null;
      const after = currentById.get(pointId) ?? null;
      return {
        pointId,
        changeTypes: listChangeTypes(before, after),
        before,
        after,
      };
    })
    .filter(change => change.changeTypes.length > 0);
};
