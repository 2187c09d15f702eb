import {screen} from '@testing-library/react-native';
import {buildWideMap} from '../support/builders';
import {deferCalls} from '../support/deferCalls';
import {getByRole, listSearchResults} from '../support/queries';
import {renderApp} from '../support/renderApp';
import {
  enterQuery,
  searchLibrary,
  sendEvent,
  tapButton,
  tapElement,
  tapRadio,
} from '../support/userActions';

// Three pages of results.
const TOTAL_TEXT = '90 matches in 1 question';

const getFirstResult = () =>
  screen.getAllByRole('button', {name: /^Match in/})[0];

// The test renderer has no layout, so the list cannot detect its own end.
const reachListEnd = () => sendEvent(getFirstResult(), 'endReached');

let dataStore;

beforeEach(async () => {
  ({dataStore} = await renderApp({argumentMaps: [buildWideMap(90)]}));
  await searchLibrary('reason');
});

test('the total appears only after the last page', async () => {
  await reachListEnd();
  expect(screen.queryByText(/matches in/)).not.toBeOnTheScreen();

  await reachListEnd();

  expect(screen.getByText(TOTAL_TEXT)).toBeOnTheScreen();
});

test('no page is requested after the last', async () => {
  await reachListEnd();
  await reachListEnd();
  const searchSpy = jest.spyOn(dataStore, 'searchPoints');

  await reachListEnd();

  expect(searchSpy).not.toHaveBeenCalled();
});

test('a page that is loading is not requested twice', async () => {
  deferCalls(dataStore, 'searchPoints');

  await reachListEnd();
  await reachListEnd();

  expect(dataStore.searchPoints).toHaveBeenCalledTimes(1);
});

test('a failed page keeps the results, and Retry drops no match', async () => {
  await reachListEnd();
  dataStore.setReadError(new Error('Disk I/O error'));
  await reachListEnd();
  expect(getByRole('alert', 'Couldn’t load more matches')).toBeOnTheScreen();
  dataStore.setReadError(null);

  await tapButton('Retry');

  expect(screen.getByText(TOTAL_TEXT)).toBeOnTheScreen();
});

test('a late page of an older query is not appended', async () => {
  const resumeSearch = deferCalls(dataStore, 'searchPoints');
  await reachListEnd();
  await enterQuery('reason-89');

  await resumeSearch(1);
  await resumeSearch(0);

  expect(listSearchResults()).toEqual(['Match in text, reason-89']);
});

test('returning from an edit keeps the list mounted with all its pages', async () => {
  await reachListEnd();
  await reachListEnd();
  const firstResult = getFirstResult();
  await tapElement(firstResult);
  await tapButton('Edit');
  await tapRadio('Importance 5 of 5');
  await tapButton('Save');

  await tapButton('Back');

  expect(firstResult).toBeOnTheScreen();
  expect(screen.getByText(TOTAL_TEXT)).toBeOnTheScreen();
});
