import {getByRole, getHeading} from '../support/queries';
import {renderApp} from '../support/renderApp';
import {buildWasherMap, WASHER, WASTE} from '../support/sampleMaps';
import {
  openPointEditor,
  searchLibrary,
  tapButton,
} from '../support/userActions';

describe('a record that is no longer stored', () => {
  let dataStore;

  beforeEach(async () => {
    ({dataStore} = await renderApp({argumentMaps: [buildWasherMap()]}));
  });

  test('a question says so and offers the way back', async () => {
    await dataStore.deleteQuestion({questionId: 'washer'});

    await tapButton(WASHER);
    expect(getHeading('This question no longer exists')).toBeOnTheScreen();
    await tapButton('Go back');

    expect(getHeading('Questions')).toBeOnTheScreen();
  });

  test('a point says so', async () => {
    await searchLibrary('waste');
    await dataStore.deletePoint({questionId: 'washer', pointId: 'waste'});

    await tapButton(/^Match in text/);

    expect(getHeading('This point no longer exists')).toBeOnTheScreen();
  });

  test('a save to it is refused with its own message', async () => {
    await tapButton(WASHER);
    await openPointEditor(WASTE);
    await dataStore.deletePoint({questionId: 'washer', pointId: 'waste'});

    await tapButton('Save');

    expect(getByRole('alert', 'This no longer exists.')).toBeOnTheScreen();
  });
});
