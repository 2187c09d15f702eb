import {queryButton} from './queries';
import {readAllRecords} from './recordSets';
import {renderQuestion} from './renderApp';
import {
  buildDecidedMap,
  buildWasherMap,
  CALL_TASK,
  CHOICE,
  WASHER,
  WASTE,
} from './sampleMaps';
import {
  openDecision,
  openPointEditor,
  openTaskEditor,
  selectMenuItem,
  selectRowMenuItem,
  tapButton,
} from './userActions';

/**
 * Every form of the app. `open` starts on the Map of `buildMap()`, and
 * `savedText` is the initial value of the field labeled `fieldLabel`.
 */
export const SHEET_FORMS = [
  {
    title: 'New question',
    buildMap: buildWasherMap,
    open: async () => {
      await tapButton('Back');
      await tapButton('New question');
    },
    fieldLabel: 'Question',
    savedText: '',
    methodName: 'createQuestion',
  },
  {
    title: 'Rename question',
    buildMap: buildWasherMap,
    open: () => selectMenuItem('Question options', 'Rename'),
    fieldLabel: 'Question',
    savedText: WASHER,
    methodName: 'renameQuestion',
  },
];

export const SCREEN_FORMS = [
  {
    title: 'New support',
    buildMap: buildWasherMap,
    open: () => tapButton('Add support'),
    fieldLabel: 'Point',
    savedText: '',
    methodName: 'createPoint',
  },
  {
    title: 'Edit point',
    buildMap: buildWasherMap,
    open: () => openPointEditor(WASTE),
    fieldLabel: 'Point',
    savedText: WASTE,
    methodName: 'savePoint',
  },
  {
    title: 'New task',
    buildMap: buildWasherMap,
    open: () => selectRowMenuItem(WASTE, 'Add task'),
    fieldLabel: 'Task',
    savedText: '',
    methodName: 'createTask',
  },
  {
    title: 'Edit task',
    buildMap: buildWasherMap,
    open: () => openTaskEditor(CALL_TASK),
    fieldLabel: 'Task',
    savedText: CALL_TASK,
    methodName: 'saveTask',
  },
  {
    title: 'Record decision',
    buildMap: buildWasherMap,
    open: () => selectMenuItem('Question options', 'Record decision'),
    fieldLabel: 'What did you choose?',
    savedText: '',
    methodName: 'saveDecision',
  },
  {
    title: 'Edit decision',
    buildMap: buildDecidedMap,
    open: async () => {
      await openDecision();
      await tapButton('Edit');
    },
    fieldLabel: 'What did you choose?',
    savedText: CHOICE,
    methodName: 'saveDecision',
  },
  {
    title: 'Looking back',
    buildMap: buildDecidedMap,
    open: async () => {
      await openDecision();
      await tapButton('Write review');
    },
    fieldLabel: 'Your review',
    savedText: '',
    methodName: 'saveReview',
  },
];

export const FORMS = [...SHEET_FORMS, ...SCREEN_FORMS];

export const getForm = title => FORMS.find(form => form.title === title);

export const renderForm = async ({buildMap, open}) => {
  const services = await renderQuestion(buildMap());
  await open();
  return services;
};

/** Every form has a Save button, and no other screen has one. */
export const isFormOpen = () => queryButton('Save') !== null;

/** Returns the value of every field of every stored record. */
export const listStoredValues = async dataStore =>
  Object.values(await readAllRecords(dataStore))
    .flat()
    .flatMap(Object.values);
