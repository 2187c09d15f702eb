import {isSearchableQuery, normalizeQuery} from 'domain/searchText';

const SEARCH_FIELDS = [
  {field: 'text', column: 'text', normalizedColumn: 'normalizedText'},
  {field: 'notes', column: 'notes', normalizedColumn: 'normalizedNotes'},
  {
    field: 'source',
    column: 'sourceCaption',
    normalizedColumn: 'normalizedSourceCaption',
  },
];

// instr, unlike LIKE, gives no character a special meaning.
const createMatchCondition = ({normalizedColumn}) =>
  `instr(point.${normalizedColumn}, ?) > 0`;

// NULL unless the field matches, so long notes are read only when needed.
const createMatchColumn = searchField =>
  `CASE WHEN ${createMatchCondition(searchField)}
  THEN point.${searchField.column} END AS ${searchField.field}`;

const NO_CURSOR_FILTER = {condition: '1', parameters: []};

/** Selects the rows after `cursor`. SQLite 3.9 cannot compare row values. */
const createCursorFilter = ({updatedAt, questionId, createdAt, pointId}) => ({
  condition: `question.updatedAt <= ?
    AND (question.updatedAt < ? OR question.id <= ?)
    AND (
      question.id <> ?
      OR point.createdAt > ?
      OR (point.createdAt = ? AND point.id > ?)
    )`,
  parameters: [
    updatedAt,
    updatedAt,
    questionId,
    questionId,
    createdAt,
    createdAt,
    pointId,
  ],
});

// CROSS JOIN makes question the outer loop. Both indexes then supply the
// ORDER BY, and the scan stops at the LIMIT.
const selectMatchingRows = (connection, {query, cursor, rowLimit}) => {
  const cursorFilter = cursor ? createCursorFilter(cursor) : NO_CURSOR_FILTER;
  const normalizedQuery = normalizeQuery(query);
  const matchParameters = SEARCH_FIELDS.map(() => normalizedQuery);
  return connection.execute(
    `SELECT
      question.id AS questionId,
      question.title AS questionTitle,
      question.updatedAt AS updatedAt,
      point.id AS pointId,
      point.text AS pointText,
      point.createdAt AS createdAt,
      ${SEARCH_FIELDS.map(createMatchColumn).join(', ')}
    FROM question CROSS JOIN point ON point.questionId = question.id
    WHERE ${cursorFilter.condition}
      AND (${SEARCH_FIELDS.map(createMatchCondition).join(' OR ')})
    ORDER BY question.updatedAt DESC, question.id DESC, point.createdAt, point.id
    LIMIT ?`,
    [
      ...matchParameters,
      ...cursorFilter.parameters,
      ...matchParameters,
      String(rowLimit),
    ],
  );
};

const listRowMatches = row =>
  SEARCH_FIELDS.filter(({field}) => row[field] !== null).map(({field}) => ({
    questionId: row.questionId,
    questionTitle: row.questionTitle,
    pointId: row.pointId,
    pointText: row.pointText,
    field,
    fieldText: row[field],
  }));

const createCursor = ({updatedAt, questionId, createdAt, pointId}) => ({
  updatedAt,
  questionId,
  createdAt,
  pointId,
});

export const searchPoints = async (connection, {query, cursor, pageSize}) => {
  if (!isSearchableQuery(query)) {
    return {matches: [], nextCursor: null};
  }
  // The extra row shows whether another page follows.
  const rowLimit = pageSize + 1;
  const rows = await selectMatchingRows(connection, {query, cursor, rowLimit});
  return {
    matches: rows.slice(0, pageSize).flatMap(listRowMatches),
    nextCursor:
      rows.length === rowLimit ? createCursor(rows[pageSize - 1]) : null,
  };
};
