import {buildRecords} from './buildRecords';
import {extreme} from './extreme';
import {fourDayWeek} from './fourDayWeek';
import {describeReason, generateChain, generatePoints} from './generatePoints';
import {lisbon} from './lisbon';
import {washer} from './washer';

const MANY_QUESTION_COUNT = 300;
const CHAIN_DEPTH = 10000;

const eBike = {
  id: 'e-bike',
  title: 'Buy an e-bike',
  points: {
    commute: {
      text: 'The commute would take 20 minutes',
      importance: 4,
      supports: ['root'],
    },
  },
  tasks: [{text: 'Book a test ride', pointKey: 'commute'}],
};

const describeNumberedQuestion = (_, index) => ({
  id: `question-${index + 1}`,
  title: `Accept proposal ${index + 1}?`,
  daysAgo: index * 2,
  points: generatePoints('reason', (index + 4) % 7, number => ({
    text: `Cost estimate ${number} for proposal ${index + 1}`,
    ...describeReason(index + number, 'root'),
  })),
  tasks: index % 3 === 0 ? [{text: 'Ask for a second estimate'}] : [],
});

const DATASETS = {
  sample: () => [washer, lisbon, fourDayWeek],
  single: () => [eBike],
  extreme: () => extreme,
  many: () =>
    Array.from({length: MANY_QUESTION_COUNT}, describeNumberedQuestion),
  chain: () => [
    {
      id: 'chain',
      title: 'A chain 10,000 deep',
      points: generateChain(CHAIN_DEPTH, level => `Step ${level}`),
    },
  ],
};

/** Returns the record set of the dataset `name`, dated relative to `now`. */
export const buildDataset = (name, now) => {
  if (!(name in DATASETS)) {
    const names = Object.keys(DATASETS).join(', ');
    throw new Error(`Unknown dataset "${name}"; expected one of ${names}`);
  }
  return buildRecords(DATASETS[name](), now);
};
