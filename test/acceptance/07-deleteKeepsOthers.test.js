import {within} from '@testing-library/react-native';
import {
  buildArgumentMap,
  createObjectionLink,
  createSupportLink,
} from '../support/builders';
import {getButton, getHeading, listReasonLabels} from '../support/queries';
import {renderQuestion} from '../support/renderApp';
import {deleteOpenPoint, tapButton, tapTab} from '../support/userActions';

beforeEach(async () => {
  await renderQuestion(
    buildArgumentMap({
      points: [{id: 'root'}, {id: 'A'}, {id: 'B'}, {id: 'C'}, {id: 'D'}],
      links: [
        createSupportLink('A', 'root'),
        createSupportLink('B', 'root'),
        createSupportLink('C', 'A'),
        createSupportLink('D', 'A'),
        createObjectionLink('D', 'B'),
      ],
      tasks: [{id: 'Check A', pointId: 'A'}],
    }),
  );
  await tapButton('A');
  await deleteOpenPoint();
});

test('a child with another parent stays there, and one without moves to Unattached', () => {
  expect(getHeading('Unattached')).toBeOnTheScreen();
  expect(listReasonLabels()).toEqual([
    'Support, Importance 3 of 5, B, Level 1',
    'Objection, Importance 3 of 5, D, Level 2',
    'Unattached, Importance 3 of 5, C',
  ]);
});

test('the tasks of a deleted point show "Point removed"', async () => {
  await tapTab('Actions');

  expect(
    within(getButton('Check A')).getByText('Point removed'),
  ).toBeOnTheScreen();
});
