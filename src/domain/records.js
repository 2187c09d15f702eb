import {compareStrings} from 'utils/collections';

export const LinkKind = {SUPPORT: 'support', OBJECTION: 'objection'};

export const TaskStatus = {OPEN: 'open', DONE: 'done'};

export const IMPORTANCE_VALUES = [1, 2, 3, 4, 5];
export const DEFAULT_IMPORTANCE = 3;

export const getOppositeKind = kind =>
  kind === LinkKind.SUPPORT ? LinkKind.OBJECTION : LinkKind.SUPPORT;

/** Returns a record set with all five collections; omitted ones are empty. */
export const createRecordSet = ({
  questions = [],
  points = [],
  links = [],
  tasks = [],
  decisions = [],
} = {}) => ({questions, points, links, tasks, decisions});

/** Oldest first. The id makes the order independent of the input order. */
export const compareByCreation = (left, right) =>
  compareStrings(left.createdAt, right.createdAt) ||
  compareStrings(left.id, right.id);

/** The Library's order: `updatedAt` descending, then `id` descending. */
export const compareByLatestUpdate = (left, right) =>
  compareStrings(right.updatedAt, left.updatedAt) ||
  compareStrings(right.id, left.id);
