const escapeRegExp = text => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** Matches a label that starts with `text`. */
const matchPrefix = text => new RegExp(`^${escapeRegExp(text)}`);

/** Matches the label of a map card or reason row that starts with `text`. */
const matchPoint = text =>
  new RegExp(`Importance \\d of 5, ${escapeRegExp(text)}`);

/**
 * Locates the control whose accessible name equals or matches `name`. Sheets
 * and dialogs are last in the document, so the last match is the topmost one.
 */
const locateControl = (page, name, role = 'button') =>
  page.getByRole(role, {name, exact: true}).last();

/** Locates `text` outside the hidden screens of the navigation stack. */
const locateText = (page, text) =>
  page.getByText(text).filter({visible: true}).last();

module.exports = {locateControl, locateText, matchPoint, matchPrefix};
