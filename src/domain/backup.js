export {
  BACKUP_MIME_TYPE,
  getBackupFileName,
  getQuestionBackupFileName,
  MAX_BACKUP_BYTE_COUNT,
} from './backupFormat';
export {parseBackup} from './backupParser';
export {serializeBackup} from './backupSerializer';
export {planRestore, RestoreStatus} from './restorePlan';
export {buildRestoreRecords} from './restoreRecords';
