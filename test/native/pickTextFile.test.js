import {Buffer} from 'buffer';
import {ErrorCode} from 'domain/errorCodes';
import {createNativeFileService} from 'services/files/nativeFileService';
import {CHUNK_BYTE_COUNT} from 'services/files/readTextInChunks';
import {
  createCancellationError,
  pick,
  releaseSecureAccess,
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

const DOCUMENT_URI = 'content://documents/1';

const selectDocument = (text, metadata) => {
  const bytes = Buffer.from(text);
  entries.set(DOCUMENT_URI, bytes);
  pick.mockResolvedValue([
    {uri: DOCUMENT_URI, name: 'backup.json', size: bytes.length, ...metadata},
  ]);
};

const pickTextFile = (maxByteCount = Infinity) =>
  createNativeFileService().pickTextFile({maxByteCount});

test("resolves with the file's name and text", async () => {
  selectDocument('{"title": "決める"}');

  expect(await pickTextFile()).toEqual({
    fileName: 'backup.json',
    text: '{"title": "決める"}',
  });
});

test('reads an empty file', async () => {
  selectDocument('');

  expect((await pickTextFile()).text).toBe('');
});

test.each([0, 1, 2, 3, 4])(
  'keeps a 4-byte character with %i bytes before the chunk limit',
  async byteCount => {
    const prefixLength = CHUNK_BYTE_COUNT - byteCount;
    selectDocument(`${'a'.repeat(prefixLength)}😀é`);

    const {text} = await pickTextFile();

    expect(text.slice(prefixLength)).toBe('😀é');
  },
);

test('reads a large file one chunk at a time', async () => {
  selectDocument('a'.repeat(2 * CHUNK_BYTE_COUNT + 1));
  const readFileChunk = jest.spyOn(FileSystem, 'readFileChunk');

  await pickTextFile();

  const lengths = readFileChunk.mock.calls.map(([, , length]) => length);
  expect(Math.max(...lengths)).toBe(CHUNK_BYTE_COUNT);
});

test('resolves with null when the user cancels', async () => {
  pick.mockRejectedValue(createCancellationError());

  expect(await pickTextFile()).toBeNull();
});

test('rejects when the dialog fails', async () => {
  pick.mockRejectedValue(new Error('Current activity is null'));

  await expect(pickTextFile()).rejects.toThrow('Current activity is null');
});

test('accepts a file of exactly maxByteCount', async () => {
  selectDocument('1234');

  expect((await pickTextFile(4)).text).toBe('1234');
});

test('refuses a larger file before copying it', async () => {
  selectDocument('12345');
  const copyFile = jest.spyOn(FileSystem, 'cp');

  await expect(pickTextFile(4)).rejects.toMatchObject({
    code: ErrorCode.FILE_TOO_LARGE,
  });

  expect(copyFile).not.toHaveBeenCalled();
});

test('refuses a larger file of unreported size before reading it', async () => {
  selectDocument('12345', {size: null});
  const readFileChunk = jest.spyOn(FileSystem, 'readFileChunk');

  await expect(pickTextFile(4)).rejects.toMatchObject({
    code: ErrorCode.FILE_TOO_LARGE,
  });

  expect(readFileChunk).not.toHaveBeenCalled();
});

test('removes only the temporary copy', async () => {
  selectDocument('text');

  await pickTextFile();

  expect([...entries.keys()]).toEqual([DOCUMENT_URI]);
});

test('removes the temporary copy when reading fails', async () => {
  selectDocument('text');
  jest.spyOn(FileSystem, 'readFileChunk').mockRejectedValue(new Error('EIO'));

  await expect(pickTextFile()).rejects.toThrow('EIO');

  expect(listCachePaths()).toEqual([]);
});

test('releases access to a refused document', async () => {
  selectDocument('12345');

  await expect(pickTextFile(4)).rejects.toThrow();

  expect(releaseSecureAccess).toHaveBeenCalledWith([DOCUMENT_URI]);
});
