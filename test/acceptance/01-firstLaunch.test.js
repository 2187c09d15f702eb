import {getButton, getHeading} from '../support/queries';
import {renderApp} from '../support/renderApp';

test('a fresh install shows "No questions yet" with a New question button', async () => {
  await renderApp();

  expect(getHeading('No questions yet')).toBeOnTheScreen();
  expect(getButton('New question')).toBeEnabled();
});
