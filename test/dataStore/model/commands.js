import fc from 'fast-check';
import {TaskStatus} from 'domain/records';
import {
  buildPlannedMap,
  importanceArbitrary,
  kindArbitrary,
  mapPlanArbitrary,
} from '../../support/arbitraries';
import {buildRecordSet} from '../../support/builders';
import {selectQuestionRecords} from '../../support/memoryQueries';

// Few distinct values, so that unchanged saves and equal titles occur. Blank
// text is invalid in a required field, and the long text only in some.
const textArbitrary = fc.constantFrom(
  'Café',
  ' cafe quote ',
  "It won't spin; 50% off",
  'Hauptstraße 👍🏽',
  'ガス代\n007',
  'long '.repeat(50),
  '',
);

const commandValueArbitraries = {
  numbers: fc.array(fc.noBias(fc.nat(999)), {minLength: 4, maxLength: 4}),
  text: textArbitrary,
  otherText: textArbitrary,
  importance: importanceArbitrary,
  kind: kindArbitrary,
  status: fc.constantFrom(...Object.values(TaskStatus)),
  reviewDueDate: fc.constantFrom(null, '2025-03-01'),
  mapPlan: mapPlanArbitrary,
  elapsedSeconds: fc.nat(1),
  shouldUndo: fc.boolean(),
};

const createPointFields = ({text, otherText, importance}) => ({
  text,
  importance,
  sourceCaption: otherText.slice(0, 10),
  notes: otherText,
});

const createTaskFields = ({text, pointId, importance}) => ({
  text,
  pointId: importance === 1 ? null : pointId,
});

/** `[weight, createInput]` for each write. Weights favor growing the maps. */
const WRITES = {
  createQuestion: [1, ({text}) => ({title: text})],
  renameQuestion: [1, ({text}) => ({title: text})],
  deleteQuestion: [3, () => ({})],
  createPoint: [
    5,
    values => ({
      parentPointId: values.pointId,
      kind: values.kind,
      fields: createPointFields(values),
    }),
  ],
  savePoint: [
    2,
    values => ({pointId: values.pointId, fields: createPointFields(values)}),
  ],
  deletePoint: [3, ({pointId}) => ({pointId})],
  saveLink: [
    5,
    ({pointId, otherPointId, kind}) => ({
      childPointId: pointId,
      parentPointId: otherPointId,
      kind,
    }),
  ],
  moveLink: [
    4,
    ({linkId, otherPointId, kind}) => ({
      linkId,
      parentPointId: otherPointId,
      kind,
    }),
  ],
  deleteLink: [2, ({linkId}) => ({linkId})],
  createTask: [3, values => ({fields: createTaskFields(values)})],
  saveTask: [
    2,
    values => ({taskId: values.taskId, fields: createTaskFields(values)}),
  ],
  setTaskStatus: [2, ({taskId, status}) => ({taskId, status})],
  deleteTask: [1, ({taskId}) => ({taskId})],
  saveDecision: [
    2,
    ({text, otherText, reviewDueDate}) => ({
      fields: {choice: text, rationale: otherText, reviewDueDate},
    }),
  ],
  saveReview: [2, ({text}) => ({fields: {reviewNotes: text}})],
  deleteDecision: [1, () => ({})],
  importRecords: [
    2,
    // Three question ids, so some imports conflict with stored records.
    ({mapPlan, numbers}) => ({
      records: buildRecordSet(
        buildPlannedMap(mapPlan, `imported-${numbers[0] % 3}`),
      ),
    }),
  ],
  saveSetting: [1, ({text}) => ({key: 'key', value: text})],
};

export const WRITE_METHODS = [...Object.keys(WRITES), 'restoreRecords'];

/** A write's method name and the random values for `createCommandInput`. */
export const commandArbitrary = fc.record({
  method: fc.noBias(
    fc.constantFrom(
      ...Object.entries(WRITES).flatMap(([method, [weight]]) =>
        new Array(weight).fill(method),
      ),
    ),
  ),
  ...commandValueArbitraries,
});

const selectId = (records, number) =>
  records[number % records.length]?.id ?? 'unknown';

/**
 * Returns the input of `command`, with ids selected from `recordSet`. One
 * command in ten selects from all questions instead of its own.
 */
export const createCommandInput = (command, recordSet) => {
  const [questionNumber, scopeNumber, recordNumber, otherNumber] =
    command.numbers;
  const questionId = selectId(recordSet.questions, questionNumber);
  const {points, links, tasks} =
    scopeNumber % 10 === 9
      ? recordSet
      : selectQuestionRecords(recordSet, questionId);
  const [, createInput] = WRITES[command.method];
  return {
    questionId,
    ...createInput({
      ...command,
      pointId: selectId(points, recordNumber),
      otherPointId: selectId(points, otherNumber),
      linkId: selectId(links, recordNumber),
      taskId: selectId(tasks, otherNumber),
    }),
  };
};
