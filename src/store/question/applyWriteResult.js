import {indexById} from 'utils/collections';

/** Returns `records` itself when nothing changed, to keep memoized values. */
const mergeRecords = (records, savedRecords, deletedRecords) => {
  if (savedRecords.length === 0 && deletedRecords.length === 0) {
    return records;
  }
  const replacedRecords = indexById([...savedRecords, ...deletedRecords]);
  return records
    .filter(record => !replacedRecords.has(record.id))
    .concat(savedRecords);
};

/** Returns `argumentMap` after a write that did not delete its question. */
export const applyWriteResult = (
  argumentMap,
  {savedRecords, deletedRecords},
) => {
  const mergeCollection = name =>
    mergeRecords(argumentMap[name], savedRecords[name], deletedRecords[name]);
  const remainingDecision =
    deletedRecords.decisions.length > 0 ? null : argumentMap.decision;
  return {
    question: savedRecords.questions[0] ?? argumentMap.question,
    points: mergeCollection('points'),
    links: mergeCollection('links'),
    tasks: mergeCollection('tasks'),
    decision: savedRecords.decisions[0] ?? remainingDecision,
  };
};
