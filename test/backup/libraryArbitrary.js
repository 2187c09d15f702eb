import fc from 'fast-check';
import {createContributorSnapshot} from 'domain/decision';
import {LinkKind, TaskStatus} from 'domain/records';
import {buildArgumentMap, buildRecordSet} from '../support/builders';
import {createTimestamp} from '../support/sequences';

export const SEARCH_WORDS = ['cost', 'Café', '洗濯機', '"100%"', 'a\\b'];

const textArbitrary = fc
  .array(
    fc.oneof(
      fc.constantFrom(...SEARCH_WORDS, '😀', 'تكلفة', 'two\r\nlines', '\uFFFD'),
      fc.string({unit: 'grapheme', minLength: 1, maxLength: 3}),
    ),
    {maxLength: 4},
  )
  .map(words => words.join(' ').trim());

const requiredTextArbitrary = textArbitrary.filter(text => text !== '');

// The small range produces ties, which the ids have to break.
const timestampArbitrary = fc.nat(3).map(createTimestamp);

const pointArbitrary = fc.record({
  text: requiredTextArbitrary,
  importance: fc.integer({min: 1, max: 5}),
  sourceCaption: textArbitrary,
  notes: textArbitrary,
  createdAt: timestampArbitrary,
});

const linkArbitrary = fc.record({
  childIndex: fc.nat(8),
  parentIndex: fc.nat(3),
  kind: fc.constantFrom(...Object.values(LinkKind)),
  createdAt: timestampArbitrary,
});

const taskArbitrary = fc.record({
  text: requiredTextArbitrary,
  status: fc.constantFrom(...Object.values(TaskStatus)),
  pointIndex: fc.nat(8),
  isPointRemoved: fc.boolean(),
});

const decisionArbitrary = fc.record({
  choice: requiredTextArbitrary,
  rationale: textArbitrary,
  reviewDueDate: fc.constantFrom(null, '2026-02-28'),
  reviewNotes: textArbitrary,
});

const descriptionArbitrary = fc.record({
  question: fc.record({
    title: requiredTextArbitrary,
    updatedAt: timestampArbitrary,
  }),
  points: fc.array(pointArbitrary, {minLength: 1, maxLength: 9}),
  links: fc.uniqueArray(linkArbitrary, {
    selector: link => `${link.childIndex}-${link.parentIndex}`,
    maxLength: 30,
    size: 'max',
  }),
  tasks: fc.array(taskArbitrary, {maxLength: 4}),
  decision: fc.option(decisionArbitrary, {freq: 2}),
});

const buildRandomMap = (description, questionIndex) => {
  const id = `question-${questionIndex}`;
  const points = description.points.map((point, index) => ({
    ...point,
    id: `${id}-point-${index}`,
  }));
  // A parent precedes its child, so there is no cycle and the root is no child.
  const links = description.links
    .filter(
      link => link.parentIndex < link.childIndex && points[link.childIndex],
    )
    .map(({childIndex, parentIndex, ...link}) => ({
      ...link,
      childPointId: points[childIndex].id,
      parentPointId: points[parentIndex].id,
    }));
  const tasks = description.tasks.map(({pointIndex, ...task}, index) => ({
    ...task,
    id: `${id}-task-${index}`,
    pointId: task.isPointRemoved ? null : (points[pointIndex]?.id ?? null),
  }));
  const parts = {question: {...description.question, id}, points, links, tasks};
  const decision = description.decision && {
    ...description.decision,
    contributorSnapshot: createContributorSnapshot(buildArgumentMap(parts)),
    reviewedAt: description.decision.reviewNotes ? createTimestamp(9) : null,
  };
  return buildArgumentMap({...parts, decision});
};

/** Generates valid record sets of up to five questions. */
export const libraryArbitrary = fc
  .array(descriptionArbitrary, {maxLength: 5})
  .map(descriptions => buildRecordSet(...descriptions.map(buildRandomMap)));
