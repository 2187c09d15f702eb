import {CONTRIBUTOR_FIELDS, RECORD_FIELDS} from 'domain/recordSchemas';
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
  columns = RECORD_FIELDS[collection],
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
});

export const POINT_TABLE = defineTable({
  name: 'point',
  collection: 'points',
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

export const LINK_TABLE = defineTable({name: 'link', collection: 'links'});

export const TASK_TABLE = defineTable({
  name: 'task',
  collection: 'tasks',
  createRow: task => ({...task, isPointRemoved: task.isPointRemoved ? 1 : 0}),
  createRecord: row => ({...row, isPointRemoved: row.isPointRemoved === 1}),
});

export const DECISION_TABLE = defineTable({
  name: 'decision',
  collection: 'decisions',
  keyColumn: 'questionId',
  columns: RECORD_FIELDS.decisions.filter(
    field => field !== 'contributorSnapshot',
  ),
});

/**
 * One row per element of a decision's `contributorSnapshot`, because Android
 * cannot read a row that exceeds about 2 MB. The rows are inserted, read and
 * deleted with their decision, and never updated.
 */
export const CONTRIBUTOR_TABLE = defineTable({
  name: 'contributor',
  columns: ['questionId', ...CONTRIBUTOR_FIELDS],
  derivedColumns: ['snapshotIndex'],
});

/** In insertion order: a table references only tables before it. */
export const TABLES = [
  QUESTION_TABLE,
  POINT_TABLE,
  LINK_TABLE,
  TASK_TABLE,
  DECISION_TABLE,
];
