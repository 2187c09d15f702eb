import {Animated} from 'react-native';
import {screen} from '@testing-library/react-native';
import {findHostElements} from '../support/queries';
import {renderQuestion} from '../support/renderApp';
import {buildWasherMap, COST, QUOTE} from '../support/sampleMaps';
import {
  openRootDetail,
  selectMenuItem,
  selectRowMenuItem,
  tapButton,
  tapCheckbox,
} from '../support/userActions';

const listDurations = timingSpy =>
  timingSpy.mock.calls.map(([, config]) => config.duration);

test.each([
  ['a sheet', () => tapButton('Question options')],
  ['a dialog', () => selectMenuItem('Question options', 'Delete')],
  ['a toast', () => selectRowMenuItem(QUOTE, 'Unlink')],
])('%s appears at once when motion is reduced', async (_, performAction) => {
  await renderQuestion(buildWasherMap(), {isReduceMotionEnabled: true});
  const timingSpy = jest.spyOn(Animated, 'timing').mockClear();

  await performAction();

  expect(new Set(listDurations(timingSpy))).toEqual(new Set([0]));
});

test.each([
  [false, 200],
  [true, 0],
])(
  'with reduce motion %s, the balance bar changes in %d ms',
  async (isReduceMotionEnabled, duration) => {
    await renderQuestion(buildWasherMap(), {isReduceMotionEnabled});
    await openRootDetail();
    await tapButton('What if?');
    const timingSpy = jest.spyOn(Animated, 'timing').mockClear();

    await tapCheckbox(COST);

    expect(listDurations(timingSpy)).toEqual([duration]);
  },
);

test('screens fade instead of sliding when motion is reduced', async () => {
  await renderQuestion(buildWasherMap(), {isReduceMotionEnabled: true});
  await tapButton('Add support');

  const animations = findHostElements(
    screen.root,
    element => 'stackAnimation' in element.props,
  ).map(element => element.props.stackAnimation);

  expect(animations).toEqual(['fade', 'fade', 'fade']);
});
