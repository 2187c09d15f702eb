// The shapes of whole records. Their editable fields come from schemas.js.
import {z} from 'zod/v3';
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

const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const ISO_TIMESTAMP_LENGTH = 'YYYY-MM-DDTHH:mm:ss.sssZ'.length;

/** JSON can express a lone surrogate, but SQLite's UTF-8 cannot store it. */
const replaceLoneSurrogates = text =>
  text.replace(SURROGATE_PATTERN, match =>
    match.length === 2 ? match : '\uFFFD',
  );

const createStorableText = textSchema =>
  textSchema.transform(replaceLoneSurrogates);

// Ids are refused instead of cleaned, because cleaning could merge two ids.
const idSchema = z
  .string()
  .min(1)
  .max(MAX_ID_LENGTH)
  .refine(id => !id.includes('\0') && replaceLoneSurrogates(id) === id);

// Timestamps are compared as strings, so all get one precision and time zone.
export const timestampSchema = z
  .string()
  .datetime({offset: true})
  .transform(timestamp => new Date(timestamp).toJSON())
  .refine(timestamp => timestamp?.length === ISO_TIMESTAMP_LENGTH);

const pointTextSchema = createStorableText(pointFieldsSchema.shape.text);

const questionShape = {
  id: idSchema,
  title: createStorableText(questionFieldsSchema.shape.title),
  rootPointId: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
};

const pointShape = {
  id: idSchema,
  questionId: idSchema,
  text: pointTextSchema,
  importance: pointFieldsSchema.shape.importance,
  sourceCaption: createStorableText(pointFieldsSchema.shape.sourceCaption),
  notes: createStorableText(pointFieldsSchema.shape.notes),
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
  text: createStorableText(taskFieldsSchema.shape.text),
  status: taskStatusSchema,
  createdAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
};

const contributorShape = {
  pointId: idSchema,
  text: pointTextSchema,
  kind: linkKindSchema,
  importance: pointFieldsSchema.shape.importance,
};

const hasUniquePointIds = contributors =>
  new Set(contributors.map(({pointId}) => pointId)).size ===
  contributors.length;

const decisionShape = {
  questionId: idSchema,
  choice: createStorableText(decisionFieldsSchema.shape.choice),
  rationale: createStorableText(decisionFieldsSchema.shape.rationale),
  decidedAt: timestampSchema,
  reviewDueDate: decisionFieldsSchema.shape.reviewDueDate,
  contributorSnapshot: z
    .array(z.object(contributorShape))
    .refine(hasUniquePointIds),
  reviewNotes: createStorableText(reviewFieldsSchema.shape.reviewNotes),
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
