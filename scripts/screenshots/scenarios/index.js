/*
 * Each file maps scenario names to:
 *
 * - `dataset`, `fault`: the preview's URL parameters
 * - `steps`: the steps from the Library to the state
 * - `expectedText`: text that is visible once the state is reached
 * - `expectedError`: a pattern for the console errors that the state logs
 * - `hasKeyboard`: shortens the viewport by the keyboard's height
 * - `shouldSkipEnd`: omits the scrolled-to-end images of a very long list
 */
const AREAS = [
  require('./startup'),
  require('./library'),
  require('./search'),
  require('./map'),
  require('./point'),
  require('./pointEditor'),
  require('./pickers'),
  require('./tasks'),
  require('./whatIf'),
  require('./decision'),
  require('./backup'),
  require('./restore'),
];

module.exports = AREAS.flatMap(Object.entries).map(([name, scenario]) => ({
  name,
  ...scenario,
}));
