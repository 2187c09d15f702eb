import {screen} from '@testing-library/react-native';
import {buildPointFields} from '../support/builders';
import {deferCalls} from '../support/deferCalls';
import {
  advanceTime,
  listAnnouncements,
  SETTLE_DURATION,
} from '../support/fakeDevice';
import {
  getByRole,
  getField,
  getHeading,
  listSearchResults,
} from '../support/queries';
import {renderApp} from '../support/renderApp';
import {
  buildLisbonMap,
  buildWasherMap,
  COST,
  LISBON,
  RENT,
  WASHER,
  WASTE,
} from '../support/sampleMaps';
import {
  deleteOpenPoint,
  enterQuery,
  enterText,
  SEARCH_LABEL,
  selectMenuItem,
  tapButton,
  tapElement,
} from '../support/userActions';

const listHeadingTexts = () =>
  screen.getAllByRole('heading').map(heading => heading.props.children);

let dataStore;

beforeEach(async () => {
  ({dataStore} = await renderApp({
    argumentMaps: [buildWasherMap(), buildLisbonMap()],
  }));
  await tapButton(SEARCH_LABEL);
});

describe('the query', () => {
  test('needs 2 characters after trimming', async () => {
    const searchSpy = jest.spyOn(dataStore, 'searchPoints');

    await enterQuery(' r ');

    expect(getHeading('Search every question')).toBeOnTheScreen();
    expect(searchSpy).not.toHaveBeenCalled();
  });

  test('runs once, 250 ms after the last keystroke', async () => {
    const searchSpy = jest.spyOn(dataStore, 'searchPoints');
    await enterText(SEARCH_LABEL, 'co');
    await enterText(SEARCH_LABEL, 'cos');

    await advanceTime(250 - SETTLE_DURATION - 1);
    expect(searchSpy).not.toHaveBeenCalled();
    await advanceTime(1);

    expect(searchSpy.mock.calls).toEqual([
      [expect.objectContaining({query: 'cos'})],
    ]);
  });

  test('returns to the prompt when cleared', async () => {
    await enterQuery('costs');

    await tapButton('Clear search');

    expect(getHeading('Search every question')).toBeOnTheScreen();
  });

  test('is empty again on the next visit', async () => {
    await enterQuery('costs');

    await tapButton('Back');
    await tapButton(SEARCH_LABEL);

    expect(getField(SEARCH_LABEL)).toHaveDisplayValue('');
    expect(listSearchResults()).toEqual([]);
  });
});

describe('states', () => {
  test('shows "Searching…" until the response arrives', async () => {
    deferCalls(dataStore, 'searchPoints');

    await enterQuery('costs');

    expect(getByRole('progressbar', 'Searching…')).toBeOnTheScreen();
  });

  test('shows and announces that nothing matches', async () => {
    await enterQuery('%_');

    expect(screen.getByText(/contains “%_”/)).toBeOnTheScreen();
    expect(listAnnouncements()).toEqual(['No matches']);
  });

  test('a read error offers Retry, which finds the matches', async () => {
    dataStore.setReadError(new Error('Disk I/O error'));
    await enterQuery('costs');
    expect(getHeading('Couldn’t search')).toBeOnTheScreen();
    dataStore.setReadError(null);

    await tapButton('Retry');

    expect(listSearchResults()).toHaveLength(2);
  });

  test('a late response to an older query is ignored', async () => {
    const resumeSearch = deferCalls(dataStore, 'searchPoints');
    await enterQuery('costs');
    await enterQuery('waste');

    await resumeSearch(1);
    await resumeSearch(0);

    expect(listSearchResults()).toEqual([`Match in text, ${WASTE}`]);
  });

  test('a late response to a cleared query is ignored', async () => {
    const resumeSearch = deferCalls(dataStore, 'searchPoints');
    await enterQuery('costs');
    await tapButton('Clear search');

    await resumeSearch();

    expect(listSearchResults()).toEqual([]);
  });
});

describe('results', () => {
  test('are grouped by question in Library order', async () => {
    await enterQuery('costs');

    expect(listHeadingTexts()).toEqual([LISBON, WASHER]);
    expect(listAnnouncements()).toEqual(['2 matches in 2 questions']);
  });

  test('have one row for each matching field of a point', async () => {
    await dataStore.savePoint({
      questionId: 'lisbon',
      pointId: 'rent',
      fields: buildPointFields({
        text: 'Tram 28',
        notes: 'By tram',
        sourceCaption: 'Tram map',
      }),
    });

    await enterQuery('tram');

    expect(listSearchResults().sort()).toEqual([
      'Match in notes, By tram, Tram 28',
      'Match in source, Tram map, Tram 28',
      'Match in text, Tram 28',
    ]);
  });

  test('highlight the original characters of the match', async () => {
    await dataStore.renameQuestion({
      questionId: 'lisbon',
      title: 'Große Straße 5',
    });

    await enterQuery('strasse');

    expect(screen.getByText('Straße')).toBeOnTheScreen();
    expect(screen.getByText('1 match in 1 question')).toBeOnTheScreen();
  });
});

describe('after opening a result', () => {
  beforeEach(async () => {
    await enterQuery('costs');
    await tapButton(`Match in text, ${RENT}`);
  });

  test('Back shows the same query with an edit reflected', async () => {
    await tapButton('Edit');
    await enterText('Point', 'Rent costs double');
    await tapButton('Save');

    await tapButton('Back');

    expect(getField(SEARCH_LABEL)).toHaveDisplayValue('costs');
    expect(listSearchResults()[0]).toBe('Match in text, Rent costs double');
  });

  test('deleting the point removes its result, and Undo brings it back', async () => {
    await deleteOpenPoint();
    expect(listSearchResults()).toEqual([`Match in text, ${COST}`]);

    await tapButton('Undo');

    expect(listSearchResults()).toHaveLength(2);
  });

  test('deleting its question from the Map returns to the other results', async () => {
    await tapElement(getByRole('link', `Open question ${LISBON}`));

    await selectMenuItem('Question options', 'Delete');
    await tapButton('Delete');

    expect(listSearchResults()).toEqual([`Match in text, ${COST}`]);
  });

  test('a result of another question opens that question’s point', async () => {
    await tapButton('Back');

    await tapButton(`Match in text, ${COST}`);

    expect(getHeading(COST)).toBeOnTheScreen();
  });
});
