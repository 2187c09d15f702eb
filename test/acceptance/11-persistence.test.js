import {screen} from '@testing-library/react-native';
import initSqlJs from 'sql.js';
import {
  getButton,
  listQuestionLabels,
  listReasonLabels,
} from '../support/queries';
import {renderApp} from '../support/renderApp';
import {AGE, CALL_TASK, COST, WASHER} from '../support/sampleMaps';
import {createSqliteTestStore} from '../support/sqliteTestStore';
import {
  createQuestion,
  enterText,
  openLinkPicker,
  tapButton,
  tapRadio,
  tapTab,
} from '../support/userActions';

// Compiling the WebAssembly module takes real time, which fake timers cannot skip.
beforeAll(() => initSqlJs());

const addReason = async (buttonName, text) => {
  await tapButton(buttonName);
  await enterText('Point', text);
  await tapButton('Save');
};

const enterWasherQuestion = async () => {
  await createQuestion(WASHER);
  await addReason('Add support', COST);
  await addReason('Add objection', AGE);
  await openLinkPicker(AGE);
  await tapRadio(COST);
  await tapButton('Link as support');
  await tapButton('Add task');
  await enterText('Task', CALL_TASK);
  await tapButton('Save');
};

test('questions, links and tasks are intact after a force quit', async () => {
  const {dataStore, connection} = createSqliteTestStore();
  await renderApp({dataStore});
  await enterWasherQuestion();

  // The connection is not closed, as in a force quit.
  const bytes = connection.exportBytes();
  await screen.unmountAsync();
  await renderApp({dataStore: createSqliteTestStore({bytes}).dataStore});

  expect(listQuestionLabels()).toEqual([
    `${WASHER}, Even, 3 points, 1 open task, edited Today`,
  ]);
  await tapButton(WASHER);
  expect(listReasonLabels()).toEqual([
    `Support, Importance 3 of 5, ${COST}, Level 1, Shared`,
    `Objection, Importance 3 of 5, ${AGE}, Level 1, 1 open task`,
    `Support, Importance 3 of 5, ${COST}, Level 2, Shared`,
  ]);
  await tapTab('Actions');
  expect(getButton(CALL_TASK)).toHaveAccessibleName(
    `Edit task ${CALL_TASK}, helps verify ${AGE}`,
  );
});
