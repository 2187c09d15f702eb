import {format} from 'util';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React reports act warnings and render errors through console.error. A test
// that expects one replaces this implementation with its own.
let errorMessages = [];

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation((...parameters) => {
    errorMessages.push(format(...parameters));
  });
});

afterEach(() => {
  const unexpectedMessages = errorMessages;
  errorMessages = [];
  if (unexpectedMessages.length > 0) {
    throw new Error(
      `Unexpected console.error:\n${unexpectedMessages.join('\n\n')}`,
    );
  }
});
