import {screen} from '@testing-library/react-native';
import {buildArgumentMap} from '../support/builders';
import {deferCalls} from '../support/deferCalls';
import {getButton, getByRole, getHeading, listLabels} from '../support/queries';
import {renderApp, renderQuestion} from '../support/renderApp';
import {buildWasherMap, COST, WASHER} from '../support/sampleMaps';
import {
  enterText,
  openRootDetail,
  selectMenuItem,
  tapButton,
  tapTab,
} from '../support/userActions';

const renameQuestion = async title => {
  await selectMenuItem('Question options', 'Rename');
  await enterText('Question', title);
  await tapButton('Save');
};

const editRootText = async text => {
  await openRootDetail();
  await tapButton('Edit');
  await enterText('Point', text);
  await tapButton('Save');
  await tapButton('Back');
};

test('the header counts points and open tasks', async () => {
  await renderQuestion();

  expect(screen.getByText('6 points · 2 open tasks')).toBeOnTheScreen();
});

test('the header uses the singular for one of each', async () => {
  await renderQuestion(buildArgumentMap({tasks: [{id: 'task'}]}));

  expect(screen.getByText('1 point · 1 open task')).toBeOnTheScreen();
});

test('only the current tab is selected', async () => {
  await renderQuestion();

  await tapTab('Actions');

  expect(getByRole('tab', 'Actions')).toBeSelected();
  expect(getByRole('tab', 'Map')).not.toBeSelected();
});

test('an editor covers the tab bar', async () => {
  await renderQuestion();

  await tapButton('Add support');

  expect(listLabels('tab')).toEqual([]);
});

test('Rename also changes a root text that equaled the title', async () => {
  await renderQuestion();

  await renameQuestion('Replace it?');

  expect(getHeading('Replace it?')).toBeOnTheScreen();
  expect(getButton('Replace it?')).toHaveAccessibleName(/^Main question/);
});

test('Rename keeps a root text that differed from the title', async () => {
  await renderQuestion(buildWasherMap({question: {title: 'Washer'}}));

  await renameQuestion('Laundry');

  expect(getHeading('Laundry')).toBeOnTheScreen();
  expect(getButton(WASHER)).toHaveAccessibleName(/^Main question/);
});

test('editing the root text also changes an equal title', async () => {
  await renderQuestion();

  await editRootText('Replace it?');

  expect(getHeading('Replace it?')).toBeOnTheScreen();
});

test('a root text over 200 characters leaves the title', async () => {
  await renderQuestion();

  await editRootText('x'.repeat(201));

  expect(getHeading(WASHER)).toBeOnTheScreen();
});

test('Delete in the menu returns to the Library', async () => {
  await renderQuestion();

  await selectMenuItem('Question options', 'Delete');
  await tapButton('Delete');

  expect(getHeading('No questions yet')).toBeOnTheScreen();
});

test('shows a loading state, not an empty map, before the data', async () => {
  const {dataStore} = await renderApp({argumentMaps: [buildWasherMap()]});
  deferCalls(dataStore, 'getArgumentMap');

  await tapButton(WASHER);

  expect(getByRole('progressbar', 'Loading')).toBeOnTheScreen();
  expect(listLabels('heading')).toEqual([]);
});

test('a read error offers Retry, which opens the map', async () => {
  const {dataStore} = await renderApp({argumentMaps: [buildWasherMap()]});
  dataStore.setReadError(new Error('Disk I/O error'));
  await tapButton(WASHER);
  expect(getHeading('Couldn’t open this question')).toBeOnTheScreen();
  dataStore.setReadError(null);

  await tapButton('Retry');

  expect(getButton(COST)).toBeOnTheScreen();
});
