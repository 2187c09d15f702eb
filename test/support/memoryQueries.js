// The reads of the in-memory data store, as functions of one record set.
import {computeBalance} from 'domain/balance';
import {compareByCreation, compareByLatestUpdate} from 'domain/records';
import {getQuestionId, mapCollections} from 'domain/recordSets';
import {
  isSearchableQuery,
  normalizeQuery,
  normalizeSearchText,
} from 'domain/searchText';
import {isTaskOpen} from 'domain/tasks';
import {indexById} from 'utils/collections';

export const selectQuestionRecords = (records, questionId) =>
  mapCollections(name =>
    records[name].filter(record => getQuestionId(name, record) === questionId),
  );

export const selectArgumentMap = (records, questionId) => {
  const {questions, decisions, ...collections} = selectQuestionRecords(
    records,
    questionId,
  );
  return questions.length === 0
    ? null
    : {question: questions[0], ...collections, decision: decisions[0] ?? null};
};

export const selectQuestionSummary = (records, questionId) => {
  const argumentMap = selectArgumentMap(records, questionId);
  if (argumentMap === null) {
    return null;
  }
  const {question, points, tasks, decision} = argumentMap;
  const balance = computeBalance(argumentMap, question.rootPointId);
  return {
    id: question.id,
    title: question.title,
    updatedAt: question.updatedAt,
    pointCount: points.length,
    openTaskCount: tasks.filter(isTaskOpen).length,
    forTotal: balance.forTotal,
    againstTotal: balance.againstTotal,
    decision: decision && {
      reviewDueDate: decision.reviewDueDate,
      reviewedAt: decision.reviewedAt,
    },
  };
};

export const selectQuestionSummaries = records =>
  records.questions
    .map(question => selectQuestionSummary(records, question.id))
    .sort(compareByLatestUpdate);

const listMatches = ({question, point}, query) =>
  Object.entries({
    text: point.text,
    notes: point.notes,
    source: point.sourceCaption,
  })
    .filter(([, fieldText]) =>
      normalizeSearchText(fieldText).includes(normalizeQuery(query)),
    )
    .map(([field, fieldText]) => ({
      questionId: question.id,
      questionTitle: question.title,
      pointId: point.id,
      pointText: point.text,
      field,
      fieldText,
    }));

const compareSearchEntries = (left, right) =>
  compareByLatestUpdate(left.question, right.question) ||
  compareByCreation(left.point, right.point);

/** The cursor is the last `{question, point}` entry of the previous page. */
export const selectSearchPage = (records, {query, cursor, pageSize}) => {
  if (!isSearchableQuery(query)) {
    return {matches: [], nextCursor: null};
  }
  const questionsById = indexById(records.questions);
  const entries = records.points
    .map(point => ({question: questionsById.get(point.questionId), point}))
    .filter(entry => listMatches(entry, query).length > 0)
    .filter(entry => !cursor || compareSearchEntries(cursor, entry) < 0)
    .sort(compareSearchEntries);
  return {
    matches: entries
      .slice(0, pageSize)
      .flatMap(entry => listMatches(entry, query)),
    nextCursor: entries.length > pageSize ? entries[pageSize - 1] : null,
  };
};
