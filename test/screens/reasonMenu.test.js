import {screen} from '@testing-library/react-native';
import {
  getButton,
  getByRole,
  listLabels,
  listReasonLabels,
  queryHeading,
} from '../support/queries';
import {renderQuestion} from '../support/renderApp';
import {
  AGE,
  buildSharedQuoteMap,
  COST,
  COST_NOTES,
  DELIVERY,
  QUOTE,
  WASHER,
  WASTE,
} from '../support/sampleMaps';
import {
  longPressButton,
  openRootDetail,
  runAccessibilityAction,
  selectMenuItem,
  selectRowMenuItem,
  tapButton,
  tapRadio,
} from '../support/userActions';

const REASON_ITEMS = ['Change to objection', 'Move to…', 'Add task', 'Unlink'];

describe('opening', () => {
  beforeEach(() => renderQuestion());

  test('a long-press on a Map row opens the menu', async () => {
    await longPressButton(COST);

    expect(listLabels('menuitem')).toEqual(REASON_ITEMS);
  });

  test('the accessibility action of a Map row opens the menu', async () => {
    const row = getButton(COST);

    await runAccessibilityAction(row, row.props.accessibilityActions[0].name);

    expect(listLabels('menuitem')).toEqual(REASON_ITEMS);
  });

  test('the options button in Point detail opens the menu', async () => {
    await openRootDetail();

    await tapButton(`Options for ${COST}`);

    expect(listLabels('menuitem')).toEqual(REASON_ITEMS);
  });

  test('an unattached point offers Attach instead of Move and Unlink', async () => {
    await longPressButton(DELIVERY);

    expect(listLabels('menuitem')).toEqual(['Attach to…', 'Add task']);
  });
});

describe('changing a reason', () => {
  test('a change of kind updates the balance', async () => {
    await renderQuestion();

    await selectRowMenuItem(AGE, 'Change to support');

    expect(screen.getByText('Leans for +11')).toBeOnTheScreen();
  });

  test('setting the importance keeps the other fields', async () => {
    await renderQuestion();
    await longPressButton(COST);
    expect(getByRole('radio', 'Importance 4 of 5')).toBeChecked();

    await tapRadio('Importance 1 of 5');
    await tapButton(COST);

    expect(screen.getByText('Importance 1 of 5')).toBeOnTheScreen();
    expect(screen.getByText('parts catalogue')).toBeOnTheScreen();
    expect(screen.getByText(COST_NOTES)).toBeOnTheScreen();
  });

  test('the importance control says by how many points a reason is shared', async () => {
    await renderQuestion(buildSharedQuoteMap());
    await tapButton(COST);

    await tapButton(`Options for ${QUOTE}`);

    expect(screen.getByText(/^Shared by 2 points\./)).toBeOnTheScreen();
  });

  test('unlinking from the last parent moves the point to Unattached', async () => {
    await renderQuestion();

    await selectRowMenuItem(WASTE, 'Unlink');

    expect(getButton(WASTE)).toHaveAccessibleName(/^Unattached, /);
  });

  test('unlinking a shared point leaves it under its other parent', async () => {
    await renderQuestion(buildSharedQuoteMap());
    await tapButton(COST);

    await selectMenuItem(`Options for ${QUOTE}`, 'Unlink');
    await tapButton('Back');

    expect(listLabels('button', QUOTE)).toEqual([
      `Objection, Importance 5 of 5, ${QUOTE}, Level 2, 1 open task`,
    ]);
  });
});

describe('moving and attaching', () => {
  beforeEach(() => renderQuestion());

  test('lists the current parent and the descendants last, with the reason', async () => {
    await selectRowMenuItem(COST, 'Move to…');

    expect(listLabels('radio').slice(-2)).toEqual([
      `${WASHER}, It’s already here`,
      `${QUOTE}, Would create a loop`,
    ]);
  });

  test('refuses a move under a descendant', async () => {
    await selectRowMenuItem(COST, 'Move to…');

    await tapRadio(QUOTE);

    expect(getByRole('alert', 'This link would create a loop.')).toBeVisible();
    expect(getButton('Move as support')).toBeDisabled();
  });

  test('moves a reason with its subtree, as the chosen kind', async () => {
    await selectRowMenuItem(COST, 'Move to…');
    await tapRadio('Objection');
    await tapRadio(AGE);

    await tapButton('Move as objection');

    expect(listReasonLabels().slice(0, 4)).toEqual([
      `Support, Importance 2 of 5, ${WASTE}, Level 1`,
      `Objection, Importance 5 of 5, ${AGE}, Level 1`,
      `Objection, Importance 4 of 5, ${COST}, Level 2`,
      `Support, Importance 5 of 5, ${QUOTE}, Level 3, 1 open task`,
    ]);
  });

  test('attaching the last unattached point removes the section', async () => {
    await selectRowMenuItem(DELIVERY, 'Attach to…');
    await tapRadio(WASHER);

    await tapButton('Attach as support');

    expect(screen.getByText('Leans for +2')).toBeOnTheScreen();
    expect(queryHeading('Unattached')).not.toBeOnTheScreen();
  });

  test('attaching from Point detail adds a parent and keeps the first', async () => {
    await tapButton(QUOTE);
    await tapButton('Attach to…');
    await tapRadio(AGE);

    await tapButton('Attach as support');

    expect(listLabels('button', /^Supports “/)).toEqual([
      `Supports “${COST}”`,
      `Supports “${AGE}”`,
    ]);
  });
});
