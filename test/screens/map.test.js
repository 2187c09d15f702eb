import {StyleSheet} from 'react-native';
import {screen, within} from '@testing-library/react-native';
import {
  buildArgumentMap,
  buildChainMap,
  createObjectionLink,
} from '../support/builders';
import {
  getButton,
  getByRole,
  getHeading,
  listLabels,
  listReasonLabels,
  listReasonRows,
  queryButton,
  queryHeading,
} from '../support/queries';
import {renderQuestion} from '../support/renderApp';
import {
  AGE,
  buildSharedQuoteMap,
  buildWasherMap,
  CALL_TASK,
  COST,
  DELIVERY,
  QUOTE,
  WASHER,
  WASTE,
} from '../support/sampleMaps';
import {
  enterText,
  openPointEditor,
  searchLibrary,
  selectMenuItem,
  tapButton,
  tapCheckbox,
  tapTab,
} from '../support/userActions';

const getIndent = row => StyleSheet.flatten(row.props.style).marginLeft;

describe('rows', () => {
  test('read kind, importance, text, level, sharing and open tasks, in tree order', async () => {
    await renderQuestion(buildSharedQuoteMap());

    expect(listReasonLabels()).toEqual([
      `Support, Importance 4 of 5, ${COST}, Level 1`,
      `Support, Importance 5 of 5, ${QUOTE}, Level 2, Shared, 1 open task`,
      `Support, Importance 2 of 5, ${WASTE}, Level 1`,
      `Objection, Importance 5 of 5, ${AGE}, Level 1`,
      `Objection, Importance 5 of 5, ${QUOTE}, Level 2, Shared, 1 open task`,
      `Unattached, Importance 1 of 5, ${DELIVERY}`,
    ]);
  });

  test('truncate their text to two lines', async () => {
    await renderQuestion();

    expect(screen.getByText(COST)).toHaveProp('numberOfLines', 2);
  });

  test('show their open-task count until the task is done', async () => {
    await renderQuestion();
    expect(within(getButton(QUOTE)).getByText('1')).toBeOnTheScreen();

    await tapTab('Actions');
    await tapCheckbox(CALL_TASK);
    await tapTab('Map');

    expect(within(getButton(QUOTE)).queryByText('1')).not.toBeOnTheScreen();
  });

  test('stop indenting after level 5 and show their level instead', async () => {
    await renderQuestion(buildChainMap(7));
    const [level4, level5, level6, level7] = listReasonRows()
      .slice(3)
      .map(getIndent);

    expect(level5).toBeGreaterThan(level4);
    expect([level6, level7]).toEqual([level5, level5]);
    expect(screen.queryByText('Level 5')).not.toBeOnTheScreen();
    expect(screen.getByText('Level 6')).toBeOnTheScreen();
  });
});

test('a map without reasons explains what to add', async () => {
  await renderQuestion(buildArgumentMap());

  expect(getHeading('What speaks for and against?')).toBeOnTheScreen();
  expect(queryHeading('Unattached')).not.toBeOnTheScreen();
});

test.each([
  ['Add support', 'Support', 'Leans for +3'],
  ['Add objection', 'Objection', 'Leans against −3'],
])('%s adds a reason to the root', async (buttonName, kindName, balance) => {
  await renderQuestion(buildArgumentMap());

  await tapButton(buttonName);
  await enterText('Point', COST);
  await tapButton('Save');

  expect(listReasonLabels()).toEqual([
    `${kindName}, Importance 3 of 5, ${COST}, Level 1`,
  ]);
  expect(screen.getByText(balance)).toBeOnTheScreen();
});

test('an unattached point is listed with its subtree', async () => {
  await renderQuestion(
    buildArgumentMap({
      points: [{id: 'root'}, {id: 'A'}, {id: 'B'}],
      links: [createObjectionLink('B', 'A')],
    }),
  );

  expect(getHeading('Unattached')).toBeOnTheScreen();
  expect(listReasonLabels()).toEqual([
    'Unattached, Importance 3 of 5, A',
    'Objection, Importance 3 of 5, B, Level 1',
  ]);
});

describe('collapsing', () => {
  beforeEach(async () => {
    await renderQuestion();
    await tapButton(`Collapse ${COST}`);
  });

  test('hides the children and shows their count', () => {
    expect(queryButton(QUOTE)).not.toBeOnTheScreen();
    expect(within(getButton(COST)).getByText('1 reason')).toBeOnTheScreen();
    expect(getButton(`Expand ${COST}`)).toBeCollapsed();
  });

  test('is reversed by Expand', async () => {
    await tapButton(`Expand ${COST}`);

    expect(getButton(QUOTE)).toBeOnTheScreen();
    expect(getButton(`Collapse ${COST}`)).toBeExpanded();
  });

  test('survives a visit to a point and an edit there', async () => {
    await openPointEditor(WASTE);
    await enterText('Notes', 'One machine fewer');
    await tapButton('Save');
    await tapButton('Back');

    expect(getButton(`Expand ${COST}`)).toBeOnTheScreen();
  });

  test('is forgotten when the question is opened again', async () => {
    await tapButton('Back');
    await tapButton(WASHER);

    expect(getButton(QUOTE)).toBeOnTheScreen();
  });
});

describe('a shared point with reasons', () => {
  beforeEach(() =>
    renderQuestion(
      buildWasherMap({extraLinks: [createObjectionLink('cost', 'age')]}),
    ),
  );

  test('lists them under its first row only', () => {
    expect(listLabels('button', QUOTE)).toHaveLength(1);
    expect(listLabels('button', COST)[1]).toMatch(/, 1 reason shown above$/);
  });

  test('shows an edit in every row', async () => {
    await tapButton(/^Objection, Importance 4/);
    await tapButton('Edit');
    await enterText('Point', 'Repair is cheap');
    await tapButton('Save');
    await tapButton('Back');

    expect(listLabels('button', 'Repair is cheap')).toHaveLength(2);
  });
});

describe('a chain 10,000 deep', () => {
  const MAX_RENDERED_ROW_COUNT = 50;

  beforeEach(() => renderQuestion(buildChainMap(10000)));

  test('opens and renders only its first rows', () => {
    expect(screen.getByText(/^10.001 points/)).toBeOnTheScreen();
    expect(getButton('point-1')).toBeOnTheScreen();
    expect(listReasonRows().length).toBeLessThan(MAX_RENDERED_ROW_COUNT);
  });

  test('opens the link picker of its deepest point, where every link is a loop', async () => {
    await tapButton('Back');
    await searchLibrary('point-10000');
    await tapButton(/^Match in text/);

    await selectMenuItem('Point options', 'Link existing point');

    expect(getByRole('radio', 'point-1')).toHaveAccessibleName(
      'point-1, Would create a loop',
    );
    expect(listLabels('radio').length).toBeLessThan(MAX_RENDERED_ROW_COUNT);
  });
});
