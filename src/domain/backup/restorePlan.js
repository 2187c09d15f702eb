import {compareByLatestUpdate} from '../records';
import {CONTRIBUTOR_FIELDS, RECORD_FIELDS} from '../recordSchemas';
import {
  COLLECTION_NAMES,
  getRecordKey,
  mapCollections,
  splitByQuestion,
} from '../recordSets';

export const RestoreStatus = {
  NEW: 'new',
  IDENTICAL: 'identical',
  DIFFERING: 'differing',
};

const areSnapshotsEqual = (leftSnapshot, rightSnapshot) =>
  leftSnapshot.length === rightSnapshot.length &&
  leftSnapshot.every((contributor, index) =>
    areRecordsEqual(CONTRIBUTOR_FIELDS, contributor, rightSnapshot[index]),
  );

const areRecordsEqual = (fields, left, right) =>
  fields.every(field =>
    field === 'contributorSnapshot'
      ? areSnapshotsEqual(left[field], right[field])
      : left[field] === right[field],
  );

const areCollectionsEqual = (name, leftRecords, rightRecords) => {
  if (leftRecords.length !== rightRecords.length) {
    return false;
  }
  const leftByKey = new Map(
    leftRecords.map(record => [getRecordKey(record), record]),
  );
  return rightRecords.every(right => {
    const left = leftByKey.get(getRecordKey(right));
    return (
      left !== undefined && areRecordsEqual(RECORD_FIELDS[name], left, right)
    );
  });
};

const getRestoreStatus = (records, storedRecords) => {
  if (!storedRecords) {
    return RestoreStatus.NEW;
  }
  return COLLECTION_NAMES.every(name =>
    areCollectionsEqual(name, records[name], storedRecords[name]),
  )
    ? RestoreStatus.IDENTICAL
    : RestoreStatus.DIFFERING;
};

/** Returns a predicate for record sets that use an id of `storedRecords`. */
const createCollisionCheck = storedRecords => {
  const storedIds = mapCollections(
    name => new Set(storedRecords[name].map(({id}) => id)),
  );
  return records =>
    ['points', 'links', 'tasks'].some(name =>
      records[name].some(({id}) => storedIds[name].has(id)),
    );
};

const countRecords = entries =>
  mapCollections(name =>
    entries.reduce((count, {records}) => count + records[name].length, 0),
  );

/**
 * Compares a backup with the whole library and returns `{entries, counts}`.
 *
 * `entries` has one `{question, status, records, hasIdCollision}` for each
 * question of the backup, in Library order. `counts` has the keys `total`,
 * `new`, `identical` and `differing`, each with a count for every collection.
 */
export const planRestore = (backupRecords, storedRecords) => {
  const backupByQuestionId = splitByQuestion(backupRecords);
  const storedByQuestionId = splitByQuestion(storedRecords);
  const usesStoredId = createCollisionCheck(storedRecords);

  const entries = [...backupRecords.questions]
    .sort(compareByLatestUpdate)
    .map(question => {
      const records = backupByQuestionId.get(question.id);
      return {
        question,
        status: getRestoreStatus(records, storedByQuestionId.get(question.id)),
        records,
        hasIdCollision: usesStoredId(records),
      };
    });

  const countByStatus = status =>
    countRecords(entries.filter(entry => entry.status === status));

  return {
    entries,
    counts: {
      total: countRecords(entries),
      new: countByStatus(RestoreStatus.NEW),
      identical: countByStatus(RestoreStatus.IDENTICAL),
      differing: countByStatus(RestoreStatus.DIFFERING),
    },
  };
};
