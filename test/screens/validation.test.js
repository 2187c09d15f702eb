import {screen} from '@testing-library/react-native';
import {getLastFocusedLabel, listAnnouncements} from '../support/fakeDevice';
import {getForm, listStoredValues, renderForm} from '../support/formCases';
import {getField} from '../support/queries';
import {enterText, sendEvent, tapButton} from '../support/userActions';

const expectFieldError = (label, message) => {
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getField(label)).toHaveProp('accessibilityHint', message);
};

test.each([
  ['New question', 'Write your question first'],
  ['New support', 'Write the point first'],
  ['New task', 'Write the task first'],
  ['Record decision', 'Write what you chose first'],
])(
  'saving an empty %s form shows "%s" at its field',
  async (title, message) => {
    const form = getForm(title);
    await renderForm(form);

    await tapButton('Save');

    expectFieldError(form.fieldLabel, message);
    expect(listAnnouncements()).toEqual([message]);
  },
);

describe.each([
  ['Rename question', 'Question', 200],
  ['Edit point', 'Point', 500],
  ['Edit point', 'Source', 200],
  ['Edit point', 'Notes', 4000],
  ['Edit task', 'Task', 300],
  ['Edit decision', 'What did you choose?', 200],
  ['Edit decision', 'Why?', 4000],
  ['Looking back', 'Your review', 4000],
])('%s: %s', (title, label, maxLength) => {
  test(`saves ${maxLength} emoji, counted as code points`, async () => {
    const {dataStore} = await renderForm(getForm(title));
    const text = '😀'.repeat(maxLength);

    await enterText(label, text);
    expect(screen.getByText(`${maxLength}/${maxLength}`)).toBeOnTheScreen();
    await tapButton('Save');

    expect(await listStoredValues(dataStore)).toContain(text);
  });

  test('refuses one more character and does not truncate the text', async () => {
    await renderForm(getForm(title));
    const text = 'x'.repeat(maxLength + 1);

    await enterText(label, text);
    await tapButton('Save');

    expectFieldError(label, '1 character too long');
    expect(getField(label)).toHaveDisplayValue(text);
    expect(getField(label)).not.toHaveProp('maxLength');
  });
});

describe('the text of a point', () => {
  let dataStore;

  beforeEach(async () => {
    ({dataStore} = await renderForm(getForm('Edit point')));
  });

  test('is empty when it has only whitespace', async () => {
    await enterText('Point', ' \n\t');
    await tapButton('Save');

    expectFieldError('Point', 'Write the point first');
  });

  test('is counted and stored trimmed and without NUL', async () => {
    await enterText('Point', '  Che\0ap ');
    expect(screen.getByText('5/500')).toBeOnTheScreen();

    await tapButton('Save');

    expect(await listStoredValues(dataStore)).toContain('Cheap');
  });

  test('shows by how much pasted text is too long before Save', async () => {
    await enterText('Point', 'x'.repeat(503));

    expectFieldError('Point', '3 characters too long');
    expect(screen.getByText('503/500')).toBeOnTheScreen();
  });

  test('loses its error once it is valid', async () => {
    await enterText('Point', '');

    await enterText('Point', 'Cheap');

    expect(screen.queryByText('Write the point first')).not.toBeOnTheScreen();
  });

  test('receives the focus when Save finds it invalid', async () => {
    await enterText('Point', '');

    await tapButton('Save');

    expect(getLastFocusedLabel()).toBe('Point');
  });
});

test.each(['New question', 'New task'])(
  'the return key saves the %s form',
  async title => {
    const form = getForm(title);
    const {dataStore} = await renderForm(form);
    await enterText(form.fieldLabel, 'Typed text');

    await sendEvent(getField(form.fieldLabel), 'submitEditing');

    expect(await listStoredValues(dataStore)).toContain('Typed text');
  },
);

test('a title sheet focuses its field once it has opened', async () => {
  await renderForm(getForm('New question'));

  expect(getLastFocusedLabel()).toBe('Question');
});
