// A stand-in for react-native-file-access. Where the platforms differ, it has
// the stricter behavior.
import {Buffer} from 'buffer';

export const Dirs = {CacheDir: '/cache'};

/** Buffers by path or content URI. A directory has the value null. */
export const entries = new Map();

export const listCachePaths = () =>
  [...entries.keys()].filter(path => path.startsWith(Dirs.CacheDir));

const getEntry = path => {
  if (!entries.has(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
  return entries.get(path);
};

const createFile = (path, bytes) => {
  getEntry(path.slice(0, path.lastIndexOf('/')));
  entries.set(path, bytes);
};

export const FileSystem = {
  exists: async path => entries.has(path),

  stat: async path => ({size: getEntry(path).length}),

  mkdir: async path => {
    if (entries.has(path)) {
      throw new Error(`EEXIST: ${path}`);
    }
    entries.set(path, null);
  },

  unlink: async path => {
    getEntry(path);
    [...entries.keys()]
      .filter(entryPath => `${entryPath}/`.startsWith(`${path}/`))
      .forEach(entryPath => entries.delete(entryPath));
  },

  cp: async (source, target) => createFile(target, getEntry(source)),

  writeFile: async (path, text) => createFile(path, Buffer.from(text)),

  appendFile: async (path, text) => {
    entries.set(path, Buffer.concat([getEntry(path), Buffer.from(text)]));
  },

  // Android pads a read past the end of the file with NUL.
  readFileChunk: async (path, offset, length, encoding = 'utf8') => {
    const chunk = Buffer.alloc(length);
    getEntry(path).copy(chunk, 0, offset, offset + length);
    return chunk.toString(encoding);
  },
};
