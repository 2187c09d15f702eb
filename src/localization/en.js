import {BalanceLabel, getBalanceLabel} from 'domain/balance';
import {ErrorCode} from 'domain/errorCodes';
import {MIN_QUERY_LENGTH} from 'domain/searchText';
import describeFileError from './describeFileError';
import {
  countDaysSince,
  formatCount,
  formatDate,
  formatFullDate,
  formatNumber,
  formatSignedNumber,
} from './formats';

const KIND_NAMES = {support: 'Support', objection: 'Objection'};

const BALANCE_LABELS = {
  [BalanceLabel.NO_REASONS]: 'No reasons yet',
  [BalanceLabel.LEANS_FOR]: 'Leans for',
  [BalanceLabel.LEANS_AGAINST]: 'Leans against',
  [BalanceLabel.EVEN]: 'Even',
};

const NO_BREAK_SPACE = '\u00A0';

const DISCLAIMER = 'A weighing of your chosen importances, not a probability.';

const formatBalanceSummary = balance => {
  const net = balance.forTotal - balance.againstTotal;
  const label = BALANCE_LABELS[getBalanceLabel(balance)];
  return net === 0 ? label : `${label} ${formatSignedNumber(net)}`;
};

const formatOpenTasks = count =>
  count === 0 ? 'No open tasks' : formatCount(count, 'open task');

