import {subDays} from 'date-fns/subDays';
import {mergeRecordSets} from 'domain/recordSets';
import {formatLocalDate} from 'domain/decision';
import {DEFAULT_IMPORTANCE, LinkKind, TaskStatus} from 'domain/records';

/*
 * A question is described as `{id, title, daysAgo, points, tasks, decision}`.
 *
 * - `points` maps a key to the point's fields, plus `supports` and `opposes`:
 *   the keys of its parents. The key `root` exists by default.
 * - A task is `{text, pointKey, isDone, isPointRemoved}`.
 * - `decision` has the record's text fields, `daysAgo`, `reviewDaysAgo`, and
 *   `contributors`, which maps a point key to its snapshot fields.
 */

const CREATION_DAYS_BEFORE_UPDATE = 120;

const buildDecision = (
  {daysAgo, reviewDaysAgo, contributors, reviewNotes = '', ...fields},
  {question, points, getPointId, now},
) => ({
  ...fields,
  questionId: question.id,
  decidedAt: subDays(now, daysAgo).toISOString(),
  reviewDueDate: formatLocalDate(subDays(now, reviewDaysAgo)),
  contributorSnapshot: Object.entries(contributors).map(([key, snapshot]) => ({
    pointId: getPointId(key),
    text: points[key]?.text,
    ...snapshot,
  })),
  reviewNotes,
  reviewedAt: reviewNotes === '' ? null : question.updatedAt,
});

const buildQuestionRecords = (
  {id, title, daysAgo = 0, points = {}, tasks = [], decision},
  now,
) => {
  const updateDate = subDays(now, daysAgo);
  const creationDate = subDays(updateDate, CREATION_DAYS_BEFORE_UPDATE);
  // Records are created a second apart, in the order of their description.
  const getCreatedAt = index =>
    new Date(creationDate.getTime() + index * 1000).toISOString();
  const getPointId = key => `${id}-${key}`;

  const question = {
    id,
    title,
    rootPointId: getPointId('root'),
    createdAt: getCreatedAt(0),
    updatedAt: updateDate.toISOString(),
  };
  const pointEntries = Object.entries({root: {text: title}, ...points});

  const buildPoint = ([key, point], index) => ({
    id: getPointId(key),
    questionId: id,
    text: point.text,
    importance: point.importance ?? DEFAULT_IMPORTANCE,
    sourceCaption: point.sourceCaption ?? '',
    notes: point.notes ?? '',
    createdAt: getCreatedAt(index),
    updatedAt: getCreatedAt(index),
  });

  const buildLinks = ([key, {supports = [], opposes = []}], index) =>
    [...supports, ...opposes].map(parentKey => ({
      id: `${id}-${key}-to-${parentKey}`,
      questionId: id,
      childPointId: getPointId(key),
      parentPointId: getPointId(parentKey),
      kind: supports.includes(parentKey)
        ? LinkKind.SUPPORT
        : LinkKind.OBJECTION,
      createdAt: getCreatedAt(index),
    }));

  const buildTask = (task, index) => ({
    id: `${id}-task-${index}`,
    questionId: id,
    pointId: task.pointKey ? getPointId(task.pointKey) : null,
    isPointRemoved: task.isPointRemoved ?? false,
    text: task.text,
    status: task.isDone ? TaskStatus.DONE : TaskStatus.OPEN,
    createdAt: getCreatedAt(index),
    completedAt: task.isDone ? question.updatedAt : null,
  });

  return {
    questions: [question],
    points: pointEntries.map(buildPoint),
    links: pointEntries.flatMap(buildLinks),
    tasks: tasks.map(buildTask),
    decisions: decision
      ? [buildDecision(decision, {question, points, getPointId, now})]
      : [],
  };
};

/** Returns the record set of the described `questions`, dated from `now`. */
export const buildRecords = (questions, now) =>
  mergeRecordSets(
    questions.map(question => buildQuestionRecords(question, now)),
  );
