// The edits of the in-memory data store. Each takes `(state, input)`, where
// `state` is an argument map with `createId`, `currentTime` and `allPoints`,
// and returns the parts of the map that it replaces.
import {
  applyDecisionFields,
  applyReviewFields,
  createDecisionRecord,
} from 'domain/edits/decisionEdits';
import {applyLinkFields, applyLinkMove} from 'domain/edits/linkEdits';
import {
  applyPointFields,
  assertPointDeletable,
  createPointRecord,
} from 'domain/edits/pointEdits';
import {applyRename, syncTitleWithPoint} from 'domain/edits/questionEdits';
import {requireRecord} from 'domain/edits/recordEdits';
import {
  applyPointRemoval,
  applyTaskFields,
  applyTaskStatus,
  createTaskRecord,
} from 'domain/edits/taskEdits';

const getById = (records, id) =>
  requireRecord(
    records.find(record => record.id === id),
    'record',
    id,
  );

const getDecision = ({question, decision}) =>
  requireRecord(decision, 'decision', question.id);

const removeRecord = (records, {id}) =>
  records.filter(record => record.id !== id);

const putRecord = (records, record) => [
  ...removeRecord(records, record),
  record,
];

const putTask = ({points, tasks}, task) => {
  if (task.pointId !== null) {
    getById(points, task.pointId);
  }
  return {tasks: putRecord(tasks, task)};
};

export const EDITS = {
  renameQuestion: (state, {title}) => {
    const rootPoint = getById(state.points, state.question.rootPointId);
    const renamed = applyRename({...state, rootPoint}, {title}, state);
    return {
      question: renamed.question,
      points: putRecord(state.points, renamed.rootPoint),
    };
  },

  createPoint: (state, {parentPointId, kind, fields}) => {
    getById(state.allPoints, parentPointId);
    const point = createPointRecord(state.question.id, fields, state);
    const points = [...state.points, point];
    const link = applyLinkFields(
      {...state, points},
      {childPointId: point.id, parentPointId, kind},
      state,
    );
    return {points, links: [...state.links, link]};
  },

  savePoint: (state, {pointId, fields}) => {
    const storedPoint = getById(state.points, pointId);
    const point = applyPointFields(storedPoint, fields, state);
    return {
      question: syncTitleWithPoint(state.question, storedPoint, point),
      points: putRecord(state.points, point),
    };
  },

  saveLink: (state, fields) => {
    getById(state.allPoints, fields.childPointId);
    getById(state.allPoints, fields.parentPointId);
    const link = applyLinkFields(state, fields, state);
    return {links: putRecord(state.links, link)};
  },

  createTask: (state, {fields}) =>
    putTask(state, createTaskRecord(state.question.id, fields, state)),

  saveTask: (state, {taskId, fields}) =>
    putTask(state, applyTaskFields(getById(state.tasks, taskId), fields)),

  setTaskStatus: (state, {taskId, status}) =>
    putTask(
      state,
      applyTaskStatus(getById(state.tasks, taskId), status, state),
    ),

  saveDecision: (state, {fields}) => ({
    decision: state.decision
      ? applyDecisionFields(state.decision, fields)
      : createDecisionRecord(state, fields, state),
  }),

  saveReview: (state, {fields}) => ({
    decision: applyReviewFields(getDecision(state), fields, state),
  }),
};

export const UNDOABLE_EDITS = {
  deleteQuestion: () => ({
    question: null,
    points: [],
    links: [],
    tasks: [],
    decision: null,
  }),

  deletePoint: ({question, points, links, tasks}, {pointId}) => {
    const point = getById(points, pointId);
    assertPointDeletable(question, point);
    return {
      points: removeRecord(points, point),
      links: links.filter(
        link => link.childPointId !== pointId && link.parentPointId !== pointId,
      ),
      tasks: tasks.map(task =>
        task.pointId === pointId ? applyPointRemoval(task) : task,
      ),
    };
  },

  moveLink: (state, {linkId, parentPointId, kind}) => {
    const storedLink = getById(state.links, linkId);
    getById(state.allPoints, parentPointId);
    const link = applyLinkMove(state, storedLink, {parentPointId, kind});
    return {links: putRecord(state.links, link)};
  },

  deleteLink: ({links}, {linkId}) => ({
    links: removeRecord(links, getById(links, linkId)),
  }),

  deleteTask: ({tasks}, {taskId}) => ({
    tasks: removeRecord(tasks, getById(tasks, taskId)),
  }),

  deleteDecision: state => {
    getDecision(state);
    return {decision: null};
  },
};
