import {
  createRecordSet,
  DEFAULT_IMPORTANCE,
  LinkKind,
  TaskStatus,
} from 'domain/records';
import {createTimestamp} from './sequences';

const defineLinkFactory = kind => (childPointId, parentPointId, fields) => ({
  childPointId,
  parentPointId,
  kind,
  ...fields,
});

/** `(childPointId, parentPointId, fields)`; the id is "<child>-<parent>". */
export const createSupportLink = defineLinkFactory(LinkKind.SUPPORT);
export const createObjectionLink = defineLinkFactory(LinkKind.OBJECTION);

/** Returns valid `fields` for `createPoint` and `savePoint`. */
export const buildPointFields = fields => ({
  text: 'A reason',
  importance: DEFAULT_IMPORTANCE,
  sourceCaption: '',
  notes: '',
  ...fields,
});

const buildPoint = (questionId, point, index) => ({
  questionId,
  ...buildPointFields({text: point.id}),
  createdAt: createTimestamp(index),
  updatedAt: createTimestamp(index),
  ...point,
});

const buildLink = (questionId, link, index) => ({
  id: `${link.childPointId}-${link.parentPointId}`,
  questionId,
  createdAt: createTimestamp(index),
  ...link,
});

const buildTask = (questionId, task, index) => ({
  questionId,
  pointId: null,
  isPointRemoved: false,
  text: task.id,
  status: TaskStatus.OPEN,
  createdAt: createTimestamp(index),
  completedAt: task.status === TaskStatus.DONE ? createTimestamp(index) : null,
  ...task,
});

const buildDecision = (questionId, decision) => ({
  questionId,
  choice: 'A choice',
  rationale: '',
  decidedAt: createTimestamp(0),
  reviewDueDate: null,
  contributorSnapshot: [],
  reviewNotes: '',
  reviewedAt: null,
  ...decision,
});

/**
 * Completes partial records into an argument map. Points and tasks need an
 * `id`, which is also their default text. The first point is the root, and its
 * text is the default title. Creation times follow the array order.
 */
export const buildArgumentMap = ({
  question = {},
  points = [{id: 'root'}],
  links = [],
  tasks = [],
  decision = null,
} = {}) => {
  const {id = 'question'} = question;
  const [rootPoint] = points;
  return {
    question: {
      id,
      title: rootPoint.text ?? rootPoint.id,
      rootPointId: rootPoint.id,
      createdAt: createTimestamp(0),
      updatedAt: createTimestamp(0),
      ...question,
    },
    points: points.map((point, index) => buildPoint(id, point, index)),
    links: links.map((link, index) => buildLink(id, link, index)),
    tasks: tasks.map((task, index) => buildTask(id, task, index)),
    decision: decision && buildDecision(id, decision),
  };
};

/** Returns the record set of `argumentMaps`, for `importRecords`. */
export const buildRecordSet = (...argumentMaps) =>
  createRecordSet({
    questions: argumentMaps.map(({question}) => question),
    points: argumentMaps.flatMap(({points}) => points),
    links: argumentMaps.flatMap(({links}) => links),
    tasks: argumentMaps.flatMap(({tasks}) => tasks),
    decisions: argumentMaps.flatMap(({decision}) => decision ?? []),
  });

/** Returns a chain from the root "point-0" down to "point-<depth>". */
export const buildChainMap = depth => {
  const points = Array.from({length: depth + 1}, (_, level) => ({
    id: `point-${level}`,
  }));
  const links = points
    .slice(1)
    .map((point, index) => createSupportLink(point.id, points[index].id));
  return buildArgumentMap({points, links});
};

/** Returns "root" with `reasonCount` supports, which all have `pointFields`. */
export const buildWideMap = (reasonCount, pointFields) => {
  const reasons = Array.from({length: reasonCount}, (_, index) => ({
    id: `reason-${index}`,
    ...pointFields,
  }));
  return buildArgumentMap({
    points: [{id: 'root'}, ...reasons],
    links: reasons.map(({id}) => createSupportLink(id, 'root')),
  });
};

/** Returns stacked diamonds: "join-<n>" has two children that share the next. */
export const buildDiamondChainMap = diamondCount => {
  const points = [{id: 'join-0'}];
  const links = [];
  for (let index = 0; index < diamondCount; index += 1) {
    const bottomId = `join-${index + 1}`;
    [`left-${index}`, `right-${index}`].forEach(sideId => {
      points.push({id: sideId});
      links.push(
        createSupportLink(sideId, `join-${index}`),
        createSupportLink(bottomId, sideId),
      );
    });
    points.push({id: bottomId});
  }
  return buildArgumentMap({points, links});
};
