const {waitForSpinner} = require('./builders');

module.exports = {
  'startup-loading': {fault: 'hang:open', steps: [waitForSpinner]},
  'startup-error': {fault: 'fail:open', expectedText: 'Couldn’t open'},
  'startup-corrupt': {fault: 'corrupt', expectedText: 'damaged'},
  'startup-too-new': {fault: 'tooNew', expectedText: 'Update Weighpoint'},
  'startup-crash': {
    fault: 'crash',
    expectedText: 'Something went wrong',
    expectedError: /React error #31/,
  },
};
