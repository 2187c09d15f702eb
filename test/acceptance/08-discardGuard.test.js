import {getField, getHeading} from '../support/queries';
import {renderQuestion} from '../support/renderApp';
import {COST, COST_NOTES} from '../support/sampleMaps';
import {
  enterText,
  openPointEditor,
  pressAndroidBack,
  tapButton,
} from '../support/userActions';

const DRAFT_NOTES = 'Labor is 60 euros an hour';

beforeEach(async () => {
  await renderQuestion();
  await openPointEditor(COST);
  await enterText('Notes', DRAFT_NOTES);
  await pressAndroidBack();
});

test('Back from changed notes opens the discard dialog', () => {
  expect(getHeading('Discard changes?')).toBeOnTheScreen();
});

test('Keep editing preserves the text', async () => {
  await tapButton('Keep editing');

  expect(getField('Notes')).toHaveDisplayValue(DRAFT_NOTES);
});

test('Discard restores the saved values', async () => {
  await tapButton('Discard');
  await tapButton('Edit');

  expect(getField('Notes')).toHaveDisplayValue(COST_NOTES);
});
