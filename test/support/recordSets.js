import {getRecordKey, mapCollections} from 'domain/recordSets';
import {compareStrings} from 'utils/collections';

export {
  COLLECTION_NAMES,
  getRecordKey,
  mapCollections,
} from 'domain/recordSets';

export const sortRecords = records =>
  [...records].sort((left, right) =>
    compareStrings(getRecordKey(left), getRecordKey(right)),
  );

/** Record sets are unordered, so tests sort them before comparing. */
export const sortRecordSet = recordSet =>
  mapCollections(name => sortRecords(recordSet[name]));

/** Returns every record in `dataStore` as a sorted record set. */
export const readAllRecords = async dataStore =>
  sortRecordSet(await dataStore.exportRecords({questionId: null}));

/** Returns `recordSet` with the changes in a write's result applied. */
export const applyWriteResult = (recordSet, {savedRecords, deletedRecords}) =>
  mapCollections(name => {
    const changedKeys = new Set(
      [...savedRecords[name], ...deletedRecords[name]].map(getRecordKey),
    );
    return [
      ...recordSet[name].filter(
        record => !changedKeys.has(getRecordKey(record)),
      ),
      ...savedRecords[name],
    ];
  });
