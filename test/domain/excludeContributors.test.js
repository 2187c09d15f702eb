import {computeBalance, excludeContributors} from 'domain/balance';
import {buildWasherMap} from '../support/sampleMaps';

const computeRootBalance = () => computeBalance(buildWasherMap(), 'root');

const excludeFromRoot = (...pointIds) =>
  excludeContributors(computeRootBalance(), new Set(pointIds));

test('subtracts an excluded support and objection from their totals', () => {
  expect(excludeFromRoot('cost', 'age')).toMatchObject({
    forTotal: 2,
    againstTotal: 0,
    net: 2,
  });
});

test('keeps an excluded contributor at its index with importance 0', () => {
  expect(
    excludeFromRoot('waste').contributors.map(({importance}) => importance),
  ).toEqual([4, 0, 5]);
});

test('ignores an id that is not a direct contributor', () => {
  expect(excludeFromRoot('quote')).toEqual(computeRootBalance());
});

test('does not modify its input', () => {
  const balance = computeRootBalance();

  excludeContributors(balance, new Set(['cost']));

  expect(balance).toEqual(computeRootBalance());
});
