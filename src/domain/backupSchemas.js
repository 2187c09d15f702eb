import {z} from 'zod/v3';
import {BACKUP_VERSION, REPLACEMENT_CHARACTER} from './backupFormat';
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

const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const ISO_TIMESTAMP_LENGTH = 'YYYY-MM-DDTHH:mm:ss.sssZ'.length;

/** JSON can express a lone surrogate, but SQLite's UTF-8 cannot store it. */
const replaceLoneSurrogates = text =>
  text.replace(SURROGATE_PATTERN, match =>
    match.length === 2 ? match : REPLACEMENT_CHARACTER,
  );

const createStorableText = textSchema =>
  textSchema.transform(replaceLoneSurrogates);

// Ids are refused instead of cleaned, because cleaning could merge two ids.
const idSchema = z
  .string()
  .min(1)
  .refine(id => !id.includes('\0') && replaceLoneSurrogates(id) === id);

// Timestamps are compared as strings, so all get one precision and time zone.
const timestampSchema = z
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

/** The keys that a file contains for each collection, nested keys included. */
export const RECORD_KEYS = {
  questions: Object.keys(questionShape),
  points: Object.keys(pointShape),
  links: Object.keys(linkShape),
  tasks: Object.keys(taskShape),
  decisions: Object.keys({...decisionShape, ...contributorShape}),
};

const collectionSchema = z.array(z.unknown());

/** The top-level object. RECORD_SCHEMAS validates the records one by one. */
export const envelopeSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  questions: collectionSchema,
  points: collectionSchema,
  links: collectionSchema,
  tasks: collectionSchema,
  decisions: collectionSchema.default([]),
});
