import {
  errorCodes,
  pick,
  releaseSecureAccess,
  saveDocuments,
} from '@react-native-documents/picker';
import {Share} from 'react-native';
import {FileSystem} from 'react-native-file-access';
import {AppError, ErrorCode} from 'domain/errorCodes';
import {readTextInChunks} from './readTextInChunks';
import {runInTemporaryDirectory} from './temporaryDirectory';

/** Resolves with the dialog's document, or null when the user cancels. */
const waitForDocument = async dialogResult => {
  try {
    const [document] = await dialogResult;
    return document;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
};

const assertFileSize = (byteCount, maxByteCount) => {
  if (byteCount > maxByteCount) {
    throw new AppError(
      ErrorCode.FILE_TOO_LARGE,
      `File size ${byteCount} exceeds maxByteCount ${maxByteCount}`,
      {byteCount, maxByteCount},
    );
  }
};

const convertPathToUri = path =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

// A document provider's stream may have no size and no random access, so the
// document is read from a local copy.
const readDocument = (uri, maxByteCount) =>
  runInTemporaryDirectory(async directoryPath => {
    const path = `${directoryPath}/document`;
    await FileSystem.cp(uri, path);
    const {size} = await FileSystem.stat(path);
    assertFileSize(size, maxByteCount);
    return readTextInChunks(path, size);
  });

/** Resolves with `{fileName, text}`, or null when the user cancels. */
const pickTextFile = async ({maxByteCount}) => {
  // The default mode copies the file on iOS before its size is known. There is
  // no type filter because Android providers report various types for JSON.
  const document = await waitForDocument(pick({mode: 'open'}));
  if (document === null) {
    return null;
  }
  try {
    assertFileSize(document.size ?? 0, maxByteCount);
    const text = await readDocument(document.uri, maxByteCount);
    return {fileName: document.name ?? '', text};
  } finally {
    await releaseSecureAccess([document.uri]);
  }
};

/**
 * Resolves with true once the file is written, or false when the user cancels.
 * `fileName` has no path separator, and no chunk ends inside a surrogate pair.
 */
const saveTextFile = ({fileName, mimeType, textChunks}) =>
  runInTemporaryDirectory(async directoryPath => {
    // iOS names the saved file after its source file.
    const path = `${directoryPath}/${fileName}`;
    // On iOS appendFile does not create the file.
    await FileSystem.writeFile(path, '');
    for (const textChunk of textChunks) {
      await FileSystem.appendFile(path, textChunk);
    }
    const document = await waitForDocument(
      saveDocuments({
        sourceUris: [convertPathToUri(path)],
        fileName,
        mimeType,
        copy: true,
      }),
    );
    if (document?.error) {
      throw new Error(`Failed to save ${fileName}: ${document.error}`);
    }
    return document !== null;
  });

/** Opens the share sheet. Android does not report whether the user shared. */
const shareText = async ({title, text}) => {
  // Android takes the subject from `title`, iOS from `subject`.
  await Share.share({title, message: text}, {subject: title});
};

export const createNativeFileService = () => ({
  pickTextFile,
  saveTextFile,
  shareText,
});
