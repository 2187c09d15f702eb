import {screen} from '@testing-library/react-native';
import {findHostElements, getLabel} from '../support/queries';
import {renderApp} from '../support/renderApp';
import {
  buildLisbonMap,
  buildWasherMap,
  COST,
  QUOTE,
  WASHER,
} from '../support/sampleMaps';
import {
  enterText,
  openPointEditor,
  openTaskEditor,
  selectMenuItem,
  tapButton,
  tapCheckbox,
  tapTab,
} from '../support/userActions';

const ROW_LABEL =
  /^(Support|Objection|Unattached|Main question), |^Edit task |, edited |, [+−]\d$/;

/**
 * Returns a function that lists the labels of the rows, on all screens of the
 * stack, that have rendered since. A render gives a host element new props.
 */
const trackRowRenders = () => {
  const findRows = () =>
    findHostElements(screen.root, element =>
      ROW_LABEL.test(getLabel(element) ?? ''),
    );
  const initialProps = new Set(findRows().map(row => row.props));
  if (initialProps.size === 0) {
    throw new Error(`No element has a label that matches ${ROW_LABEL}`);
  }
  return () =>
    findRows()
      .filter(row => !initialProps.has(row.props))
      .map(getLabel);
};

const WASHER_LIBRARY_ROW = expect.stringMatching(/^Repair the .*, edited /);

beforeEach(async () => {
  const tasks = [
    {id: 'First', pointId: 'cost'},
    {id: 'Second', pointId: 'quote'},
    {id: 'Third', pointId: 'cost'},
  ];
  await renderApp({argumentMaps: [buildWasherMap({tasks}), buildLisbonMap()]});
  await tapButton(WASHER);
});

test.each([
  ['the point editor', () => openPointEditor(COST), 'Notes'],
  ['the editor of a new reason', () => tapButton('Add support'), 'Point'],
  ['the task editor', () => openTaskEditor('First'), 'Task'],
  [
    'the Rename sheet',
    () => selectMenuItem('Question options', 'Rename'),
    'Question',
  ],
])('a keystroke in %s renders no row', async (_, openEditor, fieldLabel) => {
  await openEditor();
  const listRenderedRows = trackRowRenders();

  await enterText(fieldLabel, 'a');

  expect(listRenderedRows()).toEqual([]);
});

test('a toggle in Actions renders only its task, its point and its question', async () => {
  await tapTab('Actions');
  const listRenderedRows = trackRowRenders();

  await tapCheckbox('Second');

  expect(listRenderedRows()).toEqual([
    WASHER_LIBRARY_ROW,
    `Support, Importance 5 of 5, ${QUOTE}, Level 2`,
    `Edit task Second, helps verify ${QUOTE}`,
  ]);
});

test('a toggle in Point detail renders only its task, its point and its question', async () => {
  await tapButton(COST);
  const listRenderedRows = trackRowRenders();

  await tapCheckbox('Third');

  expect(listRenderedRows()).toEqual([
    WASHER_LIBRARY_ROW,
    `Support, Importance 4 of 5, ${COST}, Level 1, 1 open task`,
    'Edit task Third',
  ]);
});

test('collapsing a branch renders only its own row', async () => {
  const listRenderedRows = trackRowRenders();

  await tapButton(`Collapse ${COST}`);

  expect(listRenderedRows()).toEqual([
    `Support, Importance 4 of 5, ${COST}, Level 1, 2 open tasks, 1 reason`,
  ]);
});
