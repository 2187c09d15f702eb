/** `keyboardHeight` is that of a typical keyboard with its suggestion bar. */
const VIEWPORTS = {
  phone: {width: 390, height: 844, keyboardHeight: 336},
  small: {width: 320, height: 568, keyboardHeight: 254},
  landscape: {width: 844, height: 390, keyboardHeight: 200},
};

const setViewport =
  ({width, height}) =>
  page =>
    page.setViewportSize({width, height});

/** Approximates an open keyboard by removing its height from the viewport. */
const showKeyboard = ({width, height, keyboardHeight}) =>
  setViewport({width, height: height - keyboardHeight});

module.exports = {setViewport, showKeyboard, VIEWPORTS};
