import {listLabels} from '../support/queries';
import {renderQuestion} from '../support/renderApp';
import {CALL_TASK, MEASURE_TASK, RECEIPT_TASK} from '../support/sampleMaps';
import {tapRadio, tapTab} from '../support/userActions';

test('Open, Done and All list 2, 1 and 3 of three tasks with one done', async () => {
  await renderQuestion();
  await tapTab('Actions');
  expect(listLabels('checkbox')).toEqual([CALL_TASK, MEASURE_TASK]);

  await tapRadio('Done 1');
  expect(listLabels('checkbox')).toEqual([RECEIPT_TASK]);

  await tapRadio('All 3');
  expect(listLabels('checkbox')).toEqual([
    CALL_TASK,
    MEASURE_TASK,
    RECEIPT_TASK,
  ]);
});
