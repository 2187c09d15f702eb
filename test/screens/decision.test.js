import {screen, within} from '@testing-library/react-native';
import {getButton, getByRole, getHeading, getLabel} from '../support/queries';
import {renderQuestion} from '../support/renderApp';
import {
  AGE,
  buildDecidedMap,
  CHOICE,
  COST,
  WASHER,
  WASHER_SNAPSHOT,
  WASTE,
} from '../support/sampleMaps';
import {
  enterText,
  openDecision,
  openRootDetail,
  removeOpenDecision,
  selectRowMenuItem,
  tapButton,
  tapRadio,
} from '../support/userActions';

const CHOICE_LABEL = 'What did you choose?';

const readDecision = async dataStore =>
  (await dataStore.getArgumentMap('washer')).decision;

const renderDecision = async decision => {
  const services = await renderQuestion(buildDecidedMap(decision));
  await openDecision();
  return services;
};

describe('recording a decision', () => {
  let dataStore;

  beforeEach(async () => {
    ({dataStore} = await renderQuestion());
    await openRootDetail();
    await tapButton('Record decision');
    await enterText(CHOICE_LABEL, CHOICE);
  });

  test('opens the Decision screen with the choice and the reason', async () => {
    await enterText('Why?', 'It costs less');

    await tapButton('Save');

    expect(getHeading(CHOICE)).toBeOnTheScreen();
    expect(screen.getByText('It costs less')).toBeOnTheScreen();
    expect(screen.getByText(/as they were\.$/)).toBeOnTheScreen();
  });

  test('leaves no editor behind the Decision screen', async () => {
    await tapButton('Save');

    await tapButton('Back');

    expect(getButton(`View decision, ${CHOICE}`)).toBeOnTheScreen();
  });

  test('stores the direct contributors and, by default, no review date', async () => {
    await tapButton('Save');

    expect(await readDecision(dataStore)).toMatchObject({
      contributorSnapshot: WASHER_SNAPSHOT,
      reviewDueDate: null,
    });
  });

  test.each([
    ['In a week', '2025-06-22'],
    ['In a month', '2025-07-15'],
    ['In 3 months', '2025-09-15'],
    ['In a year', '2026-06-15'],
  ])('"%s" from 2025-06-15 stores %s', async (optionName, reviewDueDate) => {
    await tapRadio(optionName);
    expect(getByRole('radio', optionName)).toBeChecked();

    await tapButton('Save');

    expect(await readDecision(dataStore)).toMatchObject({reviewDueDate});
  });
});

describe('the Decision screen', () => {
  const changedDecision = {
    contributorSnapshot: [
      {pointId: 'cost', text: COST, kind: 'support', importance: 1},
      {pointId: 'age', text: AGE, kind: 'support', importance: 5},
      {pointId: 'noise', text: 'It is loud', kind: 'objection', importance: 2},
    ],
  };

  test('shows the balance then and now', async () => {
    await renderDecision(changedDecision);

    expect(screen.getByLabelText('Then, Leans for +4')).toBeOnTheScreen();
    expect(screen.getByLabelText('Now, Leans for +1')).toBeOnTheScreen();
  });

  test('lists the reweighted, added, changed and removed contributors', async () => {
    await renderDecision(changedDecision);

    expect(
      screen.getAllByLabelText(/^(Support|Objection), /).map(getLabel),
    ).toEqual([
      `Support, ${COST}, Importance 1 to 4`,
      `Support, ${WASTE}, Added, importance 2`,
      `Objection, ${AGE}, Now an objection`,
      'Objection, It is loud, Removed, was importance 2',
    ]);
  });

  test('reflects a later change to the map', async () => {
    await renderQuestion(buildDecidedMap());
    await selectRowMenuItem(COST, 'Unlink');

    await openDecision();

    expect(screen.getByLabelText('Then, Leans for +1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Now, Leans against −3')).toBeOnTheScreen();
  });

  test('editing the choice keeps the snapshot and the review date', async () => {
    const decision = {...changedDecision, reviewDueDate: '2025-08-01'};
    const {dataStore} = await renderDecision(decision);

    await tapButton('Edit');
    await enterText(CHOICE_LABEL, 'Replace it');
    await tapButton('Save');

    expect(getHeading('Replace it')).toBeOnTheScreen();
    expect(await readDecision(dataStore)).toMatchObject(decision);
  });

  test('removing the decision returns to a Map that is not marked', async () => {
    await renderDecision();

    await removeOpenDecision();

    expect(getButton(WASHER)).toHaveAccessibleName(/, Leans for \+1$/);
  });
});

describe('the review', () => {
  const writeReview = async (buttonName, text) => {
    await tapButton(buttonName);
    await enterText('Your review', text);
    await tapButton('Save');
  };

  test.each([
    ['2025-06-16', 'Decided'],
    ['2025-06-15', 'Decided · review due'],
  ])('for %s marks the root card "%s"', async (reviewDueDate, statusText) => {
    await renderQuestion(buildDecidedMap({reviewDueDate}));

    expect(within(getButton(WASHER)).getByText(statusText)).toBeOnTheScreen();
  });

  test('is shown once written', async () => {
    await renderDecision();

    await writeReview('Write review', 'It still runs');

    expect(screen.getByText('It still runs')).toBeOnTheScreen();
    expect(getButton('Edit review')).toBeOnTheScreen();
  });

  test('is no longer due in the Library once written', async () => {
    await renderDecision({reviewDueDate: '2025-06-01'});

    await writeReview('Write review', 'It still runs');
    await tapButton('Back');
    await tapButton('Back');

    expect(getButton(WASHER)).toHaveAccessibleName(/, Decided, 6 points/);
  });

  test('is due again once emptied', async () => {
    await renderDecision({
      reviewDueDate: '2025-06-01',
      reviewNotes: 'It still runs',
      reviewedAt: '2025-06-02T12:00:00.000Z',
    });

    await writeReview('Edit review', '');

    expect(screen.getByText(/review due$/)).toBeOnTheScreen();
  });
});