const strings = {
  common: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    edit: 'Edit',
    retry: 'Retry',
    save: 'Save',
    saveAndAddAnother: 'Save and add another',
    optional: 'Optional',
    loading: 'Loading',
    clearSearch: 'Clear search',
    saveFailed: "Couldn't save, try again",
    showAll: count => `Show all ${formatNumber(count)}`,
    showFewer: 'Show fewer',
    labelWithCount: (label, count) => `${label} ${formatNumber(count)}`,
    /** Joins the parts that are present into one phrase for screen readers. */
    sentence: (...parts) => parts.filter(Boolean).join(', '),
    recentDate: (isoDate, today) =>
      ['Today', 'Yesterday'][countDaysSince(isoDate, today)] ??
      formatDate(isoDate, today),
  },

  counts: {
    points: count => formatCount(count, 'point'),
    reasons: count => formatCount(count, 'reason'),
    openTasks: formatOpenTasks,
  },

  refusals: {
    [ErrorCode.CYCLE]: 'This link would create a loop.',
    [ErrorCode.ROOT_AS_CHILD]: 'The main question can’t be a reason.',
    [ErrorCode.CROSS_QUESTION_LINK]: 'That point belongs to another question.',
    [ErrorCode.DUPLICATE_LINK]: 'These points are already linked.',
    [ErrorCode.RECORD_NOT_FOUND]: 'This no longer exists.',
  },

  startup: {
    [ErrorCode.UNEXPECTED]: {
      title: 'Couldn’t open your questions',
      message:
        'Nothing was changed or deleted. Check that the phone has free storage, then try again.',
    },
    [ErrorCode.DATABASE_CORRUPT]: {
      title: 'Your saved data is damaged',
      message:
        'Weighpoint left the file exactly as it is. If trying again doesn’t help and you have a backup, reinstall the app and restore it. Reinstalling erases the damaged data.',
    },
    [ErrorCode.DATABASE_TOO_NEW]: {
      title: 'Update Weighpoint',
      message:
        'Your questions were saved by a newer version of the app. They are untouched, and will open once you update.',
    },
  },

  crash: {
    title: 'Something went wrong',
    message: 'Everything you saved is still on this phone.',
  },

  states: {
    questionFailed: 'Couldn’t open this question',
    readFailedMessage: 'Nothing was changed. Please try again.',
    questionMissing: 'This question no longer exists',
    pointMissing: 'This point no longer exists',
    taskMissing: 'This task no longer exists',
    decisionMissing: 'This decision no longer exists',
    missingMessage: 'It has been deleted.',
    goBack: 'Go back',
  },

  form: {
    counter: (count, maxLength) => `${count}/${maxLength}`,
    tooLong: excessCount => `${formatCount(excessCount, 'character')} too long`,
    added: text => `Added “${text}”`,
    discardTitle: 'Discard changes?',
    discardMessage: 'What you typed has not been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },

  undo: {
    action: 'Undo',
    messages: {
      deleteQuestion: 'Question deleted',
      deletePoint: 'Point deleted',
      deleteLink: 'Reason unlinked',
      moveLink: 'Reason moved',
      deleteTask: 'Task deleted',
      deleteDecision: 'Decision removed',
    },
  },

  library: {
    title: 'Questions',
    menu: 'More options',
    newQuestion: 'New question',
    open: 'Open',
    emptyTitle: 'No questions yet',
    emptyMessage:
      'Write down a choice you face, then weigh what speaks for and against it.',
    privacy: 'Everything stays on this phone',
    loadFailed: 'Couldn’t load your questions',
    filter: 'Show questions',
    filterAll: 'All',
    filterDue: 'Review due',
    edited: date => `edited ${date}`,
  },

  question: {
    menu: 'Question options',
    mapTab: 'Map',
    actionsTab: 'Actions',
    counts: (pointCount, openTaskCount) =>
      `${formatCount(pointCount, 'point')} · ${formatCount(openTaskCount, 'open task')}`,
    titleLabel: 'Question',
    titlePlaceholder: 'What are you deciding?',
    titleTip:
      'Tip: naming one option, like “Repair the washer”, makes for and against clear.',
    titleRequired: 'Write your question first',
    rename: 'Rename',
    renameTitle: 'Rename question',
    deleteTitle: 'Delete this question?',
    deleteMessage: title =>
      `“${title}” will be deleted with all its points, links and tasks.`,
  },

  kinds: {
    label: 'Kind of reason',
    names: KIND_NAMES,
    add: {support: 'Add support', objection: 'Add objection'},
    changeTo: {support: 'Change to support', objection: 'Change to objection'},
    unattached: 'Unattached',
  },

  importance: {
    label: 'Importance',
    lowest: 'Minor',
    highest: 'Crucial',
    value: importance => `Importance ${importance} of 5`,
  },

  balance: {
    label: balance => BALANCE_LABELS[getBalanceLabel(balance)],
    summary: formatBalanceSummary,
    title: 'Balance',
    forTotal: total => `For ${formatNumber(total)}`,
    againstTotal: total => `Against ${formatNumber(total)}`,
    disclaimer: DISCLAIMER,
  },

  map: {
    mainQuestion: 'Main question',
    shared: 'Shared',
    level: level => `Level ${formatNumber(level)}`,
    reasonsAbove: count => `${formatCount(count, 'reason')} shown above`,
    collapse: text => `Collapse ${text}`,
    expand: text => `Expand ${text}`,
    emptyTitle: 'What speaks for and against?',
    emptyMessage:
      'Add a support or an objection, and give each an importance. The balance follows.',
  },

  point: {
    title: 'Point',
    menu: 'Point options',
    openQuestion: title => `Open question ${title}`,
    source: 'Source',
    notes: 'Notes',
    usedIn: 'Used in',
    wholeMap: 'Whole map',
    notAttached: 'Not attached to any point',
    sections: {support: 'Supports', objection: 'Objections'},
    emptySections: {support: 'No supports yet', objection: 'No objections yet'},
    linkExisting: 'Link existing',
    linkExistingPoint: 'Link existing point',
    linkExistingAs: {
      support: 'Link existing support',
      objection: 'Link existing objection',
    },
    reasonMenu: text => `Options for ${text}`,
    sharedNotice: count =>
      `Shared by ${formatCount(count, 'point')}. Its text and importance change in all of them.`,
    moveTo: 'Move to…',
    attachTo: 'Attach to…',
    unlink: 'Unlink',
    tasks: 'Tasks',
    noTasks: 'Not sure about this? Add a task to check it.',
    delete: 'Delete point',
    deleteTitle: 'Delete this point?',
    deleteMessage: (linkCount, taskCount) =>
      `This affects ${formatCount(linkCount, 'link')} and ${formatCount(taskCount, 'task')}. The links are removed; connected points and tasks stay.`,
  },

  pointEditor: {
    editTitle: 'Edit point',
    newTitles: {support: 'New support', objection: 'New objection'},
    parent: {
      support: text => `Supports “${text}”`,
      objection: text => `Objects to “${text}”`,
    },
    switchKind: 'Switch',
    textLabel: 'Point',
    textPlaceholders: {
      support: 'What speaks for it?',
      objection: 'What speaks against it?',
    },
    textRequired: 'Write the point first',
    sourcePlaceholder: 'Where does this come from?',
    notesPlaceholder: 'What is known? What is still uncertain?',
  },

  picker: {
    link: text => ({
      title: 'Link existing point',
      context: `To “${text}”, as`,
      submit: {support: 'Link as support', objection: 'Link as objection'},
    }),
    move: text => ({
      title: 'Move to…',
      context: `Move “${text}” as`,
      submit: {support: 'Move as support', objection: 'Move as objection'},
    }),
    attach: text => ({
      title: 'Attach to…',
      context: `Attach “${text}” as`,
      submit: {support: 'Attach as support', objection: 'Attach as objection'},
    }),
    searchPlaceholder: 'Search this question’s points',
    alreadyLinked: {
      support: 'Already a support here',
      objection: 'Already an objection here',
    },
    alreadyParent: 'It’s already here',
    currentlyLinked: {
      support: 'Currently a support here',
      objection: 'Currently an objection here',
    },
    invalidReasons: {
      [ErrorCode.CYCLE]: 'Would create a loop',
      [ErrorCode.ROOT_AS_CHILD]: 'The main question can’t be a reason',
    },
    emptyTitle: 'No other points yet',
    emptyMessage:
      'Once this question has more points, you can reuse them here.',
    noMatches: 'No matching points',
    noMatchesMessage: 'Try another word.',
  },

  tasks: {
    filter: 'Show tasks',
    filters: {open: 'Open', done: 'Done', all: 'All'},
    emptyTitles: {
      open: 'No open tasks',
      done: 'No completed tasks',
      all: 'No tasks yet',
    },
    emptyMessages: {
      open: 'When a point is uncertain, add a task to check it.',
      done: 'Tasks that you tick off are kept here.',
      all: 'A call, a quote, a measurement: note what would settle an uncertain point.',
    },
    add: 'Add task',
    editTask: text => `Edit task ${text}`,
    verifies: text => `helps verify ${text}`,
    pointRemoved: 'Point removed',
    completed: 'Task done',
    updatePoint: 'Update point',
    newTitle: 'New task',
    editTitle: 'Edit task',
    textLabel: 'Task',
    textPlaceholder: 'What do you need to find out?',
    textRequired: 'Write the task first',
    pointLabel: 'Helps verify',
    choosePoint: 'Choose a point',
    clearPoint: 'Remove the linked point',
    delete: 'Delete task',
  },

  search: {
    placeholder: 'Search points, notes and sources',
    promptTitle: 'Search every question',
    promptMessage: `Type at least ${MIN_QUERY_LENGTH} characters. Capitals and accents don’t matter.`,
    searching: 'Searching…',
    noMatchesTitle: 'No matches',
    noMatchesMessage: query => `No point, note or source contains “${query}”.`,
    failed: 'Couldn’t search',
    nextPageFailed: 'Couldn’t load more matches',
    total: (matchCount, questionCount) =>
      `${formatCount(matchCount, 'match', 'matches')} in ${formatCount(questionCount, 'question')}`,
    partial: 'Most recently edited questions first',
    fields: {text: 'text', notes: 'notes', source: 'source'},
    matchIn: field => `Match in ${field}`,
  },

  whatIf: {
    title: 'What if?',
    reset: 'Reset',
    introduction:
      'Switch off a reason to see the balance without it. Nothing here is saved.',
    saved: summary => `Saved: ${summary}`,
    allOff: 'No reasons left',
    decisive: 'Tips the balance',
    noneDecisive: 'No single reason tips the balance.',
    addTask: 'Add a task',
    addTaskFor: text => `Add a task for ${text}`,
  },

  decision: {
    title: 'Decision',
    menu: 'Decision options',
    record: 'Record decision',
    recordPrompt: 'Made up your mind? Note what you chose, and why.',
    view: 'View decision',
    editTitle: 'Edit decision',
    decided: 'Decided',
    decidedAndDue: 'Decided · review due',
    decidedOn: (date, isDue) =>
      `Decided ${date}${isDue ? ' · review due' : ''}`,
    choiceLabel: 'What did you choose?',
    choicePlaceholder: 'In one sentence',
    choiceRequired: 'Write what you chose first',
    rationaleLabel: 'Why?',
    rationalePlaceholder: 'What settled it? What are you assuming?',
    rationale: 'Why',
    reviewLabel: 'Look back on it',
    noReview: 'No review',
    reviewIntervals: {
      week: 'In a week',
      month: 'In a month',
      threeMonths: 'In 3 months',
      year: 'In a year',
    },
    reviewHint: date =>
      `Your question list will show “review due” from ${date}.`,
    snapshotNotice: summary =>
      `Today’s balance is kept with the decision: ${summary}.`,
    then: 'Then',
    now: 'Now',
    changedSince: 'Changed since',
    noChanges: 'The reasons and their importances are as they were.',
    changes: {
      added: ({after}) => `Added, importance ${after.importance}`,
      removed: ({before}) => `Removed, was importance ${before.importance}`,
      kindChanged: ({after}) =>
        after.kind === 'support' ? 'Now a support' : 'Now an objection',
      reweighted: ({before, after}) =>
        `Importance ${before.importance} to ${after.importance}`,
    },
    lookingBack: 'Looking back',
    reviewPrompt: 'How did it turn out? Which assumptions held?',
    reviewPlanned: date => `Review planned for ${date}`,
    reviewedOn: date => `Reviewed ${date}`,
    reviewNotesLabel: 'Your review',
    writeReview: 'Write review',
    editReview: 'Edit review',
    remove: 'Remove decision',
    removeTitle: 'Remove this decision?',
    removeMessage:
      'Its record and your review are removed. The map stays as it is.',
    removeConfirmation: 'Remove',
  },

  about: {
    title: 'About',
    name: 'Weighpoint',
    version: version => `Version ${version}`,
    sections: [
      {
        title: 'How the balance works',
        paragraphs: [
          'You give each reason an importance from 1 to 5. A point’s balance adds up its supports and subtracts its objections: +4, +2 and −5 make “Leans for +1”.',
          'Only direct reasons count. What you put under a reason helps you judge its importance, but never changes the balance above it. A shared point counts once wherever it is linked.',
          'The balance is a weighing of your chosen importances, not a probability.',
        ],
      },
      {
        title: 'Privacy',
        paragraphs: [
          'Everything stays on this phone. Weighpoint has no account, uses no network, asks for no permission and collects nothing.',
          'Your questions leave the phone only when you save a backup or share one as text. Backup files are not encrypted. There is no cloud copy, so back up before you change phones or remove the app.',
        ],
      },
      {
        title: 'Font licenses',
        paragraphs: [
          'Text is set in Poppins, © 2020 The Poppins Project Authors, under the SIL Open Font License 1.1.',
          'Icons are Material Design Icons by Pictogrammers, under the Apache License 2.0.',
        ],
      },
    ],
    showLicense: 'Read the Open Font License',
    licenseTitle: 'Open Font License',
  },

  backup: {
    title: 'Back up and restore',
    cardTitle: 'Back up',
    message:
      'There is no cloud copy. Save all your questions in one file, and keep it somewhere other than this phone.',
    emptyMessage:
      'Once you have a question, you can save everything in one file here.',
    lastBackup: date => (date ? `Last backup: ${date}` : 'No backup yet'),
    lastBackupFailed: 'Couldn’t read the last backup’s date',
    start: 'Back up now',
    saving: 'Saving…',
    saved: 'Backup saved',
    saveFailed: 'Couldn’t save the file, try again',
    notEncrypted:
      'Backup files are not encrypted. Anyone who has the file can read it.',
    questionTitle: 'Save as backup file',
    questionMessage:
      'Saves this question with its points, links, tasks and decision. Open the file from “Back up and restore” on any phone with Weighpoint.',
    saveFile: 'Save file',
  },

  restore: {
    title: 'Restore',
    message:
      'Add the questions from a backup file. You see what it contains first, and nothing of yours is overwritten.',
    chooseFile: 'Choose a backup file',
    reading: 'Reading…',
    readFailed: 'Couldn’t read the file, try again',
    madeOn: date => `Backup from ${date}`,
    contents: ({questions, points, tasks, decisions}) =>
      [
        formatCount(questions, 'question'),
        formatCount(points, 'point'),
        formatCount(tasks, 'task'),
        formatCount(decisions, 'decision'),
      ]
        .map(phrase => phrase.replace(' ', NO_BREAK_SPACE))
        .join(' · '),
    guarantee:
      'Restoring only adds. Nothing on this phone is overwritten or deleted.',
    differing: count =>
      `${formatCount(count, 'question differs', 'questions differ')} from yours`,
    keepBoth: {
      title: 'Keep both',
      message: 'Add the backup’s version as a copy.',
    },
    keepMine: {title: 'Keep mine', message: 'Skip the backup’s version.'},
    copyTitle: title => `${title} (from backup)`,
    listTitle: 'In this backup',
    noQuestions: 'This backup has no questions.',
    statuses: {
      new: 'New',
      identical: 'Already here',
      differing: 'Differs from yours',
    },
    confirm: count => `Add ${formatCount(count, 'question')}`,
    nothingToAdd: 'Nothing to add, go back',
    restoring: 'Restoring…',
    restored: count => `${formatCount(count, 'question')} added`,
  },

  describeFileError,

  share: {
    title: 'Share as text',
    includeNotes: 'Include notes',
    preview: 'Preview',
    share: 'Share',
    tooLong:
      'This outline is too long to share as a message, so it is saved as a text file.',
    saveFile: 'Save as text file',
    saved: 'Text file saved',
    failed: 'Couldn’t share, try again',
  },

  outline: {
    formatDecided: decidedAt => `Decided ${formatFullDate(decidedAt)}`,
    rationale: 'Why',
    review: 'Looking back',
    formatBalance: (balanceLabel, balance) =>
      balanceLabel === BalanceLabel.NO_REASONS
        ? `Balance: ${formatBalanceSummary(balance)}`
        : `Balance: ${formatBalanceSummary(balance)} (for ${balance.forTotal}, against ${balance.againstTotal})`,
    disclaimer: DISCLAIMER,
    reasons: 'Reasons (+ supports, − objects, importance 1 to 5)',
    source: 'Source',
    notes: 'Notes',
    repeated: '(see above)',
    formatLevel: level => `(level ${level})`,
    unattached: 'Unattached',
    formatImportance: importance => `(importance ${importance})`,
    tasks: 'Tasks',
    taskPoint: 'Helps verify',
  },
};

export default strings;
