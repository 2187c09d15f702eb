import {createRecordSet} from './records';

export const COLLECTION_NAMES = Object.keys(createRecordSet());

/** Returns a record set whose collections are `getCollection(name)`. */
export const mapCollections = getCollection =>
  Object.fromEntries(COLLECTION_NAMES.map(name => [name, getCollection(name)]));

export const mergeRecordSets = recordSets =>
  mapCollections(name => recordSets.flatMap(records => records[name]));

/** A decision has no id of its own; its key is its question's id. */
export const getRecordKey = record => record.id ?? record.questionId;

export const getQuestionId = (collectionName, record) =>
  collectionName === 'questions' ? record.id : record.questionId;

/** Returns a Map from each question's id to the record set of that question. */
export const splitByQuestion = records => {
  const recordSetsByQuestionId = new Map(
    records.questions.map(question => [question.id, createRecordSet()]),
  );
  COLLECTION_NAMES.forEach(name =>
    records[name].forEach(record => {
      const recordSet = recordSetsByQuestionId.get(getQuestionId(name, record));
      recordSet[name].push(record);
    }),
  );
  return recordSetsByQuestionId;
};
