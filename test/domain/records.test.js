import {
  compareByCreation,
  compareByLatestUpdate,
  createRecordSet,
  getOppositeKind,
} from 'domain/records';
import {createTimestamp} from '../support/sequences';

const RECORDS = [
  ['c', 1],
  ['a', 2],
  ['b', 1],
].map(([id, seconds]) => ({
  id,
  createdAt: createTimestamp(seconds),
  updatedAt: createTimestamp(seconds),
}));

const listSortedIds = compare => [...RECORDS].sort(compare).map(({id}) => id);

test('compareByCreation puts the oldest first, then the lowest id', () => {
  expect(listSortedIds(compareByCreation)).toEqual(['b', 'c', 'a']);
});

test('compareByLatestUpdate puts the newest first, then the highest id', () => {
  expect(listSortedIds(compareByLatestUpdate)).toEqual(['a', 'c', 'b']);
});

test('createRecordSet makes omitted collections empty', () => {
  expect(createRecordSet({tasks: RECORDS})).toEqual({
    questions: [],
    points: [],
    links: [],
    tasks: RECORDS,
    decisions: [],
  });
});

test.each([
  ['support', 'objection'],
  ['objection', 'support'],
])('the opposite of %s is %s', (kind, expectedKind) => {
  expect(getOppositeKind(kind)).toBe(expectedKind);
});
