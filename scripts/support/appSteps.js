/* The steps (see steps.js) for the app's recurring flows. */
const fs = require('fs/promises');
const {matchPoint, matchPrefix} = require('./locators');
const {
  chainSteps,
  chooseMenuItem,
  chooseOption,
  fillField,
  longPressButton,
  pressControl,
  waitForControl,
  waitForRemoval,
} = require('./steps');

const SEARCH_LABEL = 'Search points, notes and sources';

/** Presses the button `name`, and waits until its form closes. */
const submitForm = name => chainSteps(pressControl(name), waitForRemoval(name));

const goBack = pressControl('Back');
const pressSave = pressControl('Save');
const saveForm = submitForm('Save');
const openActionsTab = pressControl('Actions', 'tab');
const openRootPoint = pressControl(/^Main question, /);

const openQuestion = title =>
  chainSteps(pressControl(matchPrefix(title)), waitForControl('Back'));

const openPoint = text => pressControl(matchPoint(text));

const openQuestionRowMenu = title => longPressButton(matchPrefix(title));

const openReasonMenu = text => longPressButton(matchPoint(text));

const createMenuStep = menuLabel => itemName =>
  chainSteps(pressControl(menuLabel), chooseMenuItem(itemName));

const chooseLibraryOption = createMenuStep('More options');
const chooseQuestionOption = createMenuStep('Question options');
const choosePointOption = createMenuStep('Point options');
const chooseDecisionOption = createMenuStep('Decision options');

const createQuestion = title =>
  chainSteps(
    pressControl('New question'),
    fillField('Question', title),
    saveForm,
    waitForControl('Question options'),
  );

/** `kind` is `support` or `objection`. */
const addReason = (kind, text, importance) =>
  chainSteps(
    pressControl(`Add ${kind}`),
    fillField('Point', text),
    chooseOption(`Importance ${importance} of 5`),
    saveForm,
  );

const openLinkPicker = pointText =>
  chainSteps(openPoint(pointText), choosePointOption('Link existing point'));

const chooseCandidate = text => chooseOption(matchPrefix(text));

const filterCandidates = query =>
  fillField('Search this question’s points', query, 'searchbox');

const openWhatIf = chainSteps(openRootPoint, pressControl('What if?'));

const toggleContributor = text => pressControl(matchPrefix(text), 'checkbox');

const openSearch = pressControl(SEARCH_LABEL);

const searchText = query =>
  chainSteps(openSearch, fillField(SEARCH_LABEL, query, 'searchbox'));

const openBackupScreen = chooseLibraryOption('Back up and restore');

/** Resolves with the `{name, text}` of the file that `buttonName` downloads. */
const downloadFile = buttonName => async page => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControl(buttonName)(page),
  ]);
  return {
    name: download.suggestedFilename(),
    text: await fs.readFile(await download.path(), 'utf8'),
  };
};

/** Picks `file`, which is a path or a `{name, text}` object. */
const chooseBackupFile = file => async page => {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl('Choose a backup file')(page),
  ]);
  await fileChooser.setFiles(
    typeof file === 'string'
      ? file
      : {
          name: file.name,
          mimeType: 'application/json',
          buffer: Buffer.from(file.text),
        },
  );
};

module.exports = {
  addReason,
  chooseBackupFile,
  chooseCandidate,
  chooseDecisionOption,
  chooseLibraryOption,
  choosePointOption,
  chooseQuestionOption,
  createQuestion,
  downloadFile,
  filterCandidates,
  goBack,
  openActionsTab,
  openBackupScreen,
  openLinkPicker,
  openPoint,
  openQuestion,
  openQuestionRowMenu,
  openReasonMenu,
  openRootPoint,
  openSearch,
  openWhatIf,
  pressSave,
  saveForm,
  SEARCH_LABEL,
  searchText,
  submitForm,
  toggleContributor,
};
