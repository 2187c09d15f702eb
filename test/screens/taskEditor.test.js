import {screen} from '@testing-library/react-native';
import {
  getButton,
  getByRole,
  getHeading,
  listLabels,
  queryButton,
} from '../support/queries';
import {renderQuestion} from '../support/renderApp';
import {
  AGE,
  CALL_TASK,
  MEASURE_TASK,
  QUOTE,
  WASTE,
} from '../support/sampleMaps';
import {
  deleteOpenPoint,
  enterText,
  openTaskEditor,
  pressAndroidBack,
  selectRowMenuItem,
  tapButton,
  tapRadio,
} from '../support/userActions';

const choosePoint = async pointText => {
  await tapButton(/^Helps verify, /);
  await tapRadio(pointText);
};

describe('an existing task', () => {
  beforeEach(async () => {
    await renderQuestion();
    await openTaskEditor(CALL_TASK);
  });

  test('is saved with new text and another point', async () => {
    await enterText('Task', 'Check the label');
    await choosePoint(AGE);

    await tapButton('Save');

    expect(getButton('Check the label')).toHaveAccessibleName(
      `Edit task Check the label, helps verify ${AGE}`,
    );
  });

  test('can lose its point without showing "Point removed"', async () => {
    await tapButton('Remove the linked point');

    await tapButton('Save');

    expect(getButton(CALL_TASK)).toHaveAccessibleName(`Edit task ${CALL_TASK}`);
  });

  test('offers every point, with the linked one checked', async () => {
    await tapButton(/^Helps verify, /);

    expect(listLabels('radio')).toHaveLength(6);
    expect(getByRole('radio', QUOTE)).toBeChecked();
  });

  test('filters the offered points', async () => {
    await tapButton(/^Helps verify, /);

    await enterText('Search this question’s points', 'ELEVEN');

    expect(listLabels('radio')).toEqual([`${AGE}, Importance 5 of 5`]);
  });

  test('keeps its point when the picker is dismissed', async () => {
    await tapButton(/^Helps verify, /);

    await pressAndroidBack();

    expect(getButton(`Helps verify, ${QUOTE}`)).toBeOnTheScreen();
  });

  test('is deleted without the discard dialog, even with a changed draft', async () => {
    await enterText('Task', 'A draft');

    await tapButton('Delete task');

    expect(listLabels('checkbox')).toEqual([MEASURE_TASK]);
  });
});

describe('a task whose point was deleted', () => {
  beforeEach(async () => {
    await renderQuestion();
    await tapButton(QUOTE);
    await deleteOpenPoint();
    await openTaskEditor(CALL_TASK);
  });

  test('still shows "Point removed" after its text is edited', async () => {
    await enterText('Task', 'Call again');

    await tapButton('Save');

    expect(screen.getByText('Point removed')).toBeOnTheScreen();
  });

  test('no longer shows "Point removed" after it is linked again', async () => {
    await choosePoint(AGE);

    await tapButton('Save');

    expect(getButton(CALL_TASK)).toHaveAccessibleName(
      `Edit task ${CALL_TASK}, helps verify ${AGE}`,
    );
  });

  test('keeps the point that Undo restored while its text was being edited', async () => {
    await enterText('Task', 'Call again');
    await tapButton('Undo');

    await tapButton('Save');

    expect(getButton('Call again')).toHaveAccessibleName(
      `Edit task Call again, helps verify ${QUOTE}`,
    );
  });
});

describe('a new task', () => {
  beforeEach(async () => {
    await renderQuestion();
    await selectRowMenuItem(WASTE, 'Add task');
  });

  test('has no Delete button', () => {
    expect(getHeading('New task')).toBeOnTheScreen();
    expect(queryButton('Delete task')).not.toBeOnTheScreen();
  });

  test('stays linked to its point after "Save and add another"', async () => {
    await enterText('Task', 'First');
    await tapButton('Save and add another');
    await enterText('Task', 'Second');
    await tapButton('Save');

    expect(getButton(WASTE)).toHaveAccessibleName(/, 2 open tasks$/);
  });
});
