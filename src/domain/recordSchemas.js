// The shapes of whole records. Their editable fields come from schemas.js.
import {datetimeRegex, z} from 'zod/v3';
import {
  decisionFieldsSchema,
  linkKindSchema,
  pointFieldsSchema,
  questionFieldsSchema,
  reviewFieldsSchema,
  taskFieldsSchema,
  taskStatusSchema,
} from './schemas';
import {isTaskOpen} from './tasks';

// Bounds the size of a row: Android cannot read one that exceeds about 2 MB.
const MAX_ID_LENGTH = 255;

// Any characters except NUL and lone surrogates.
const STORABLE_ID_PATTERN =
  /^(?:[^\0\uD800-\uDFFF]|[\uD800-\uDBFF][\uDC00-\uDFFF])*$/;

const ISO_TIMESTAMP_LENGTH = 'YYYY-MM-DDTHH:mm:ss.sssZ'.length;

// Ids are refused instead of cleaned, because cleaning could merge two ids.
const idSchema = z
  .string()
  .min(1)
  .max(MAX_ID_LENGTH)
  .regex(STORABLE_ID_PATTERN);

// `datetime()` would compile its regular expression again for every value.
const storedTimestampSchema = z
  .string()
  .length(ISO_TIMESTAMP_LENGTH)
  .regex(datetimeRegex({precision: 3}));

// Timestamps are compared as strings, so all get one precision and time zone.
export const timestampSchema = storedTimestampSchema.or(
  z
    .string()
    .datetime({offset: true})
    .transform(timestamp => new Date(timestamp).toJSON())
    .pipe(storedTimestampSchema),
);

const questionShape = {
  id: idSchema,
  title: questionFieldsSchema.shape.title,
  rootPointId: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
};

const pointShape = {
  id: idSchema,
  questionId: idSchema,
  text: pointFieldsSchema.shape.text,
  importance: pointFieldsSchema.shape.importance,
  sourceCaption: pointFieldsSchema.shape.sourceCaption,
  notes: pointFieldsSchema.shape.notes,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
};

const linkShape = {
  id: idSchema,
  questionId: idSchema,
  childPointId: idSchema,
  parentPointId: idSchema,
  kind: linkKindSchema,
  createdAt: timestampSchema,
};

const taskShape = {
  id: idSchema,
  questionId: idSchema,
  pointId: idSchema.nullable(),
  isPointRemoved: z.boolean().default(false),
  text: taskFieldsSchema.shape.text,
  status: taskStatusSchema,
  createdAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
};

const contributorShape = {
  pointId: idSchema,
  text: pointFieldsSchema.shape.text,
  kind: linkKindSchema,
  importance: pointFieldsSchema.shape.importance,
};

const hasUniquePointIds = contributors =>
  new Set(contributors.map(({pointId}) => pointId)).size ===
  contributors.length;

const decisionShape = {
  questionId: idSchema,
  choice: decisionFieldsSchema.shape.choice,
  rationale: decisionFieldsSchema.shape.rationale,
  decidedAt: timestampSchema,
  reviewDueDate: decisionFieldsSchema.shape.reviewDueDate,
  contributorSnapshot: z
    .array(z.object(contributorShape))
    .refine(hasUniquePointIds),
  reviewNotes: reviewFieldsSchema.shape.reviewNotes,
  reviewedAt: timestampSchema.nullable(),
};

export const RECORD_SCHEMAS = {
  questions: z.object(questionShape),
  points: z.object(pointShape),
  links: z.object(linkShape),
  tasks: z
    .object(taskShape)
    .refine(task => isTaskOpen(task) === (task.completedAt === null), {
      path: ['completedAt'],
    })
    .refine(task => !task.isPointRemoved || task.pointId === null, {
      path: ['isPointRemoved'],
    }),
  decisions: z
    .object(decisionShape)
    .refine(
      decision =>
        (decision.reviewNotes === '') === (decision.reviewedAt === null),
      {path: ['reviewedAt']},
    ),
};

/** The field names of each collection's records. */
export const RECORD_FIELDS = {
  questions: Object.keys(questionShape),
  points: Object.keys(pointShape),
  links: Object.keys(linkShape),
  tasks: Object.keys(taskShape),
  decisions: Object.keys(decisionShape),
};

/** The field names of an element of a decision's `contributorSnapshot`. */
export const CONTRIBUTOR_FIELDS = Object.keys(contributorShape);
