import {screen} from '@testing-library/react-native';
import {buildArgumentMap, createSupportLink} from '../support/builders';
import {getHeading, listReasonLabels} from '../support/queries';
import {renderQuestion} from '../support/renderApp';
import {openLinkPicker, tapButton, tapRadio} from '../support/userActions';

beforeEach(async () => {
  await renderQuestion(
    buildArgumentMap({
      points: [{id: 'root'}, {id: 'A'}, {id: 'B'}, {id: 'E', importance: 4}],
      links: [
        createSupportLink('A', 'root'),
        createSupportLink('B', 'root'),
        createSupportLink('E', 'A'),
      ],
    }),
  );
  await openLinkPicker('B');
  await tapRadio('Objection');
  await tapRadio('E');
  await tapButton('Link as objection');
});

test('linked evidence appears under both parents, marked as shared', async () => {
  await tapButton('Back');

  expect(listReasonLabels()).toEqual([
    'Support, Importance 3 of 5, A, Level 1',
    'Support, Importance 4 of 5, E, Level 2, Shared',
    'Support, Importance 3 of 5, B, Level 1',
    'Objection, Importance 4 of 5, E, Level 2, Shared',
  ]);
  expect(screen.getAllByText('Shared')).toHaveLength(2);
});

test('linking evidence leaves the point count unchanged', async () => {
  await tapButton('Back');

  expect(screen.getByText('4 points · 0 open tasks')).toBeOnTheScreen();
});

test('linked evidence counts in the against total of its new parent', () => {
  expect(getHeading('B')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Leans against −4, For 0, Against 4'),
  ).toBeOnTheScreen();
});
