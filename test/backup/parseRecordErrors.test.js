import {ErrorCode} from 'domain/errorCodes';
import {editBackupText, EXPORTED_AT, getParseError} from './backupFixtures';

const WASHER_TITLE = 'Repair the washer?';

const CONTRIBUTOR = {
  pointId: 'age',
  text: 'age',
  kind: 'support',
  importance: 1,
};

const getEditError = mutateFile => getParseError(editBackupText(mutateFile));

/** Sets `field` in the first record of `recordType`, which is the washer's. */
const getFieldError = (recordType, field, value) =>
  getEditError(file => (file[`${recordType}s`][0][field] = value));

const getLinkError = (...links) =>
  getEditError(file =>
    links.forEach(([childPointId, parentPointId, kind = 'support'], index) =>
      file.links.push({
        ...file.links[0],
        id: `added-${index}`,
        childPointId,
        parentPointId,
        kind,
      }),
    ),
  );

describe('invalid fields', () => {
  test.each([
    ['a missing value', 'point', 'notes', undefined],
    ['blank text', 'point', 'text', ' \n'],
    ['a long text', 'point', 'text', 'x'.repeat(501)],
    ['a long caption', 'point', 'sourceCaption', 'x'.repeat(201)],
    ['long notes', 'point', 'notes', 'x'.repeat(4001)],
    ['an importance out of range', 'point', 'importance', 6],
    ['a fractional importance', 'point', 'importance', 2.5],
    ['an importance as a string', 'point', 'importance', '3'],
    ['an empty id', 'point', 'id', ''],
    ['a long id', 'point', 'id', 'x'.repeat(256)],
    ['a numeric id', 'point', 'id', 7],
    ['NUL in an id', 'point', 'id', 'root\0'],
    ['a lone surrogate in an id', 'point', 'id', 'root\uD800'],
    ['a date without a time', 'question', 'updatedAt', '2026-01-05'],
    ['a time without a zone', 'question', 'updatedAt', '2026-01-05T10:00:00'],
    ['an impossible date', 'link', 'createdAt', '2026-02-30T10:00:00Z'],
    ['an impossible offset', 'link', 'createdAt', '2026-02-03T10:00:00+99:99'],
    ['a five-digit UTC year', 'link', 'createdAt', '9999-12-31T23:00:00-05:00'],
    ['an unknown kind', 'link', 'kind', 'neutral'],
    ['a long task', 'task', 'text', 'x'.repeat(301)],
    ['an unknown status', 'task', 'status', 'pending'],
    ['a completed open task', 'task', 'completedAt', EXPORTED_AT],
    ['a removed point that is linked', 'task', 'isPointRemoved', true],
    ['an empty choice', 'decision', 'choice', ''],
    ['an impossible due date', 'decision', 'reviewDueDate', '2026-02-30'],
    ['a review time without notes', 'decision', 'reviewedAt', EXPORTED_AT],
    [
      'an invalid contributor',
      'decision',
      'contributorSnapshot',
      [{...CONTRIBUTOR, importance: 0}],
    ],
    [
      'a repeated contributor',
      'decision',
      'contributorSnapshot',
      [CONTRIBUTOR, CONTRIBUTOR],
    ],
  ])('refuses %s', (_, recordType, field, value) => {
    expect(getFieldError(recordType, field, value)).toMatchObject({
      code: ErrorCode.INVALID_FIELD,
      details: {recordType, field, questionTitle: WASHER_TITLE},
    });
  });

  test('refuses a done task without a completion time', () => {
    const {details} = getFieldError('task', 'status', 'done');

    expect(details.field).toBe('completedAt');
  });

  test('refuses review notes without a review time', () => {
    const {details} = getFieldError('decision', 'reviewNotes', 'It held');

    expect(details.field).toBe('reviewedAt');
  });

  test('does not name a question by its invalid title', () => {
    expect(getFieldError('question', 'title', 'x'.repeat(201))).toMatchObject({
      code: ErrorCode.INVALID_FIELD,
      details: {recordType: 'question', field: 'title', questionTitle: null},
    });
  });

  test.each([[null], ['text'], [[]]])('refuses %j as a record', record => {
    expect(getEditError(file => file.points.push(record))).toMatchObject({
      code: ErrorCode.INVALID_FIELD,
      details: {recordType: 'point', field: null, questionTitle: null},
    });
  });
});

describe('ids and references', () => {
  test.each(['question', 'point', 'link', 'task', 'decision'])(
    'refuses a repeated %s',
    recordType => {
      const name = `${recordType}s`;

      expect(
        getEditError(file => file[name].push(file[name][0])),
      ).toMatchObject({
        code: ErrorCode.DUPLICATE_ID,
        details: {recordType, questionTitle: WASHER_TITLE},
      });
    },
  );

  test.each([
    ['point', 'questionId', null],
    ['link', 'questionId', null],
    ['task', 'questionId', null],
    ['decision', 'questionId', null],
    ['link', 'childPointId', WASHER_TITLE],
    ['link', 'parentPointId', WASHER_TITLE],
    ['task', 'pointId', WASHER_TITLE],
  ])('refuses a %s with a dangling %s', (recordType, field, questionTitle) => {
    expect(getFieldError(recordType, field, 'unknown')).toMatchObject({
      code: ErrorCode.DANGLING_REFERENCE,
      details: {recordType, field, questionTitle},
    });
  });

  test('refuses a task linked to a point of another question', () => {
    expect(getFieldError('task', 'pointId', 'rent').code).toBe(
      ErrorCode.DANGLING_REFERENCE,
    );
  });

  test('refuses a question whose root is absent', () => {
    expect(getEditError(file => file.points.shift())).toMatchObject({
      code: ErrorCode.MISSING_ROOT,
      details: {recordType: 'question', questionTitle: WASHER_TITLE},
    });
  });

  test('refuses a root that belongs to another question', () => {
    expect(getFieldError('question', 'rootPointId', 'rent').code).toBe(
      ErrorCode.MISSING_ROOT,
    );
  });
});

describe('link rules', () => {
  test.each([
    ['a self-link', ErrorCode.CYCLE, ['sales', 'sales']],
    ['a point under its child', ErrorCode.CYCLE, ['cost', 'quote']],
    ['the root under its descendant', ErrorCode.CYCLE, ['root', 'quote']],
    ['the root as a child', ErrorCode.ROOT_AS_CHILD, ['root', 'sales']],
    ['a repeated pair', ErrorCode.DUPLICATE_LINK, ['cost', 'root']],
    [
      'a pair with both kinds',
      ErrorCode.DUPLICATE_LINK,
      ['cost', 'root', 'objection'],
    ],
    ['a foreign child', ErrorCode.CROSS_QUESTION_LINK, ['rent', 'root']],
    ['a foreign parent', ErrorCode.CROSS_QUESTION_LINK, ['sales', 'rent']],
  ])('refuses %s', (_, code, link) => {
    expect(getLinkError(link)).toMatchObject({
      code,
      details: {recordType: 'link', questionTitle: WASHER_TITLE},
    });
  });

  test('refuses a cycle through three points', () => {
    expect(getLinkError(['sales', 'quote'], ['age', 'sales']).code).toBe(
      ErrorCode.CYCLE,
    );
  });
});
