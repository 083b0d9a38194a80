const DOCUMENT_URI = 'file:///documents/';
const CACHE_URI = 'file:///cache/';

function concatenateChunks(chunks) {
  const bytes = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

const getBaseName = (uri) => uri.slice(uri.lastIndexOf('/') + 1);
const toDirectoryPrefix = (uri) => (uri.endsWith('/') ? uri : `${uri}/`);

/** Stands in for `device/fileSystem.js`, and adds `readFile`, `writeFile` and `listUris` for tests. */
export function createMemoryFileSystem() {
  const filesByUri = new Map();

  const listUris = (prefix = '') => [...filesByUri.keys()].filter((uri) => uri.startsWith(prefix));
  const writeFile = (uri, bytes) => filesByUri.set(uri, { chunks: [bytes], modifiedAtMs: Date.now() });

  function readFile(uri) {
    const file = filesByUri.get(uri);
    if (!file) throw new Error(`ENOENT: no file at ${uri}`);
    if (file.chunks.length > 1) file.chunks = [concatenateChunks(file.chunks)];
    return file.chunks[0];
  }

  return {
    readFile,
    writeFile,
    listUris,
    getDocumentUri: (relativePath) => DOCUMENT_URI + relativePath,
    getCacheUri: (relativePath) => CACHE_URI + relativePath,

    openReader(uri) {
      const bytes = readFile(uri);
      return {
        size: bytes.length,
        readBytes: (offset, length) => bytes.slice(offset, offset + length),
        close() {},
      };
    },

    openWriter(uri) {
      writeFile(uri, new Uint8Array(0));
      const file = filesByUri.get(uri);
      return { writeBytes: (bytes) => file.chunks.push(new Uint8Array(bytes)), close() {} };
    },

    getFileInfo(uri) {
      const file = filesByUri.get(uri);
      return file
        ? { name: getBaseName(uri), uri, size: readFile(uri).length, modifiedAtMs: file.modifiedAtMs }
        : null;
    },

    listDirectory(uri) {
      const prefix = toDirectoryPrefix(uri);
      const names = new Set(listUris(prefix).map((fileUri) => fileUri.slice(prefix.length).split('/')[0]));
      return [...names].map((name) => ({
        name,
        uri: prefix + name,
        isDirectory: !filesByUri.has(prefix + name),
      }));
    },

    async moveFile(sourceUri, destinationUri) {
      writeFile(destinationUri, readFile(sourceUri));
      filesByUri.delete(sourceUri);
    },

    deletePath(uri) {
      [uri, ...listUris(toDirectoryPrefix(uri))].forEach((fileUri) => filesByUri.delete(fileUri));
    },
  };
}
