import {screen, within} from '@testing-library/react-native';

export const findHostElements = (root, predicate) =>
  root.findAll(
    element => typeof element.type === 'string' && predicate(element),
  );

/** Returns the Modal that holds the open sheets and dialogs, or null. */
export const queryModal = () =>
  findHostElements(screen.root, element => element.type === 'Modal')[0] ?? null;

/** Returns queries for what the user can reach: a Modal covers the screen. */
export const withinTopLayer = () => within(queryModal() ?? screen.root);

// `name` matches an element's label, or the whole of one text inside it.
export const getByRole = (role, name) =>
  withinTopLayer().getByRole(role, {name});

export const queryByRole = (role, name) =>
  withinTopLayer().queryByRole(role, {name});

export const getButton = name => getByRole('button', name);

export const queryButton = name => queryByRole('button', name);

export const getHeading = name => getByRole('heading', name);

export const queryHeading = name => queryByRole('heading', name);

/** Returns the text input labeled `label`; its sheet may have the same label. */
export const getField = label => {
  const field = withinTopLayer()
    .getAllByLabelText(label)
    .find(element => element.type === 'TextInput');
  if (!field) {
    throw new Error(`No TextInput has the label ${label}`);
  }
  return field;
};

export const getLabel = element =>
  element.props['aria-label'] ?? element.props.accessibilityLabel;

/** Returns the labels of the elements with `role`, in display order. */
export const listLabels = (role, name) =>
  withinTopLayer().queryAllByRole(role, {name}).map(getLabel);

const REASON_ROW_LABEL = /^(Support|Objection|Unattached), Importance/;

export const listReasonRows = () =>
  screen.queryAllByRole('button', {name: REASON_ROW_LABEL});

/** Returns the sentences of the reason rows on the Map or in Point detail. */
export const listReasonLabels = () => listReasonRows().map(getLabel);

export const listSearchResults = () => listLabels('button', /^Match in /);

export const listQuestionLabels = () => listLabels('button', /, edited /);

/** Returns the labels of all elements on the screen, in display order. */
export const listAllLabels = () => screen.getAllByLabelText(/./).map(getLabel);
