import {screen} from '@testing-library/react-native';
import {
  buildArgumentMap,
  createObjectionLink,
  createSupportLink,
} from '../support/builders';
import {getLabel} from '../support/queries';
import {renderQuestion} from '../support/renderApp';
import {openRootDetail} from '../support/userActions';

beforeEach(async () => {
  await renderQuestion(
    buildArgumentMap({
      points: [
        {id: 'root'},
        {id: 'A', importance: 4},
        {id: 'B', importance: 2},
        {id: 'C', importance: 5},
      ],
      links: [
        createSupportLink('A', 'root'),
        createSupportLink('B', 'root'),
        createObjectionLink('C', 'root'),
      ],
    }),
  );
  await openRootDetail();
});

test('supports of 4 and 2 against an objection of 5 lean for by 1', () => {
  expect(
    screen.getByLabelText('Leans for +1, For 6, Against 5'),
  ).toHaveTextContent('Leans for+1For 6Against 5');
});

test('the balance card lists the three contributors with signed values', () => {
  expect(screen.getAllByLabelText(/^\w, [+−]\d$/).map(getLabel)).toEqual([
    'A, +4',
    'B, +2',
    'C, −5',
  ]);
});

test('the balance card says that it is not a probability', () => {
  expect(
    screen.getByText(
      'A weighing of your chosen importances, not a probability.',
    ),
  ).toBeOnTheScreen();
});
