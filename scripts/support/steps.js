/*
 * A step is a function `page => Promise` that performs a user action or waits
 * for its result. The functions here return steps.
 */
const {locateControl, locateText} = require('./locators');

/** Combines `steps` into one, which resolves with the last step's result. */
const chainSteps =
  (...steps) =>
  async page => {
    let result;
    for (const step of steps) {
      result = await step(page);
    }
    return result;
  };

const reloadPage = page => page.reload();

const waitForText = text => page => locateText(page, text).waitFor();

const waitForControl = (name, role) => page =>
  locateControl(page, name, role).waitFor();

const waitForRemoval = (name, role) => page =>
  locateControl(page, name, role).waitFor({state: 'hidden'});

const pressControl = (name, role) => page =>
  locateControl(page, name, role).click();

/** Holds the button `name` until its menu opens. */
const longPressButton = name => async page => {
  await locateControl(page, name).hover();
  await page.mouse.down();
  await page.getByRole('menu').waitFor();
  await page.mouse.up();
};

const fillField =
  (label, text, role = 'textbox') =>
  page =>
    locateControl(page, label, role).fill(text);

const chooseOption = name => pressControl(name, 'radio');

const chooseMenuItem = name =>
  chainSteps(pressControl(name, 'menuitem'), waitForRemoval(name, 'menuitem'));

/** Presses the button `name` of the open dialog, and waits until it closes. */
const answerDialog = name => async page => {
  const dialog = page.getByRole('alertdialog');
  await locateControl(dialog, name).click();
  await dialog.waitFor({state: 'detached'});
};

module.exports = {
  answerDialog,
  chainSteps,
  chooseMenuItem,
  chooseOption,
  fillField,
  longPressButton,
  pressControl,
  reloadPage,
  waitForControl,
  waitForRemoval,
  waitForText,
};
