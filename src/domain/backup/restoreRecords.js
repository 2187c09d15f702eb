import {mergeRecordSets} from '../recordSets';
import {countCodePoints, MAX_LENGTHS} from '../schemas';
import {RestoreStatus} from './restorePlan';

const ELLIPSIS = '…';

/**
 * Returns a Map from each of `ids` to a new id. The new ids sort like the old
 * ones, because the id orders records that have the same creation time.
 */
const createIdMapping = (ids, createId) => {
  const oldIds = [...new Set(ids)].sort();
  const newIds = oldIds.map(() => createId()).sort();
  return new Map(oldIds.map((oldId, index) => [oldId, newIds[index]]));
};

const listIds = records => records.map(({id}) => id);

/** Returns one question's records under `question`, with new ids. */
const reassignIds = ({points, links, tasks, decisions}, question, createId) => {
  // A snapshot can refer to deleted points.
  const snapshotPointIds = decisions.flatMap(({contributorSnapshot}) =>
    contributorSnapshot.map(({pointId}) => pointId),
  );
  const pointIds = createIdMapping(
    [...listIds(points), ...snapshotPointIds],
    createId,
  );
  const linkIds = createIdMapping(listIds(links), createId);
  const taskIds = createIdMapping(listIds(tasks), createId);
  const questionId = question.id;

  return {
    questions: [{...question, rootPointId: pointIds.get(question.rootPointId)}],
    points: points.map(point => ({
      ...point,
      id: pointIds.get(point.id),
      questionId,
    })),
    links: links.map(link => ({
      ...link,
      id: linkIds.get(link.id),
      questionId,
      childPointId: pointIds.get(link.childPointId),
      parentPointId: pointIds.get(link.parentPointId),
    })),
    tasks: tasks.map(task => ({
      ...task,
      id: taskIds.get(task.id),
      questionId,
      pointId: pointIds.get(task.pointId) ?? null,
    })),
    decisions: decisions.map(decision => ({
      ...decision,
      questionId,
      contributorSnapshot: decision.contributorSnapshot.map(contributor => ({
        ...contributor,
        pointId: pointIds.get(contributor.pointId),
      })),
    })),
  };
};

/** Shortens `title` as far as necessary for the marked title to fit. */
const createCopyTitle = (title, formatCopyTitle) => {
  const copyTitle = formatCopyTitle(title);
  const excessLength = countCodePoints(copyTitle) - MAX_LENGTHS.title;
  if (excessLength <= 0) {
    return copyTitle;
  }
  const shortTitle = [...title]
    .slice(0, -(excessLength + ELLIPSIS.length))
    .join('');
  return formatCopyTitle(`${shortTitle}${ELLIPSIS}`);
};

/**
 * Returns the record set for `importRecords`: the new questions of `plan` and,
 * if `shouldKeepBoth`, a copy of each differing question.
 */
export const buildRestoreRecords = (
  plan,
  {shouldKeepBoth, createId, formatCopyTitle},
) => {
  const buildNewRecords = ({question, records, hasIdCollision}) =>
    hasIdCollision ? reassignIds(records, question, createId) : records;

  const buildCopyRecords = ({question, records}) => {
    const title = createCopyTitle(question.title, formatCopyTitle);
    return reassignIds(records, {...question, id: createId(), title}, createId);
  };

  const listEntries = status =>
    plan.entries.filter(entry => entry.status === status);

  return mergeRecordSets([
    ...listEntries(RestoreStatus.NEW).map(buildNewRecords),
    ...(shouldKeepBoth
      ? listEntries(RestoreStatus.DIFFERING).map(buildCopyRecords)
      : []),
  ]);
};
