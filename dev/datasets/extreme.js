import {MAX_LENGTHS} from 'domain/schemas';
import {describeReason, generateChain, generatePoints} from './generatePoints';

const FILLER =
  ' The estimate depends on the weather, the delivery date and whatever the survey finds behind the kitchen wall.';

/** Returns `opening` padded to exactly `length` characters. */
const padText = (opening, length) => `${opening.padEnd(length - 1, FILLER)}.`;

const UNBROKEN_URL = `https://example.com/${'renovationestimate'.repeat(10)}`;

const longestText = {
  id: 'longest-text',
  title: padText('Longest text: renovate or move?', MAX_LENGTHS.title),
  points: {
    root: {
      text: padText('Longest root.', MAX_LENGTHS.pointText),
      notes: padText('Longest root notes.', MAX_LENGTHS.notes),
    },
    longest: {
      text: padText('Longest point.', MAX_LENGTHS.pointText),
      sourceCaption: padText('Longest source.', MAX_LENGTHS.sourceCaption),
      notes: padText('Longest notes.', MAX_LENGTHS.notes),
      importance: 5,
      supports: ['root'],
    },
    url: {
      text: UNBROKEN_URL,
      sourceCaption: UNBROKEN_URL,
      notes: UNBROKEN_URL,
      importance: 4,
      supports: ['root'],
    },
    emoji: {text: 'More room 🏡🌳🐕👨‍👩‍👧‍👦🇵🇹👍🏽', supports: ['root']},
    japanese: {
      text: '引っ越すと通勤時間が毎日一時間長くなり、家族と過ごす時間が減ってしまう',
      sourceCaption: '鉄道の時刻表',
      importance: 4,
      opposes: ['root'],
    },
    arabic: {
      text: 'تكلفة التجديد أعلى من الميزانية التي خططنا لها هذا العام',
      sourceCaption: 'عرض سعر المقاول',
      opposes: ['root'],
    },
    lineBreaks: {
      text: 'Three lines\nwith breaks\n\nand an empty one',
      importance: 1,
      opposes: ['root'],
    },
    unattached: {text: padText('Longest unattached.', MAX_LENGTHS.pointText)},
  },
  tasks: [
    {text: padText('Longest task.', MAX_LENGTHS.taskText), pointKey: 'longest'},
    {text: UNBROKEN_URL, pointKey: 'url'},
    {text: padText('Longest done task.', MAX_LENGTHS.taskText), isDone: true},
  ],
  decision: {
    choice: padText('Longest choice.', MAX_LENGTHS.choice),
    rationale: padText('Longest rationale.', MAX_LENGTHS.rationale),
    reviewNotes: padText('Longest review.', MAX_LENGTHS.reviewNotes),
    daysAgo: 40,
    reviewDaysAgo: 10,
    contributors: {
      longest: {kind: 'objection', importance: 2},
      removed: {
        text: padText('Longest removed point.', MAX_LENGTHS.pointText),
        kind: 'support',
        importance: 5,
      },
    },
  },
};

const twelveLevels = {
  id: 'twelve-levels',
  title: 'Twelve levels deep',
  daysAgo: 1,
  points: generateChain(12, level => `Level ${level}.${FILLER}`),
};

const fortyReasons = {
  id: 'forty-reasons',
  title: 'Forty reasons',
  daysAgo: 2,
  points: generatePoints('reason', 40, number => ({
    text: `Reason ${number} of forty`,
    ...describeReason(number, 'root'),
  })),
  tasks: Array.from({length: 40}, (_, index) => ({
    text: `Check reason ${index + 1}`,
    pointKey: `reason${index + 1}`,
    isDone: index % 4 === 3,
  })),
};

const sixParents = {
  id: 'six-parents',
  title: 'One point with six parents',
  daysAgo: 400,
  points: {
    ...generatePoints('parent', 6, number => ({
      text: `Parent ${number}`,
      ...describeReason(number, 'root'),
    })),
    shared: {
      text: 'Evidence shared by six points',
      supports: ['parent1', 'parent2', 'parent3', 'parent4'],
      opposes: ['parent5', 'parent6'],
    },
    detail: {text: 'A reason for the shared evidence', supports: ['shared']},
  },
};

export const extreme = [longestText, twelveLevels, fortyReasons, sixParents];
