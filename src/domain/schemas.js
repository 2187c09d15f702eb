import {z} from 'zod/v3';
import {AppError, ErrorCode} from './errorCodes';
import {IMPORTANCE_VALUES, LinkKind, TaskStatus} from './records';

/** Maximum lengths in Unicode code points, after `cleanText`. */
export const MAX_LENGTHS = {
  title: 200,
  pointText: 500,
  sourceCaption: 200,
  notes: 4000,
  taskText: 300,
  choice: 200,
  rationale: 4000,
  reviewNotes: 4000,
};

/** The issue messages of the text schemas. The UI maps them to its own text. */
export const FieldError = {REQUIRED: 'required', TOO_LONG: 'tooLong'};

const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/**
 * Returns `text` as it is stored. iOS truncates a bound string at NUL, and
 * SQLite's UTF-8 cannot represent a lone surrogate.
 */
export const cleanText = text =>
  text
    .replaceAll('\0', '')
    .trim()
    .replace(SURROGATE_PATTERN, match =>
      match.length === 2 ? match : '\uFFFD',
    );

export const countCodePoints = text => [...text].length;

export const isWithinLength = (text, maxLength) =>
  text.length <= maxLength || countCodePoints(text) <= maxLength;

// One transform instead of a chain of refinements: each zod effect costs
// microseconds, and a backup has hundreds of thousands of fields.
const createText = (maxLength, isRequired) =>
  z.string().transform((value, context) => {
    const text = cleanText(value);
    if (isRequired && text === '') {
      context.addIssue({code: 'custom', message: FieldError.REQUIRED});
    } else if (!isWithinLength(text, maxLength)) {
      context.addIssue({code: 'custom', message: FieldError.TOO_LONG});
    }
    return text;
  });

const createOptionalText = maxLength => createText(maxLength, false);

const createRequiredText = maxLength => createText(maxLength, true);

export const linkKindSchema = z.nativeEnum(LinkKind);

export const taskStatusSchema = z.nativeEnum(TaskStatus);

export const questionFieldsSchema = z.object({
  title: createRequiredText(MAX_LENGTHS.title),
});

export const pointFieldsSchema = z.object({
  text: createRequiredText(MAX_LENGTHS.pointText),
  importance: z
    .number()
    .int()
    .min(Math.min(...IMPORTANCE_VALUES))
    .max(Math.max(...IMPORTANCE_VALUES)),
  sourceCaption: createOptionalText(MAX_LENGTHS.sourceCaption),
  notes: createOptionalText(MAX_LENGTHS.notes),
});

export const taskFieldsSchema = z.object({
  text: createRequiredText(MAX_LENGTHS.taskText),
  pointId: z.string().nullable(),
});

export const decisionFieldsSchema = z.object({
  choice: createRequiredText(MAX_LENGTHS.choice),
  rationale: createOptionalText(MAX_LENGTHS.rationale),
  reviewDueDate: z.string().date().nullable(),
});

export const reviewFieldsSchema = z.object({
  reviewNotes: createOptionalText(MAX_LENGTHS.reviewNotes),
});

export const settingSchema = z.object({key: z.string(), value: z.string()});

/** Returns the cleaned `value`, or throws an INVALID_FIELD AppError. */
export const parseFields = (schema, value) => {
  const result = schema.safeParse(value);
  if (!result.success) {
    const [{path, message}] = result.error.issues;
    throw new AppError(
      ErrorCode.INVALID_FIELD,
      `Invalid value at "${path.join('.')}": ${message}`,
      {path},
    );
  }
  return result.data;
};
