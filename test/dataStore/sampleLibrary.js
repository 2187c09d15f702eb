import {
  buildArgumentMap,
  buildPointFields,
  buildRecordSet,
  createObjectionLink,
  createSupportLink,
} from '../support/builders';
import {createIdSequence, createTimestamp} from '../support/sequences';

/** The clock's value in a sample store; later than every sample record. */
export const NOW = '2025-06-01T12:00:00.000Z';

export const questionId = 'washer';

/**
 * root
 *   + cost
 *       + quote
 *       + receipt
 *   - age
 *       - quote
 * loose (unattached)
 */
export const WASHER_MAP = buildArgumentMap({
  question: {id: questionId, updatedAt: createTimestamp(20)},
  points: [
    {id: 'root', text: 'Repair the washer?'},
    {id: 'cost', importance: 4, notes: 'Labor included'},
    {id: 'age', importance: 5},
    {id: 'quote', importance: 2, sourceCaption: 'Parts catalogue'},
    {id: 'receipt'},
    {id: 'loose'},
  ],
  links: [
    createSupportLink('cost', 'root'),
    createObjectionLink('age', 'root'),
    createSupportLink('quote', 'cost'),
    createSupportLink('receipt', 'cost'),
    createObjectionLink('quote', 'age'),
  ],
  tasks: [
    {id: 'openTask', pointId: 'cost'},
    {id: 'doneTask', pointId: 'cost', status: 'done'},
    {id: 'orphanTask', isPointRemoved: true},
  ],
  decision: {
    choice: 'Repair',
    reviewDueDate: '2025-02-01',
    contributorSnapshot: [
      {pointId: 'cost', text: 'cost', kind: 'support', importance: 2},
    ],
  },
});

/** Has no decision, and a title that differs from its root's text. */
export const JOB_MAP = buildArgumentMap({
  question: {id: 'job', title: 'Job offer', updatedAt: createTimestamp(10)},
  points: [
    {id: 'jobRoot', text: 'Take the job?'},
    {id: 'salary', importance: 4},
    {id: 'commute', importance: 2},
    {id: 'traffic'},
  ],
  links: [
    createSupportLink('salary', 'jobRoot'),
    createObjectionLink('commute', 'jobRoot'),
    createSupportLink('traffic', 'commute'),
  ],
  tasks: [{id: 'jobTask', pointId: 'salary'}],
});

export const SAMPLE_RECORDS = buildRecordSet(WASHER_MAP, JOB_MAP);

/** Returns the sample record with `id`, from any collection. */
export const getSampleRecord = id =>
  Object.values(SAMPLE_RECORDS)
    .flat()
    .find(record => record.id === id);

/** Returns data store options with predictable ids and the clock at `NOW`. */
export const createSampleOptions = () => ({
  createId: createIdSequence(),
  getCurrentTime: () => NOW,
});

const DECISION_FIELDS = {choice: 'Accept', rationale: '', reviewDueDate: null};

const defineCase = (method, input, name = method) => ({
  name,
  method,
  input: {questionId, ...input},
});

/** One valid `{name, method, input}` for each edit that is not undoable. */
export const SAVE_CASES = [
  defineCase('renameQuestion', {title: 'Replace the washer?'}),
  defineCase('createPoint', {
    parentPointId: 'root',
    kind: 'support',
    fields: buildPointFields(),
  }),
  defineCase('savePoint', {pointId: 'root', fields: buildPointFields()}),
  defineCase(
    'saveLink',
    {childPointId: 'loose', parentPointId: 'root', kind: 'support'},
    'saveLink of a new pair',
  ),
  defineCase(
    'saveLink',
    {childPointId: 'age', parentPointId: 'root', kind: 'support'},
    'saveLink of an existing pair',
  ),
  defineCase('createTask', {fields: {text: 'Call', pointId: 'age'}}),
  defineCase('saveTask', {
    taskId: 'openTask',
    fields: {text: 'Call', pointId: 'age'},
  }),
  defineCase('setTaskStatus', {taskId: 'openTask', status: 'done'}),
  defineCase(
    'saveDecision',
    {questionId: 'job', fields: DECISION_FIELDS},
    'saveDecision of a new decision',
  ),
  defineCase(
    'saveDecision',
    {fields: DECISION_FIELDS},
    'saveDecision of an existing decision',
  ),
  defineCase('saveReview', {fields: {reviewNotes: 'It still works'}}),
];

/** One valid case for each undoable write that keeps its question. */
export const UNDOABLE_EDIT_CASES = [
  defineCase('deletePoint', {pointId: 'cost'}),
  defineCase('moveLink', {
    linkId: 'cost-root',
    parentPointId: 'age',
    kind: 'objection',
  }),
  defineCase('deleteLink', {linkId: 'cost-root'}),
  defineCase('deleteTask', {taskId: 'openTask'}),
  defineCase('deleteDecision', {}),
];

export const UNDOABLE_CASES = [
  ...UNDOABLE_EDIT_CASES,
  defineCase('deleteQuestion', {}),
];

export const WRITE_CASES = [
  {name: 'createQuestion', method: 'createQuestion', input: {title: 'Move?'}},
  ...SAVE_CASES,
  ...UNDOABLE_CASES,
];
