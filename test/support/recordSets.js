import {createRecordSet} from 'domain/records';
import {compareStrings} from 'utils/collections';

export const COLLECTION_NAMES = Object.keys(createRecordSet());

/** A decision has no id: its question's id identifies it. */
export const getRecordKey = record => record.id ?? record.questionId;

/** Returns the record set whose collections are `createCollection(name)`. */
export const mapCollections = createCollection =>
  Object.fromEntries(
    COLLECTION_NAMES.map(name => [name, createCollection(name)]),
  );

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
