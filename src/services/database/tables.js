import {normalizeSearchText} from 'domain/searchText';

/**
 * Describes how one collection of a record set is stored. `columns` are the
 * record's fields. `derivedColumns` are written but not read into records.
 */
const defineTable = ({
  name,
  collection,
  keyColumn = 'id',
  questionColumn = 'questionId',
  columns,
  derivedColumns = [],
  createRow = record => record,
  createRecord = row => row,
}) => ({
  name,
  collection,
  keyColumn,
  questionColumn,
  columns,
  writtenColumns: [...columns, ...derivedColumns],
  createRow,
  createRecord,
});

export const QUESTION_TABLE = defineTable({
  name: 'question',
  collection: 'questions',
  questionColumn: 'id',
  columns: ['id', 'title', 'rootPointId', 'createdAt', 'updatedAt'],
});

export const POINT_TABLE = defineTable({
  name: 'point',
  collection: 'points',
  columns: [
    'id',
    'questionId',
    'text',
    'importance',
    'sourceCaption',
    'notes',
    'createdAt',
    'updatedAt',
  ],
  derivedColumns: [
    'normalizedText',
    'normalizedSourceCaption',
    'normalizedNotes',
  ],
  createRow: point => ({
    ...point,
    normalizedText: normalizeSearchText(point.text),
    normalizedSourceCaption: normalizeSearchText(point.sourceCaption),
    normalizedNotes: normalizeSearchText(point.notes),
  }),
});

export const LINK_TABLE = defineTable({
  name: 'link',
  collection: 'links',
  columns: [
    'id',
    'questionId',
    'childPointId',
    'parentPointId',
    'kind',
    'createdAt',
  ],
});

export const TASK_TABLE = defineTable({
  name: 'task',
  collection: 'tasks',
  columns: [
    'id',
    'questionId',
    'pointId',
    'isPointRemoved',
    'text',
    'status',
    'createdAt',
    'completedAt',
  ],
  createRow: task => ({...task, isPointRemoved: task.isPointRemoved ? 1 : 0}),
  createRecord: row => ({...row, isPointRemoved: row.isPointRemoved === 1}),
});

export const DECISION_TABLE = defineTable({
  name: 'decision',
  collection: 'decisions',
  keyColumn: 'questionId',
  columns: [
    'questionId',
    'choice',
    'rationale',
    'decidedAt',
    'reviewDueDate',
    'contributorSnapshot',
    'reviewNotes',
    'reviewedAt',
  ],
  createRow: decision => ({
    ...decision,
    contributorSnapshot: JSON.stringify(decision.contributorSnapshot),
  }),
  createRecord: row => ({
    ...row,
    contributorSnapshot: JSON.parse(row.contributorSnapshot),
  }),
});

/** In insertion order: a table references only tables before it. */
export const TABLES = [
  QUESTION_TABLE,
  POINT_TABLE,
  LINK_TABLE,
  TASK_TABLE,
  DECISION_TABLE,
];
