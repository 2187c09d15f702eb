export {
  BACKUP_MIME_TYPE,
  getBackupFileName,
  getQuestionBackupFileName,
  MAX_BACKUP_BYTE_COUNT,
} from './backup/format';
export {parseBackup, parseBackupInSteps} from './backup/parser';
export {serializeBackup} from './backup/serializer';
export {planRestore, RestoreStatus} from './backup/restorePlan';
export {buildRestoreRecords} from './backup/restoreRecords';
