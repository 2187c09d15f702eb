import {FORMS} from './formCases';
import {renderQuestion} from './renderApp';
import {
  buildLisbonMap,
  buildSharedQuoteMap,
  buildWasherMap,
  CALL_TASK,
  CHOICE,
  COST,
  QUOTE,
  serializeMaps,
  WASHER,
  WASTE,
} from './sampleMaps';
import {
  chooseBackupFile,
  enterText,
  openBackup,
  openDecision,
  openLinkPicker,
  openPointEditor,
  openRootDetail,
  openTaskEditor,
  searchLibrary,
  selectMenuItem,
  selectRowMenuItem,
  tapButton,
  tapCheckbox,
  tapRadio,
  tapTab,
} from './userActions';

const buildFullMap = () =>
  buildSharedQuoteMap({
    decision: {choice: CHOICE, rationale: 'Cost', reviewDueDate: '2025-06-01'},
  });

const openLibrary = () => tapButton('Back');

const openWhatIf = async () => {
  await openRootDetail();
  await tapButton('What if?');
};

const defineScreen = (title, open) => ({title, buildMap: buildFullMap, open});

/**
 * Every screen and overlay, with as many kinds of content as it can show.
 * `open(services)` starts on the Map of `buildMap()`.
 */
export const SCREENS = [
  ...FORMS,
  defineScreen('Library', openLibrary),
  defineScreen('Empty Library with a toast', async () => {
    await selectMenuItem('Question options', 'Delete');
    await tapButton('Delete');
  }),
  defineScreen('Map', () => tapButton(`Collapse ${COST}`)),
  defineScreen('Question menu', () => tapButton('Question options')),
  defineScreen('Reason menu', async () => {
    await tapButton(COST);
    await tapButton(`Options for ${QUOTE}`);
  }),
  defineScreen('Confirmation dialog', () =>
    selectMenuItem('Question options', 'Delete'),
  ),
  defineScreen('Actions', async () => {
    await tapTab('Actions');
    await tapRadio('All 3');
  }),
  defineScreen('Root detail', openRootDetail),
  defineScreen('Point detail', () => tapButton(COST)),
  defineScreen('Editor with errors', async ({dataStore}) => {
    await openPointEditor(COST);
    dataStore.setWriteError(new Error('Disk full'));
    await tapButton('Save');
    await enterText('Source', 'x'.repeat(201));
  }),
  defineScreen('Link picker', async () => {
    await openLinkPicker(COST);
    await tapRadio('Objection');
    await tapRadio(WASHER);
  }),
  defineScreen('Move picker', () => selectRowMenuItem(COST, 'Move to…')),
  defineScreen('Point picker sheet', async () => {
    await openTaskEditor(CALL_TASK);
    await tapButton(/^Helps verify, /);
  }),
  defineScreen('What if', async () => {
    await openWhatIf();
    await tapCheckbox(WASTE);
  }),
  defineScreen('Decision', openDecision),
  defineScreen('Share as text', () =>
    selectMenuItem('Question options', 'Share as text'),
  ),
  defineScreen('Question backup', async () => {
    await selectMenuItem('Question options', 'Save as backup file');
    await tapButton('Save file');
  }),
  defineScreen('Search', async () => {
    await openLibrary();
    await searchLibrary('repair');
  }),
  defineScreen('Backup', async () => {
    await openLibrary();
    await openBackup();
  }),
  defineScreen('Restore preview', async ({fileService}) => {
    await openLibrary();
    await openBackup();
    await chooseBackupFile(
      fileService,
      serializeMaps(buildWasherMap(), buildLisbonMap()),
    );
  }),
  defineScreen('About and its license sheet', async () => {
    await openLibrary();
    await selectMenuItem('More options', 'About');
    await tapButton('Read the Open Font License');
  }),
];

export const renderScreen = async ({buildMap, open}, deviceSettings) =>
  open(await renderQuestion(buildMap(), deviceSettings));
