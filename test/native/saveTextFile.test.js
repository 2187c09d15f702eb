import {fileURLToPath} from 'url';
import {createNativeFileService} from 'services/files/nativeFileService';
import {
  createCancellationError,
  saveDocuments,
} from './support/documentPickerMock';
import {FileSystem, entries, listCachePaths} from './support/fileAccessMock';

jest.mock('@react-native-documents/picker', () =>
  require('./support/documentPickerMock'),
);
jest.mock('react-native-file-access', () =>
  require('./support/fileAccessMock'),
);

afterEach(() => {
  entries.clear();
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

/** Confirms every dialog, and returns the list that collects the saved files. */
const confirmDialogs = () => {
  const savedFiles = [];
  saveDocuments.mockImplementation(async ({sourceUris: [sourceUri]}) => {
    const path = fileURLToPath(sourceUri);
    const name = path.split('/').at(-1);
    savedFiles.push({name, text: entries.get(path).toString()});
    return [{uri: 'content://documents/1', name, error: null}];
  });
  return savedFiles;
};

const saveTextFile = overrides =>
  createNativeFileService().saveTextFile({
    fileName: 'backup.json',
    mimeType: 'application/json',
    textChunks: ['{}'],
    ...overrides,
  });

test('resolves with true once the file is saved', async () => {
  confirmDialogs();

  expect(await saveTextFile()).toBe(true);
});

test('writes the chunks in order', async () => {
  const savedFiles = confirmDialogs();

  await saveTextFile({textChunks: ['["決める",', '"😀"', ']']});

  expect(savedFiles).toEqual([{name: 'backup.json', text: '["決める","😀"]'}]);
});

test('keeps a file name that has reserved URI characters', async () => {
  const savedFiles = confirmDialogs();

  await saveTextFile({fileName: 'Café #2, 100%?.txt'});

  expect(savedFiles[0].name).toBe('Café #2, 100%?.txt');
});

test('passes the name and type to the dialog', async () => {
  confirmDialogs();

  await saveTextFile({fileName: 'outline.txt', mimeType: 'text/plain'});

  expect(saveDocuments).toHaveBeenCalledWith(
    expect.objectContaining({fileName: 'outline.txt', mimeType: 'text/plain'}),
  );
});

test('resolves with false when the user cancels', async () => {
  saveDocuments.mockRejectedValue(createCancellationError());

  expect(await saveTextFile()).toBe(false);
});

test('rejects when the result has an error field', async () => {
  saveDocuments.mockResolvedValue([{error: 'No output stream found'}]);

  await expect(saveTextFile()).rejects.toThrow('No output stream found');
});

test('opens no dialog when a chunk cannot be written', async () => {
  jest.spyOn(FileSystem, 'appendFile').mockRejectedValue(new Error('ENOSPC'));

  await expect(saveTextFile()).rejects.toThrow('ENOSPC');

  expect(saveDocuments).not.toHaveBeenCalled();
});

test('keeps concurrent saves apart', async () => {
  const savedFiles = confirmDialogs();

  await Promise.all([
    saveTextFile({textChunks: ['a', 'b']}),
    saveTextFile({textChunks: ['1', '2']}),
  ]);

  expect(savedFiles.map(({text}) => text)).toEqual(['ab', '12']);
});

describe('the temporary file', () => {
  test.each([
    ['success', confirmDialogs],
    [
      'cancellation',
      () => saveDocuments.mockRejectedValue(createCancellationError()),
    ],
    ['failure', () => saveDocuments.mockRejectedValue(new Error('EIO'))],
  ])('is removed after %s', async (outcome, configureDialog) => {
    configureDialog();

    await Promise.allSettled([saveTextFile()]);

    expect(saveDocuments).toHaveBeenCalled();
    expect(listCachePaths()).toEqual([]);
  });

  test('does not fail a save when it cannot be removed', async () => {
    confirmDialogs();
    jest.spyOn(FileSystem, 'unlink').mockRejectedValueOnce(new Error('EIO'));

    expect(await saveTextFile()).toBe(true);
  });

  test('is removed by the next save when it was left behind', async () => {
    confirmDialogs();
    jest.spyOn(FileSystem, 'unlink').mockRejectedValueOnce(new Error('EIO'));
    await saveTextFile({fileName: 'first.json'});

    await saveTextFile({fileName: 'second.json'});

    expect(listCachePaths()).toEqual([]);
  });
});
