import {screen} from '@testing-library/react-native';
import {buildWideMap, createObjectionLink} from '../support/builders';
import {
  getButton,
  getByRole,
  getHeading,
  listLabels,
  listReasonLabels,
  queryButton,
} from '../support/queries';
import {renderQuestion} from '../support/renderApp';
import {
  AGE,
  buildSharedQuoteMap,
  buildWasherMap,
  COST,
  COST_NOTES,
  QUOTE,
  WASHER,
  WASTE,
} from '../support/sampleMaps';
import {
  deleteOpenPoint,
  enterText,
  openRootDetail,
  pressAndroidBack,
  selectMenuItem,
  tapButton,
  tapElement,
} from '../support/userActions';

describe('content', () => {
  test('shows the text, importance, source and notes', async () => {
    await renderQuestion();

    await tapButton(COST);

    expect(getHeading(COST)).not.toHaveProp('numberOfLines');
    expect(screen.getByText('Importance 4 of 5')).toBeOnTheScreen();
    expect(screen.getByText('parts catalogue')).toBeOnTheScreen();
    expect(screen.getByText(COST_NOTES)).not.toHaveProp('numberOfLines');
  });

  test('lists the direct supports and objections with their importance', async () => {
    await renderQuestion();

    await openRootDetail();

    expect(listReasonLabels()).toEqual([
      `Support, Importance 4 of 5, ${COST}`,
      `Support, Importance 2 of 5, ${WASTE}`,
      `Objection, Importance 5 of 5, ${AGE}`,
    ]);
  });

  test('a point without children reads "No reasons yet" and has no What if', async () => {
    await renderQuestion();

    await tapButton(WASTE);

    expect(screen.getByText('No reasons yet')).toBeOnTheScreen();
    expect(queryButton('What if?')).not.toBeOnTheScreen();
  });

  test('equal totals read "Even"', async () => {
    await renderQuestion(
      buildWasherMap({extraLinks: [createObjectionLink('delivery', 'root')]}),
    );

    await openRootDetail();

    expect(screen.getByLabelText('Even 0, For 6, Against 6')).toBeOnTheScreen();
  });

  test('a long section is shortened until "Show all"', async () => {
    await renderQuestion(buildWideMap(11));
    await openRootDetail();
    const [showAllButton] = screen.getAllByRole('button', {
      name: 'Show all 11',
      expanded: false,
    });
    expect(screen.queryByLabelText('reason-10, +3')).not.toBeOnTheScreen();

    await tapElement(showAllButton);

    expect(screen.getByLabelText('reason-10, +3')).toBeOnTheScreen();
    expect(getButton('Show fewer')).toBeExpanded();
  });
});

describe('navigation', () => {
  test('"Used in" lists every parent with the kind of its link', async () => {
    await renderQuestion(buildSharedQuoteMap());
    await tapButton(COST);

    await tapButton(QUOTE);

    expect(listLabels('button', /^(Supports|Objects to) “/)).toEqual([
      `Supports “${COST}”`,
      `Objects to “${AGE}”`,
    ]);
  });

  test('a parent row opens that parent', async () => {
    await renderQuestion();
    await tapButton(QUOTE);

    await tapButton(`Supports “${COST}”`);

    expect(getHeading(COST)).toBeOnTheScreen();
  });

  test('the question link returns to the open Map instead of stacking another', async () => {
    await renderQuestion();
    await tapButton(COST);
    await tapButton(QUOTE);

    await tapElement(getByRole('link', `Open question ${WASHER}`));
    expect(getByRole('tab', 'Map')).toBeSelected();
    await tapButton('Back');

    expect(getHeading('Questions')).toBeOnTheScreen();
  });

  test('a new reason is added under the open point', async () => {
    await renderQuestion();
    await tapButton(WASTE);

    await tapButton('Add objection');
    await enterText('Point', 'It uses more water');
    await tapButton('Save');

    expect(getHeading(WASTE)).toBeOnTheScreen();
    expect(listReasonLabels()).toEqual([
      'Objection, Importance 3 of 5, It uses more water',
    ]);
  });
});

describe('deleting', () => {
  beforeEach(() => renderQuestion());

  test('is not offered for the root', async () => {
    await openRootDetail();

    await tapButton('Point options');

    expect(listLabels('menuitem')).toEqual([
      'Link existing point',
      'Add task',
      'Record decision',
    ]);
  });

  test.each([
    [COST, '2 links and 1 task'],
    [WASTE, '1 link and 0 tasks'],
  ])('"%s" states that it affects %s', async (pointText, countsText) => {
    await tapButton(pointText);

    await selectMenuItem('Point options', 'Delete point');

    expect(
      screen.getByText(`This affects ${countsText}.`, {exact: false}),
    ).toBeOnTheScreen();
  });

  test('is cancelled by Android back', async () => {
    await tapButton(COST);
    await selectMenuItem('Point options', 'Delete point');

    await pressAndroidBack();

    expect(getHeading(COST)).toBeOnTheScreen();
  });

  test('leaves none of the point’s detail screens in the stack', async () => {
    await tapButton(COST);
    await tapButton(QUOTE);
    await tapButton(`Supports “${COST}”`);

    await deleteOpenPoint();
    expect(getHeading(QUOTE)).toBeOnTheScreen();
    await tapButton('Back');

    expect(getByRole('tab', 'Map')).toBeSelected();
  });
});
