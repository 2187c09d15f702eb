import {FileSystem} from 'react-native-file-access';

export const CHUNK_BYTE_COUNT = 4 * 1024 * 1024;

// UTF-8 encodes a character as one lead byte and up to three of these.
const MAX_CONTINUATION_BYTE_COUNT = 3;
const CONTINUATION_BYTES = /^[\x80-\xbf]*/;

/** Returns the first byte offset at or after `offset` that starts a character. */
const findCharacterBoundary = async (path, offset, byteCount) => {
  if (offset >= byteCount) {
    return byteCount;
  }
  const length = Math.min(MAX_CONTINUATION_BYTE_COUNT, byteCount - offset);
  const base64 = await FileSystem.readFileChunk(path, offset, length, 'base64');
  return offset + global.atob(base64).match(CONTINUATION_BYTES)[0].length;
};

/**
 * Reads a UTF-8 file of `byteCount` bytes. `FileSystem.readFile` holds several
 * copies of a file on Android's Java heap, which a 100 MB backup exhausts.
 */
export const readTextInChunks = async (path, byteCount) => {
  const chunks = [];
  let startOffset = 0;
  while (startOffset < byteCount) {
    const endOffset = await findCharacterBoundary(
      path,
      startOffset + CHUNK_BYTE_COUNT,
      byteCount,
    );
    // The length must be exact: Android pads a short read with NUL.
    const length = endOffset - startOffset;
    chunks.push(await FileSystem.readFileChunk(path, startOffset, length));
    startOffset = endOffset;
  }
  return chunks.join('');
};
