import {screen} from '@testing-library/react-native';
import {
  buildArgumentMap,
  createObjectionLink,
  createSupportLink,
} from '../support/builders';
import {renderQuestion} from '../support/renderApp';
import {openRootDetail, tapButton} from '../support/userActions';

beforeEach(() =>
  renderQuestion(
    buildArgumentMap({
      points: [
        {id: 'root'},
        {id: 'A', importance: 4},
        {id: 'B', importance: 2},
        {id: 'C', importance: 5},
        {id: 'grandchild', importance: 5},
      ],
      links: [
        createSupportLink('A', 'root'),
        createSupportLink('B', 'root'),
        createObjectionLink('C', 'root'),
        createSupportLink('grandchild', 'A'),
      ],
    }),
  ),
);

test('a grandchild leaves the balance of the root at +1', async () => {
  await openRootDetail();

  expect(
    screen.getByLabelText('Leans for +1, For 6, Against 5'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('grandchild')).not.toBeOnTheScreen();
});

test('a grandchild counts in the balance of its own parent', async () => {
  await tapButton('A');

  expect(
    screen.getByLabelText('Leans for +5, For 5, Against 0'),
  ).toBeOnTheScreen();
});
