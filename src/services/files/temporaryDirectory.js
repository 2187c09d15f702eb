import noop from 'lodash-es/noop';
import {Dirs, FileSystem} from 'react-native-file-access';

const DIRECTORY_PATH = `${Dirs.CacheDir}/file-transfer`;

let previousOperation = Promise.resolve();

const removeDirectory = async () => {
  if (await FileSystem.exists(DIRECTORY_PATH)) {
    await FileSystem.unlink(DIRECTORY_PATH);
  }
};

const runOperation = async operation => {
  // The directory survives a process that was killed during an operation.
  await removeDirectory();
  await FileSystem.mkdir(DIRECTORY_PATH);
  try {
    return await operation(DIRECTORY_PATH);
  } finally {
    // A failed removal must not replace the result. The next run repeats it.
    await removeDirectory().catch(noop);
  }
};

/**
 * Calls `operation` with the path of an empty directory, which is removed
 * afterwards. Operations share the path, so they run one at a time.
 */
export const runInTemporaryDirectory = operation => {
  const result = previousOperation.then(() => runOperation(operation));
  previousOperation = result.then(noop, noop);
  return result;
};
