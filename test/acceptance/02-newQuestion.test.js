import {
  getButton,
  getByRole,
  listQuestionLabels,
  listReasonLabels,
} from '../support/queries';
import {renderApp} from '../support/renderApp';
import {createQuestion, tapButton} from '../support/userActions';

const TITLE = 'Repair or replace the washer?';

beforeEach(async () => {
  await renderApp();
  await createQuestion(TITLE);
});

test('a new question opens on the Map with a root of importance 3 and no children', () => {
  expect(getByRole('tab', 'Map')).toBeSelected();
  expect(getButton(TITLE)).toHaveAccessibleName(
    `Main question, Importance 3 of 5, ${TITLE}, No reasons yet`,
  );
  expect(listReasonLabels()).toEqual([]);
});

test('the Library lists a new question with 1 point and no open tasks', async () => {
  await tapButton('Back');

  expect(listQuestionLabels()).toEqual([
    `${TITLE}, No reasons yet, 1 point, No open tasks, edited Today`,
  ]);
});
