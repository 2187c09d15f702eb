import {screen} from '@testing-library/react-native';
import {getHeading, listSearchResults} from '../support/queries';
import {renderApp} from '../support/renderApp';
import {buildLisbonMap, buildWasherMap, COST} from '../support/sampleMaps';
import {searchLibrary, tapButton} from '../support/userActions';

beforeEach(async () => {
  await renderApp({argumentMaps: [buildWasherMap(), buildLisbonMap()]});
  await searchLibrary('CATAL');
});

test('"CATAL" finds one result, tagged "source"', () => {
  expect(listSearchResults()).toEqual([
    `Match in source, parts catalogue, ${COST}`,
  ]);
  expect(screen.getByText('source')).toBeOnTheScreen();
});

test('the result opens its point', async () => {
  await tapButton(/^Match in source/);

  expect(getHeading(COST)).toBeOnTheScreen();
});
