import {parseBackup} from 'domain/backup';
import {buildDataset} from '../../dev/datasets';
import {sortRecordSet} from '../support/recordSets';
import {createBackupText, EXPORTED_AT} from './backupFixtures';

test.each(['sample', 'single', 'extreme', 'many', 'chain'])(
  'the preview dataset "%s" is a valid backup',
  name => {
    const records = buildDataset(name, new Date(EXPORTED_AT));

    expect(parseBackup(createBackupText(records)).records).toEqual(
      sortRecordSet(records),
    );
  },
);
