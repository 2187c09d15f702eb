import {all, delay, put, takeEvery} from 'redux-saga/effects';
import {
  BACKUP_MIME_TYPE,
  getBackupFileName,
  getQuestionBackupFileName,
  MAX_BACKUP_BYTE_COUNT,
  parseBackupInSteps,
  planRestore,
  serializeBackup,
} from 'domain/backup';
import {getOutlineFileName, OUTLINE_MIME_TYPE} from 'domain/outline';
import {callDataStore, callFileService, settleRequest} from 'store/sagaEffects';
import {undoOfferWithdrawn} from 'store/undo/undoReducer';
import {
  backupRequested,
  lastBackupRequested,
  outlineFileRequested,
  restorePlanRequested,
  shareRequested,
} from './filesActions';

const LAST_BACKUP_KEY = 'lastBackupAt';
const MAX_BLOCKING_DURATION = 50;

function* readLastBackup() {
  return {lastBackupAt: yield callDataStore('getSetting', LAST_BACKUP_KEY)};
}

function* recordLastBackup(exportedAt) {
  try {
    yield callDataStore('saveSetting', {
      key: LAST_BACKUP_KEY,
      value: exportedAt,
    });
  } catch {
    // The file is written, so the backup succeeded; only its date is not kept.
  }
}

function* saveBackup(questionId) {
  const now = new Date();
  const exportedAt = now.toISOString();
  const fileName = questionId
    ? getQuestionBackupFileName(now)
    : getBackupFileName(now);
  const records = yield callDataStore('exportRecords', {questionId});
  const isSaved = yield callFileService('saveTextFile', {
    fileName,
    mimeType: BACKUP_MIME_TYPE,
    textChunks: serializeBackup(records, exportedAt),
  });
  if (isSaved && !questionId) {
    yield* recordLastBackup(exportedAt);
  }
  return isSaved ? {fileName, exportedAt} : null;
}

/** Parses `text`, and lets the screen update while that takes long. */
function* parseBackupText(text) {
  const steps = parseBackupInSteps(text);
  let resumeTime = Date.now();
  let step = steps.next();
  while (!step.done) {
    if (Date.now() - resumeTime > MAX_BLOCKING_DURATION) {
      yield delay(0);
      resumeTime = Date.now();
    }
    step = steps.next();
  }
  return step.value;
}

function* createRestorePlan() {
  const file = yield callFileService('pickTextFile', {
    maxByteCount: MAX_BACKUP_BYTE_COUNT,
  });
  if (!file) {
    return null;
  }
  const {exportedAt, records} = yield* parseBackupText(file.text);
  // An undo after this point would outdate the plan.
  yield put(undoOfferWithdrawn());
  const storedRecords = yield callDataStore('exportRecords', {
    questionId: null,
  });
  return {
    fileName: file.fileName,
    exportedAt,
    plan: planRestore(records, storedRecords),
  };
}

function* shareText(parameters) {
  yield callFileService('shareText', parameters);
}

function* saveOutlineFile(text) {
  const fileName = getOutlineFileName(new Date());
  const isSaved = yield callFileService('saveTextFile', {
    fileName,
    mimeType: OUTLINE_MIME_TYPE,
    textChunks: [text],
  });
  return isSaved ? fileName : null;
}

export default function* filesSaga() {
  yield all([
    takeEvery(lastBackupRequested.type, settleRequest, readLastBackup),
    takeEvery(backupRequested.type, settleRequest, saveBackup),
    takeEvery(restorePlanRequested.type, settleRequest, createRestorePlan),
    takeEvery(shareRequested.type, settleRequest, shareText),
    takeEvery(outlineFileRequested.type, settleRequest, saveOutlineFile),
  ]);
}
