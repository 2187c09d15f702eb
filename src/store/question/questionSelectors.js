import {createSelector} from '@reduxjs/toolkit';
import {isTaskOpen} from 'domain/tasks';
import {LoadStatus} from 'store/loadStatus';
import {groupByField, indexById} from 'utils/collections';

const NO_RECORDS = [];

export const selectQuestionStatus = (state, questionId) =>
  state.question.questionId === questionId
    ? state.question.status
    : LoadStatus.LOADING;

export const selectArgumentMap = (state, questionId) =>
  state.question.questionId === questionId ? state.question.argumentMap : null;

// The selectors below read the open question.
const selectQuestion = state => state.question.argumentMap?.question;
const selectPoints = state => state.question.argumentMap?.points ?? NO_RECORDS;
const selectLinks = state => state.question.argumentMap?.links ?? NO_RECORDS;

export const selectTasks = state =>
  state.question.argumentMap?.tasks ?? NO_RECORDS;

/**
 * The part of the argument map that rows, balances and link rules depend on.
 * It keeps its identity across writes to tasks and decisions.
 */
export const selectPointGraph = createSelector(
  [
    state => selectQuestion(state)?.id,
    state => selectQuestion(state)?.rootPointId,
    selectPoints,
    selectLinks,
  ],
  (id, rootPointId, points, links) => ({
    question: {id, rootPointId},
    points,
    links,
  }),
);

const selectPointsById = createSelector([selectPoints], indexById);

export const selectPoint = (state, pointId) =>
  selectPointsById(state).get(pointId);

const selectTasksById = createSelector([selectTasks], indexById);

export const selectTask = (state, taskId) => selectTasksById(state).get(taskId);

const selectOpenTasksByPointId = createSelector([selectTasks], tasks =>
  groupByField(tasks.filter(isTaskOpen), 'pointId'),
);

export const selectOpenTaskCount = (state, pointId) =>
  selectOpenTasksByPointId(state).get(pointId)?.length ?? 0;

export const selectParentCount = (state, pointId) =>
  selectLinks(state).filter(link => link.childPointId === pointId).length;

export const selectDecision = state =>
  state.question.argumentMap?.decision ?? null;
