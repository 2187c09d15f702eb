import {AppError, ErrorCode, getErrorCode} from 'domain/errorCodes';

test('returns the code of an AppError', () => {
  expect(getErrorCode(new AppError(ErrorCode.CYCLE, 'Cycle'))).toBe('cycle');
});

test.each([
  ['an Error', new Error('disk is full')],
  ['a native error with its own code', {message: 'disk is full', code: 0}],
  ['undefined', undefined],
])('classifies %s as unexpected', (_, error) => {
  expect(getErrorCode(error)).toBe(ErrorCode.UNEXPECTED);
});
