import {buildArgumentMap} from '../support/builders';
import {listAnnouncements} from '../support/fakeDevice';
import {
  getButton,
  getByRole,
  getHeading,
  listLabels,
  listReasonLabels,
  queryByRole,
} from '../support/queries';
import {renderQuestion} from '../support/renderApp';
import {AGE, COST, DELIVERY, QUOTE, WASHER, WASTE} from '../support/sampleMaps';
import {
  enterText,
  openLinkPicker,
  openRootDetail,
  tapButton,
  tapRadio,
} from '../support/userActions';

const FILTER_LABEL = 'Search this question’s points';

const listCandidateLabels = () => listLabels('radio', /, /);

describe('for a reason of the root', () => {
  let dataStore;

  beforeEach(async () => {
    ({dataStore} = await renderQuestion());
    await openLinkPicker(COST);
  });

  test('hides the point itself and lists invalid candidates last, with the reason', () => {
    expect(listCandidateLabels()).toEqual([
      `${DELIVERY}, Importance 1 of 5, Unattached`,
      `${WASTE}, Importance 2 of 5`,
      `${AGE}, Importance 5 of 5`,
      `${WASHER}, Would create a loop`,
      `${QUOTE}, Already a support here`,
    ]);
  });

  test('enables its button only once a candidate is checked', async () => {
    expect(getButton('Link as support')).toBeDisabled();

    await tapRadio(WASTE);

    expect(getByRole('radio', WASTE)).toBeChecked();
    expect(getButton('Link as support')).toBeEnabled();
  });

  test.each([
    [WASHER, 'This link would create a loop.'],
    [QUOTE, 'These points are already linked.'],
  ])('a tap on "%s" announces "%s"', async (pointText, message) => {
    await tapRadio(WASTE);

    await tapRadio(pointText);

    expect(getByRole('alert', message)).toBeOnTheScreen();
    expect(listAnnouncements()).toEqual([message]);
    expect(getButton('Link as support')).toBeDisabled();
  });

  test('a valid choice clears the refusal', async () => {
    await tapRadio(WASHER);

    await tapRadio(WASTE);

    expect(queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('choosing a linked point with the opposite kind changes that link', async () => {
    await tapRadio('Objection');
    await tapRadio(QUOTE);

    await tapButton('Change to objection');

    expect(listReasonLabels()).toEqual([
      `Objection, Importance 5 of 5, ${QUOTE}`,
    ]);
  });

  test('a kind that makes the checked candidate a duplicate disables the button', async () => {
    await tapRadio('Objection');
    await tapRadio(QUOTE);

    await tapRadio('Support');

    expect(getButton('Link as support')).toBeDisabled();
  });

  test('shows a refusal by the data store', async () => {
    await dataStore.saveLink({
      questionId: 'washer',
      childPointId: 'cost',
      parentPointId: 'waste',
      kind: 'support',
    });

    await tapRadio(WASTE);
    await tapButton('Link as support');

    expect(getByRole('alert', 'This link would create a loop.')).toBeVisible();
  });

  test('filters regardless of case and accents', async () => {
    await enterText(FILTER_LABEL, 'ÉLEVEN');

    expect(listCandidateLabels()).toEqual([`${AGE}, Importance 5 of 5`]);
  });

  test('says when the filter matches nothing', async () => {
    await enterText(FILTER_LABEL, '%');

    expect(getHeading('No matching points')).toBeOnTheScreen();
  });

  test('lists every candidate again after "Clear search"', async () => {
    await enterText(FILTER_LABEL, 'eleven');

    await tapButton('Clear search');

    expect(listCandidateLabels()).toHaveLength(5);
  });
});

test('refuses the root under an unattached point with its own message', async () => {
  await renderQuestion();
  await openLinkPicker(DELIVERY);

  await tapRadio(WASHER);

  expect(
    getByRole('alert', 'The main question can’t be a reason.'),
  ).toBeOnTheScreen();
});

test('opens on Objection from the Objections section', async () => {
  await renderQuestion();
  await openRootDetail();

  await tapButton('Link existing objection');

  expect(getByRole('radio', 'Objection')).toBeChecked();
  expect(getByRole('radio', 'Support')).not.toBeChecked();
});

test('says when the question has no other points', async () => {
  await renderQuestion(buildArgumentMap());

  await openLinkPicker('root');

  expect(getHeading('No other points yet')).toBeOnTheScreen();
});
