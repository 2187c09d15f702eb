import fc from 'fast-check';
import {ErrorCode} from 'domain/errorCodes';
import {
  createChildValidator,
  createParentValidator,
  findLinkError,
  findMoveError,
} from 'domain/linkRules';
import {argumentMapArbitrary, assertProperty} from '../support/arbitraries';
import {
  buildArgumentMap,
  buildChainMap,
  buildDiamondChainMap,
  createObjectionLink,
  createSupportLink,
} from '../support/builders';
import {hasCycle} from '../support/invariants';

const {CYCLE, CROSS_QUESTION_LINK, DUPLICATE_LINK, ROOT_AS_CHILD} = ErrorCode;

const ARGUMENT_MAP = buildArgumentMap({
  points: [
    {id: 'root'},
    {id: 'child'},
    {id: 'grandchild'},
    {id: 'loose'},
    {id: 'foreign', questionId: 'other'},
  ],
  links: [
    createSupportLink('child', 'root'),
    createSupportLink('grandchild', 'child'),
  ],
});

/** `[argumentMap, link]` for a new link between any two points of the map. */
const candidateArbitrary = fc
  .tuple(argumentMapArbitrary, fc.nat(), fc.nat())
  .map(([argumentMap, ...numbers]) => {
    const {points} = argumentMap;
    const ids = numbers.map(number => points[number % points.length].id);
    return [argumentMap, createSupportLink(...ids)];
  });

describe.each([
  ['findLinkError', findLinkError],
  ['findMoveError', findMoveError],
])('%s', (_, findError) => {
  test.each([
    ['loose', 'grandchild', null],
    ['grandchild', 'root', null],
    ['child', 'loose', null],
    ['child', 'child', CYCLE],
    ['child', 'grandchild', CYCLE],
    ['root', 'grandchild', CYCLE],
    ['root', 'loose', ROOT_AS_CHILD],
    ['child', 'root', DUPLICATE_LINK],
    ['foreign', 'root', CROSS_QUESTION_LINK],
    ['loose', 'foreign', CROSS_QUESTION_LINK],
    ['absent', 'root', CROSS_QUESTION_LINK],
  ])('for %s under %s returns %s', (childId, parentId, expectedCode) => {
    expect(findError(ARGUMENT_MAP, createSupportLink(childId, parentId))).toBe(
      expectedCode,
    );
  });

  test('reports a cycle exactly when the link would close one', () => {
    assertProperty(candidateArbitrary, ([argumentMap, link]) => {
      expect(findError(argumentMap, link) === CYCLE).toBe(
        hasCycle([...argumentMap.links, link]),
      );
    });
  });

  test('finds a cycle across a chain 10,000 deep', () => {
    const link = createSupportLink('point-1', 'point-10000');

    expect(findError(buildChainMap(10000), link)).toBe(CYCLE);
  });

  test('finds a cycle across 100 diamonds', () => {
    const link = createSupportLink('left-0', 'join-100');

    expect(findError(buildDiamondChainMap(100), link)).toBe(CYCLE);
  });
});

test('findLinkError allows the opposite kind for a linked pair', () => {
  expect(
    findLinkError(ARGUMENT_MAP, createObjectionLink('child', 'root')),
  ).toBeNull();
});

test('findMoveError refuses a current parent whatever the kind', () => {
  expect(
    findMoveError(ARGUMENT_MAP, createObjectionLink('child', 'root')),
  ).toBe(DUPLICATE_LINK);
});

test('one child validator checks every candidate child', () => {
  const validateChild = createChildValidator(ARGUMENT_MAP, {
    parentPointId: 'child',
    kind: 'support',
  });

  expect(['root', 'grandchild', 'loose'].map(validateChild)).toEqual([
    CYCLE,
    DUPLICATE_LINK,
    null,
  ]);
});

test('one parent validator checks every candidate parent', () => {
  const validateParent = createParentValidator(ARGUMENT_MAP, 'child');

  expect(['root', 'grandchild', 'loose'].map(validateParent)).toEqual([
    DUPLICATE_LINK,
    CYCLE,
    null,
  ]);
});
