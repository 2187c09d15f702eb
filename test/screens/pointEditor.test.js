import {screen} from '@testing-library/react-native';
import {buildArgumentMap} from '../support/builders';
import {getLastFocusedLabel, listAnnouncements} from '../support/fakeDevice';
import {isFormOpen} from '../support/formCases';
import {
  getByRole,
  getField,
  getHeading,
  listReasonLabels,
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
  enterText,
  openPointEditor,
  sendEvent,
  tapButton,
  tapRadio,
} from '../support/userActions';

describe('a new reason', () => {
  let dataStore;

  beforeEach(async () => {
    ({dataStore} = await renderQuestion(
      buildArgumentMap({points: [{id: 'root', text: WASHER}]}),
    ));
    await tapButton('Add support');
  });

  const addAnother = async text => {
    await enterText('Point', text);
    await tapButton('Save and add another');
  };

  test('starts at importance 3 with the focus in the first field', () => {
    expect(screen.getByRole('radio', {checked: true})).toHaveAccessibleName(
      'Importance 3 of 5',
    );
    expect(getField('Point')).toHaveProp('autoFocus', true);
  });

  test('shows the text of its parent', () => {
    expect(screen.getByText(`Supports “${WASHER}”`)).toBeOnTheScreen();
  });

  test('saves every field', async () => {
    await enterText('Point', COST);
    await tapRadio('Importance 5 of 5');
    await enterText('Source', 'parts catalogue');
    await enterText('Notes', 'First line\nSecond line');

    await tapButton('Save');

    expect((await dataStore.getArgumentMap('question')).points).toContainEqual(
      expect.objectContaining({
        text: COST,
        importance: 5,
        sourceCaption: 'parts catalogue',
        notes: 'First line\nSecond line',
      }),
    );
  });

  test('switches its kind without losing the draft', async () => {
    await enterText('Point', AGE);

    await tapButton('Change to objection');
    await tapButton('Save');

    expect(listReasonLabels()).toEqual([
      `Objection, Importance 3 of 5, ${AGE}, Level 1`,
    ]);
  });

  test.each([
    ['Point', 'Source'],
    ['Source', 'Notes'],
  ])('the return key moves from %s to %s', async (label, nextLabel) => {
    await sendEvent(getField(label), 'submitEditing');

    expect(getLastFocusedLabel()).toBe(nextLabel);
  });

  test('"Save and add another" resets every field without an error', async () => {
    await tapRadio('Importance 5 of 5');
    await enterText('Notes', COST_NOTES);

    await addAnother(COST);

    expect(getField('Point')).toHaveDisplayValue('');
    expect(getField('Notes')).toHaveDisplayValue('');
    expect(getByRole('radio', 'Importance 3 of 5')).toBeChecked();
    expect(screen.queryByText('Write the point first')).not.toBeOnTheScreen();
  });

  test('"Save and add another" returns the focus to the first field', async () => {
    await addAnother(COST);

    expect(getLastFocusedLabel()).toBe('Point');
  });

  test('"Save and add another" confirms and announces what it added', async () => {
    await addAnother(COST);

    expect(screen.getByText(`Added “${COST}”`)).toBeOnTheScreen();
    expect(listAnnouncements()).toEqual([`Added “${COST}”`]);
  });

  test('closing after "Save and add another" asks nothing and shows the reasons', async () => {
    await addAnother(COST);
    await addAnother(WASTE);

    await tapButton('Close');

    expect(listReasonLabels()).toEqual([
      `Support, Importance 3 of 5, ${COST}, Level 1`,
      `Support, Importance 3 of 5, ${WASTE}, Level 1`,
    ]);
  });

  test('the draft after "Save and add another" is guarded', async () => {
    await addAnother(COST);
    await enterText('Point', WASTE);

    await tapButton('Close');

    expect(getHeading('Discard changes?')).toBeOnTheScreen();
  });

  test('a failed "Save and add another" keeps the draft', async () => {
    dataStore.setWriteError(new Error('Disk full'));

    await addAnother(COST);

    expect(getByRole('alert', "Couldn't save, try again")).toBeOnTheScreen();
    expect(getField('Point')).toHaveDisplayValue(COST);
  });
});

describe('an existing point', () => {
  test('shows its edit in the detail after Save', async () => {
    await renderQuestion();
    await openPointEditor(COST);

    await enterText('Notes', 'Labor is 60 euros');
    await tapButton('Save');

    expect(getHeading(COST)).toBeOnTheScreen();
    expect(screen.getByText('Labor is 60 euros')).toBeOnTheScreen();
  });

  test('is left as stored by a Save without changes', async () => {
    const {dataStore} = await renderQuestion();
    await openPointEditor(COST);

    await tapButton('Save');

    expect(isFormOpen()).toBe(false);
    expect(await dataStore.getArgumentMap('washer')).toEqual(buildWasherMap());
  });

  test('says by how many points it is shared', async () => {
    await renderQuestion(buildSharedQuoteMap());
    await tapButton(COST);

    await openPointEditor(QUOTE);

    expect(screen.getByText(/^Shared by 2 points\./)).toBeOnTheScreen();
  });

  test('has no shared notice with a single parent', async () => {
    await renderQuestion();

    await openPointEditor(QUOTE);

    expect(screen.queryByText(/^Shared by/)).not.toBeOnTheScreen();
  });
});
