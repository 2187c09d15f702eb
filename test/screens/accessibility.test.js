import {isHiddenFromAccessibility, screen} from '@testing-library/react-native';
import {getForm, renderForm} from '../support/formCases';
import {findHostElements, getLabel} from '../support/queries';
import {renderScreen, SCREENS} from '../support/screenCases';
import {enterText, tapButton} from '../support/userActions';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'menuitem',
  'radio',
  'tab',
];
const STATE_BY_ROLE = {checkbox: 'checked', radio: 'checked', tab: 'selected'};

// Pressable gives its host view an `onClick`, whatever its other props are.
const isControl = element =>
  (element.props.onClick || element.type === 'TextInput') &&
  !isHiddenFromAccessibility(element);

const describeControl = element => {
  const role = element.props.role ?? element.props.accessibilityRole;
  return {
    type: element.type,
    role,
    name: getLabel(element),
    state: element.props.accessibilityState?.[STATE_BY_ROLE[role]],
  };
};

const isIncomplete = ({type, role, name, state}) =>
  !name ||
  (type !== 'TextInput' && !CONTROL_ROLES.includes(role)) ||
  (role in STATE_BY_ROLE && typeof state !== 'boolean');

test.each(SCREENS)(
  '$title gives every control a role, a name and its state',
  async screenCase => {
    await renderScreen(screenCase);

    const controls = findHostElements(screen.root, isControl).map(
      describeControl,
    );

    expect(controls.length).toBeGreaterThan(0);
    expect(controls.filter(isIncomplete)).toEqual([]);
  },
);

describe('overlays', () => {
  const listModalViews = () =>
    findHostElements(
      screen.root,
      element =>
        element.props['aria-modal'] && !isHiddenFromAccessibility(element),
    ).map(element => [element.props.role, getLabel(element)]);

  test('a sheet is a modal dialog named by its title', async () => {
    await renderForm(getForm('Rename question'));

    expect(listModalViews()).toEqual([['dialog', 'Rename question']]);
  });

  test('a dialog hides the sheet below it from screen readers', async () => {
    await renderForm(getForm('Rename question'));
    await enterText('Question', 'A draft');

    await tapButton('Close');

    expect(listModalViews()).toEqual([['alertdialog', 'Discard changes?']]);
  });
});
