import {parseBackup, serializeBackup} from 'domain/backup';
import {
  buildArgumentMap,
  buildRecordSet,
  createObjectionLink,
  createSupportLink,
} from '../support/builders';
import {sortRecordSet} from '../support/recordSets';

export const EXPORTED_AT = '2026-03-04T05:06:07.000Z';

export const formatCopyTitle = title => `${title} (from backup)`;

/** Has every record type, a shared point and a deleted contributor. */
export const buildWasherMap = () =>
  buildArgumentMap({
    question: {id: 'washer', title: 'Repair the washer?'},
    points: [
      {id: 'root'},
      {id: 'cost', sourceCaption: 'Café receipt', notes: 'About €180\n😀'},
      {id: 'age'},
      {id: 'quote'},
      {id: 'sales'},
    ],
    links: [
      createSupportLink('cost', 'root'),
      createObjectionLink('age', 'root'),
      createSupportLink('quote', 'cost'),
      createObjectionLink('quote', 'age'),
    ],
    tasks: [
      {id: 'ask', pointId: 'quote'},
      {id: 'compare', status: 'done'},
      {id: 'measure', isPointRemoved: true},
    ],
    decision: {
      reviewDueDate: '2026-06-01',
      contributorSnapshot: [
        {pointId: 'cost', text: 'cost', kind: 'support', importance: 3},
        {pointId: 'deleted', text: 'noise', kind: 'objection', importance: 1},
      ],
    },
  });

export const buildLisbonMap = () =>
  buildArgumentMap({
    question: {id: 'lisbon', title: 'Move to Lisbon?'},
    points: [{id: 'lisbon-root'}, {id: 'rent'}],
    links: [createObjectionLink('rent', 'lisbon-root')],
  });

export const buildLibrary = () =>
  buildRecordSet(buildWasherMap(), buildLisbonMap());

/** The result of `parseBackup` for a backup of `buildLibrary()`. */
export const buildExpectedBackup = () => ({
  exportedAt: EXPORTED_AT,
  records: sortRecordSet(buildLibrary()),
});

export const createBackupText = (records = buildLibrary()) =>
  serializeBackup(records, EXPORTED_AT).join('');

/** Returns the library's backup text after `mutateFile` changed its JSON. */
export const editBackupText = mutateFile => {
  const file = JSON.parse(createBackupText());
  mutateFile(file);
  return JSON.stringify(file);
};

/** Returns the error that `parseBackup` throws for `text`, or null. */
export const getParseError = text => {
  try {
    parseBackup(text);
    return null;
  } catch (error) {
    return error;
  }
};
