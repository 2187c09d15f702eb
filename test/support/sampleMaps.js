import {serializeBackup} from 'domain/backup';
import {
  buildArgumentMap,
  buildRecordSet,
  createObjectionLink,
  createSupportLink,
} from './builders';

export const WASHER = 'Repair the washer?';
export const COST = 'Repair costs less';
export const QUOTE = 'Quote of 180 euros';
export const WASTE = 'Less waste';
export const AGE = 'It is eleven years old';
export const DELIVERY = 'Delivery takes a week';
export const COST_NOTES = 'Labor is not included';

export const CALL_TASK = 'Call the shop';
export const MEASURE_TASK = 'Measure the doorway';
export const RECEIPT_TASK = 'Find the receipt';

export const LISBON = 'Move to Lisbon?';
export const RENT = 'Rent costs more';

export const CHOICE = 'Repair it once more';

/**
 * WASHER                 tasks: MEASURE_TASK has no point
 *   +4 COST              RECEIPT_TASK, done
 *      +5 QUOTE          CALL_TASK
 *   +2 WASTE
 *   −5 AGE
 * DELIVERY is unattached. `extraLinks` are added to these.
 */
export const buildWasherMap = ({extraLinks = [], ...overrides} = {}) =>
  buildArgumentMap({
    question: {id: 'washer'},
    points: [
      {id: 'root', text: WASHER},
      {
        id: 'cost',
        text: COST,
        importance: 4,
        sourceCaption: 'parts catalogue',
        notes: COST_NOTES,
      },
      {id: 'quote', text: QUOTE, importance: 5},
      {id: 'waste', text: WASTE, importance: 2},
      {id: 'age', text: AGE, importance: 5},
      {id: 'delivery', text: DELIVERY, importance: 1},
    ],
    links: [
      createSupportLink('cost', 'root'),
      createSupportLink('quote', 'cost'),
      createSupportLink('waste', 'root'),
      createObjectionLink('age', 'root'),
      ...extraLinks,
    ],
    tasks: [
      {id: 'call', text: CALL_TASK, pointId: 'quote'},
      {id: 'measure', text: MEASURE_TASK},
      {id: 'receipt', text: RECEIPT_TASK, pointId: 'cost', status: 'done'},
    ],
    ...overrides,
  });

/** The washer map in which QUOTE is also an objection to AGE. */
export const buildSharedQuoteMap = overrides =>
  buildWasherMap({
    extraLinks: [createObjectionLink('quote', 'age')],
    ...overrides,
  });

export const WASHER_SNAPSHOT = [
  {pointId: 'cost', text: COST, kind: 'support', importance: 4},
  {pointId: 'waste', text: WASTE, kind: 'support', importance: 2},
  {pointId: 'age', text: AGE, kind: 'objection', importance: 5},
];

/** The washer map with a decision that was recorded on its current reasons. */
export const buildDecidedMap = decision =>
  buildWasherMap({
    decision: {
      choice: CHOICE,
      contributorSnapshot: WASHER_SNAPSHOT,
      ...decision,
    },
  });

/** It was edited after the washer map. */
export const buildLisbonMap = overrides =>
  buildArgumentMap({
    question: {id: 'lisbon', updatedAt: '2025-03-01T12:00:00.000Z'},
    points: [
      {id: 'lisbon-root', text: LISBON},
      {id: 'rent', text: RENT},
    ],
    links: [createObjectionLink('rent', 'lisbon-root')],
    ...overrides,
  });

export const serializeMaps = (...argumentMaps) =>
  serializeBackup(
    buildRecordSet(...argumentMaps),
    '2025-04-01T12:00:00.000Z',
  ).join('');
