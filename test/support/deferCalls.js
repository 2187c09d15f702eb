import {act} from '@testing-library/react-native';
import {settleApp} from './fakeDevice';

/**
 * Makes each call of `service[methodName]` wait. Returns `resumeCall(index)`,
 * which runs the call at `index`, by default the first, and settles the app.
 */
export const deferCalls = (service, methodName) => {
  const runMethod = service[methodName];
  const resumers = [];
  service[methodName] = jest.fn(async parameters => {
    await new Promise(resolve => resumers.push(resolve));
    return runMethod(parameters);
  });

  return async (index = 0) => {
    if (index >= resumers.length) {
      throw new Error(`${methodName} has no call at index ${index}`);
    }
    await act(async () => resumers[index]());
    await settleApp();
  };
};
