import {indexById} from 'utils/collections';

/** Independent of domain/linkRules: removes leaf links until none is left. */
export const hasCycle = links => {
  const parentIds = new Set(links.map(link => link.parentPointId));
  const innerLinks = links.filter(link => parentIds.has(link.childPointId));
  return innerLinks.length === links.length
    ? links.length > 0
    : hasCycle(innerLinks);
};

/** Returns the names of the invariants that `recordSet` violates. */
export const listViolatedInvariants = recordSet => {
  const {questions, points, links, tasks, decisions} = recordSet;
  const questionsById = indexById(questions);
  const pointsById = indexById(points);
  const hasPoint = (questionId, pointId) =>
    pointsById.get(pointId)?.questionId === questionId;
  const pairs = links.map(link => `${link.childPointId} ${link.parentPointId}`);

  const invariants = {
    'no cycle': !hasCycle(links),
    'every question has its root': questions.every(({id, rootPointId}) =>
      hasPoint(id, rootPointId),
    ),
    'a root has no parent': questions.every(({rootPointId}) =>
      links.every(link => link.childPointId !== rootPointId),
    ),
    'link pairs are unique': new Set(pairs).size === pairs.length,
    'every record has its question': [points, links, tasks, decisions]
      .flat()
      .every(record => questionsById.has(record.questionId)),
    'a link joins points of its question': links.every(
      ({questionId, childPointId, parentPointId}) =>
        hasPoint(questionId, childPointId) &&
        hasPoint(questionId, parentPointId),
    ),
    'a task links a point of its question': tasks.every(
      ({questionId, pointId}) =>
        pointId === null || hasPoint(questionId, pointId),
    ),
    'a linked task is not marked isPointRemoved': tasks.every(
      task => task.pointId === null || !task.isPointRemoved,
    ),
    'completedAt agrees with status': tasks.every(
      task => (task.status === 'done') === (task.completedAt !== null),
    ),
    'reviewedAt agrees with reviewNotes': decisions.every(
      ({reviewNotes, reviewedAt}) =>
        (reviewNotes === '') === (reviewedAt === null),
    ),
  };
  return Object.keys(invariants).filter(name => !invariants[name]);
};
