import {screen} from '@testing-library/react-native';
import {buildWideMap} from '../support/builders';
import {listAnnouncements} from '../support/fakeDevice';
import {getButton, getByRole, listLabels} from '../support/queries';
import {renderQuestion} from '../support/renderApp';
import {AGE, buildWasherMap, COST, QUOTE, WASTE} from '../support/sampleMaps';
import {
  enterText,
  openRootDetail,
  tapButton,
  tapCheckbox,
} from '../support/userActions';

const renderWhatIf = async argumentMap => {
  const services = await renderQuestion(argumentMap);
  await openRootDetail();
  await tapButton('What if?');
  return services;
};

test('marks both supports, not the objection, of +4, +2 and −5', async () => {
  await renderWhatIf();

  expect(listLabels('checkbox')).toEqual([
    `${COST}, +4, Tips the balance`,
    `${WASTE}, +2, Tips the balance`,
    `${AGE}, −5`,
  ]);
  expect(
    screen.queryByText('No single reason tips the balance.'),
  ).not.toBeOnTheScreen();
});

test('says when no single reason tips the balance', async () => {
  await renderWhatIf(buildWideMap(2));

  expect(
    screen.getByText('No single reason tips the balance.'),
  ).toBeOnTheScreen();
});

test('shows the disclaimer', async () => {
  await renderWhatIf();

  expect(screen.getByText(/not a probability\.$/)).toBeOnTheScreen();
});

describe('switching a reason off', () => {
  let dataStore;

  beforeEach(async () => {
    ({dataStore} = await renderWhatIf());
    await tapCheckbox(COST);
  });

  test('shows the resulting balance beside the saved one', () => {
    expect(getByRole('checkbox', COST)).not.toBeChecked();
    expect(
      screen.getByLabelText(
        'Leans against −3, For 2, Against 5, Saved: Leans for +1',
      ),
    ).toBeOnTheScreen();
  });

  test('announces the result', () => {
    expect(listAnnouncements().at(-1)).toBe('Leans against −3');
  });

  test('saves nothing', async () => {
    await tapButton('Back');

    expect(screen.getByLabelText(/^Leans for \+1, For 6/)).toBeOnTheScreen();
    expect(await dataStore.getArgumentMap('washer')).toEqual(buildWasherMap());
  });

  test('is reversed by Reset', async () => {
    await tapButton('Reset');

    expect(getByRole('checkbox', COST)).toBeChecked();
    expect(getButton('Reset')).toBeDisabled();
  });

  test('reads "No reasons left" once all are off', async () => {
    await tapCheckbox(WASTE);
    await tapCheckbox(AGE);

    expect(screen.getByLabelText(/^No reasons left/)).toBeOnTheScreen();
  });
});

test('a decisive reason offers a task, then shows its open-task count', async () => {
  await renderWhatIf();

  await tapButton(`Add a task for ${WASTE}`);
  await enterText('Task', 'Ask about recycling');
  await tapButton('Save');

  expect(listLabels('button', /^Add a task for/)).toEqual([
    `Add a task for ${COST}`,
  ]);
  expect(screen.getByText('1 open task')).toBeOnTheScreen();
});

test('weighs the reasons of a point other than the root', async () => {
  await renderQuestion();
  await tapButton(COST);

  await tapButton('What if?');

  expect(listLabels('checkbox')).toEqual([`${QUOTE}, +5, Tips the balance`]);
});
