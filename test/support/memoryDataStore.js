import {createQuestionRecords} from 'domain/edits/questionEdits';
import {requireRecord} from 'domain/edits/recordEdits';
import {createRecordSet} from 'domain/records';
import {
  COLLECTION_NAMES,
  getRecordKey,
  mapCollections,
} from 'domain/recordSets';
import {parseFields, settingSchema} from 'domain/schemas';
import {buildRecordSet} from './builders';
import {EDITS, UNDOABLE_EDITS} from './memoryEdits';
import {
  selectArgumentMap,
  selectQuestionRecords,
  selectQuestionSummaries,
  selectQuestionSummary,
  selectSearchPage,
} from './memoryQueries';
import {applyWriteResult} from './recordSets';
import {createIdSequence} from './sequences';

// Shared by all instances, so records of one can be imported into another.
const createSequentialId = createIdSequence('memory');

const cloneValue = value =>
  value === undefined ? undefined : JSON.parse(JSON.stringify(value));

const mapValues = (object, mapValue) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value)]),
  );

/** Returns the records of `left` that `right` lacks, compared by `getKey`. */
const subtractRecordSets = (left, right, getKey = record => record) =>
  mapCollections(name => {
    const rightKeys = new Set(right[name].map(getKey));
    return left[name].filter(record => !rightKeys.has(getKey(record)));
  });

const countRecords = recordSet => Object.values(recordSet).flat().length;

/** Returns the record set of `argumentMap`, whose question may be deleted. */
const listMapRecords = argumentMap =>
  argumentMap.question ? buildRecordSet(argumentMap) : createRecordSet();

/** Returns the changes from `storedMap` to `editedMap`, with a new `updatedAt`. */
const diffArgumentMaps = (storedMap, editedMap, currentTime) => {
  const before = listMapRecords(storedMap);
  const after = listMapRecords(editedMap);
  const isChanged =
    countRecords(after) !== countRecords(before) ||
    countRecords(subtractRecordSets(after, before)) > 0;
  if (isChanged) {
    after.questions = after.questions.map(question => ({
      ...question,
      updatedAt: currentTime,
    }));
  }
  return {
    savedRecords: subtractRecordSets(after, before),
    deletedRecords: subtractRecordSets(before, after, getRecordKey),
    previousRecords: subtractRecordSets(before, after),
  };
};

const assertUniqueKeys = recordSet =>
  COLLECTION_NAMES.forEach(name => {
    const keys = recordSet[name].map(getRecordKey);
    if (new Set(keys).size < keys.length) {
      throw new Error(`Duplicate key in records.${name}`);
    }
  });

/**
 * Returns an in-memory fake of the data store in docs/data-store.md. It works
 * with or without `open()`. After `setWriteError(error)` every write rejects
 * with `error`; after `setReadError(error)`, every read and `open()`. Null
 * clears the error.
 */
export const createMemoryDataStore = ({
  createId = createSequentialId,
  getCurrentTime = () => new Date().toISOString(),
} = {}) => {
  let records = createRecordSet();
  const settings = new Map();
  const errors = {read: null, write: null};

  const defineMethod = accessType => method => async input => {
    if (errors[accessType]) {
      throw errors[accessType];
    }
    return cloneValue(method(input));
  };

  const commitChanges = (questionId, changes) => {
    const completeChanges = {deletedRecords: createRecordSet(), ...changes};
    records = applyWriteResult(records, completeChanges);
    return {
      questionSummary: selectQuestionSummary(records, questionId),
      ...completeChanges,
    };
  };

  const defineUndoableEdit = edit => input => {
    const {questionId} = input;
    const currentTime = getCurrentTime();
    const storedMap = selectArgumentMap(records, questionId);
    requireRecord(storedMap, 'question', questionId);
    const state = {
      ...storedMap,
      allPoints: records.points,
      createId,
      currentTime,
    };
    const editedMap = {...storedMap, ...edit(state, input)};
    return commitChanges(
      questionId,
      diffArgumentMaps(storedMap, editedMap, currentTime),
    );
  };

  const defineEdit = edit => input => {
    const {questionSummary, savedRecords, deletedRecords} =
      defineUndoableEdit(edit)(input);
    return {questionSummary, savedRecords, deletedRecords};
  };

  const reads = {
    open: () => {},
    listQuestionSummaries: () => selectQuestionSummaries(records),
    getArgumentMap: questionId => selectArgumentMap(records, questionId),
    searchPoints: input => selectSearchPage(records, input),
    exportRecords: ({questionId}) =>
      questionId === null
        ? records
        : selectQuestionRecords(records, questionId),
    getSetting: key => settings.get(key) ?? null,
  };

  const writes = {
    ...mapValues(EDITS, defineEdit),
    ...mapValues(UNDOABLE_EDITS, defineUndoableEdit),

    createQuestion: ({title}) => {
      const {question, rootPoint} = createQuestionRecords(
        {title},
        {createId, currentTime: getCurrentTime()},
      );
      return commitChanges(question.id, {
        savedRecords: createRecordSet({
          questions: [question],
          points: [rootPoint],
        }),
      });
    },

    restoreRecords: ({questionId, previousRecords}) =>
      commitChanges(questionId, {savedRecords: cloneValue(previousRecords)}),

    importRecords: ({records: importedRecords, onProgress}) => {
      const mergedRecords = mapCollections(name => [
        ...records[name],
        ...cloneValue(importedRecords[name]),
      ]);
      assertUniqueKeys(mergedRecords);
      records = mergedRecords;
      onProgress?.(1);
    },

    saveSetting: setting => {
      const {key, value} = parseFields(settingSchema, setting);
      settings.set(key, value);
    },
  };

  return {
    ...mapValues(reads, defineMethod('read')),
    ...mapValues(writes, defineMethod('write')),
    setReadError: error => {
      errors.read = error;
    },
    setWriteError: error => {
      errors.write = error;
    },
  };
};
