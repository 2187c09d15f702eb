import fc from 'fast-check';
import {ErrorCode} from 'domain/errorCodes';
import {
  cleanText,
  decisionFieldsSchema,
  FieldError,
  parseFields,
  pointFieldsSchema,
  questionFieldsSchema,
  reviewFieldsSchema,
  taskFieldsSchema,
} from 'domain/schemas';
import {assertProperty} from '../support/arbitraries';
import {buildPointFields} from '../support/builders';

const SCHEMAS = {
  question: questionFieldsSchema,
  point: pointFieldsSchema,
  task: taskFieldsSchema,
  decision: decisionFieldsSchema,
  review: reviewFieldsSchema,
};

// Valid for every schema, because a schema ignores the fields of the others.
const VALID_FIELDS = {
  ...buildPointFields(),
  title: 'Move?',
  pointId: null,
  choice: 'Stay',
  rationale: '',
  reviewDueDate: null,
  reviewNotes: '',
};

const parseField = (schemaName, fieldName, value) =>
  SCHEMAS[schemaName].safeParse({...VALID_FIELDS, [fieldName]: value});

const listMessages = ({error}) =>
  error?.issues.map(({message}) => message) ?? [];

describe.each([
  ['question', 'title', 200, 'required'],
  ['point', 'text', 500, 'required'],
  ['point', 'sourceCaption', 200, 'optional'],
  ['point', 'notes', 4000, 'optional'],
  ['task', 'text', 300, 'required'],
  ['decision', 'choice', 200, 'required'],
  ['decision', 'rationale', 4000, 'optional'],
  ['review', 'reviewNotes', 4000, 'optional'],
])('%s %s', (schemaName, fieldName, maxLength, presence) => {
  const parseValue = value => parseField(schemaName, fieldName, value);

  test(`accepts ${maxLength} code points after cleaning`, () => {
    const text = '😀'.repeat(maxLength);

    expect(parseValue(` \0${text}\n`).data[fieldName]).toBe(text);
  });

  test('refuses one more code point instead of truncating', () => {
    expect(listMessages(parseValue('x'.repeat(maxLength + 1)))).toEqual([
      FieldError.TOO_LONG,
    ]);
  });

  test(`is ${presence}`, () => {
    expect(listMessages(parseValue(' \0 \n'))).toEqual(
      presence === 'required' ? [FieldError.REQUIRED] : [],
    );
  });
});

test.each([
  [1, true],
  [5, true],
  [0, false],
  [6, false],
  [2.5, false],
  ['3', false],
  [undefined, false],
])('importance %j has validity %s', (importance, isValid) => {
  expect(parseField('point', 'importance', importance).success).toBe(isValid);
});

test.each([
  ['2024-02-29', true],
  [null, true],
  ['2025-02-29', false],
  ['2025-03-01T00:00:00Z', false],
])('reviewDueDate %j has validity %s', (date, isValid) => {
  expect(parseField('decision', 'reviewDueDate', date).success).toBe(isValid);
});

test('cleanText replaces lone surrogates and retains pairs', () => {
  expect(cleanText('a\uDC00b😀\uD800')).toBe('a\uFFFDb😀\uFFFD');
});

test('cleanText is idempotent', () => {
  const textArbitrary = fc.string({unit: fc.constantFrom(...'a \n\0')});

  assertProperty(textArbitrary, text => {
    expect(cleanText(cleanText(text))).toBe(cleanText(text));
  });
});

test("parseFields returns only the schema's fields", () => {
  expect(parseFields(questionFieldsSchema, VALID_FIELDS)).toEqual({
    title: 'Move?',
  });
});

test('parseFields throws invalidField with the path of the field', () => {
  expect(() => parseFields(questionFieldsSchema, {title: ''})).toThrow(
    expect.objectContaining({
      code: ErrorCode.INVALID_FIELD,
      details: {path: ['title']},
    }),
  );
});
