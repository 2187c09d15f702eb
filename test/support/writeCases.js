import {AGE, CALL_TASK, COST, DELIVERY, QUOTE, WASTE} from './sampleMaps';
import {
  deleteOpenPoint,
  longPressButton,
  openDecision,
  openLinkPicker,
  openTaskEditor,
  removeOpenDecision,
  selectMenuItem,
  selectRowMenuItem,
  tapButton,
  tapCheckbox,
  tapRadio,
  tapTab,
} from './userActions';

/**
 * The writes that no text form performs. Each starts on the Map of
 * `buildDecidedMap()`: `prepare` leads to the last step, and `commit` takes it.
 * `undoMessage` is present when the write offers Undo.
 */
export const WRITES = [
  {
    name: 'deleting a question',
    commit: async () => {
      await selectMenuItem('Question options', 'Delete');
      await tapButton('Delete');
    },
    undoMessage: 'Question deleted',
  },
  {
    name: 'deleting a point',
    prepare: () => tapButton(COST),
    commit: deleteOpenPoint,
    undoMessage: 'Point deleted',
  },
  {
    name: 'unlinking a reason',
    commit: () => selectRowMenuItem(COST, 'Unlink'),
    undoMessage: 'Reason unlinked',
  },
  {
    name: 'moving a reason',
    prepare: async () => {
      await selectRowMenuItem(QUOTE, 'Move to…');
      await tapRadio(AGE);
    },
    commit: () => tapButton('Move as support'),
    undoMessage: 'Reason moved',
  },
  {
    name: 'deleting a task',
    prepare: () => openTaskEditor(CALL_TASK),
    commit: () => tapButton('Delete task'),
    undoMessage: 'Task deleted',
  },
  {
    name: 'removing a decision',
    prepare: openDecision,
    commit: removeOpenDecision,
    undoMessage: 'Decision removed',
  },
  {
    name: 'linking a point',
    prepare: async () => {
      await openLinkPicker(WASTE);
      await tapRadio(DELIVERY);
    },
    commit: () => tapButton('Link as support'),
  },
  {
    name: 'attaching a point',
    prepare: async () => {
      await selectRowMenuItem(DELIVERY, 'Attach to…');
      await tapRadio(AGE);
    },
    commit: () => tapButton('Attach as support'),
  },
  {
    name: 'changing a kind',
    commit: () => selectRowMenuItem(COST, 'Change to objection'),
  },
  {
    name: 'setting an importance',
    commit: async () => {
      await longPressButton(COST);
      await tapRadio('Importance 1 of 5');
    },
  },
  {
    name: 'completing a task',
    prepare: () => tapTab('Actions'),
    commit: () => tapCheckbox(CALL_TASK),
  },
];
