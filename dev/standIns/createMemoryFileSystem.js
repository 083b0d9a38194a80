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

const encodePath = (relativePath) => relativePath.split('/').map(encodeURIComponent).join('/');
const getBaseName = (uri) => decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1)).normalize('NFC');
const toDirectoryPrefix = (uri) => (uri.endsWith('/') ? uri : `${uri}/`);

/** Returns `methods` with a `close`, after which they throw, as a native file handle does. */
function createHandle(uri, methods) {
  let isClosed = false;
  const guardMethod =
    (method) =>
    (...parameters) => {
      if (isClosed) throw new Error(`the handle of ${uri} is closed`);
      return method(...parameters);
    };
  return {
    ...Object.fromEntries(Object.entries(methods).map(([name, method]) => [name, guardMethod(method)])),
    close() {
      isClosed = true;
    },
  };
}

/**
 * Stands in for `device/fileSystem.js`, with percent-encoded URIs as on a phone. It adds `readFile`,
 * `writeFile` and `listUris` for tests.
 */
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
    getDocumentUri: (relativePath) => DOCUMENT_URI + encodePath(relativePath),
    getCacheUri: (relativePath) => CACHE_URI + encodePath(relativePath),

    openReader(uri) {
      const bytes = readFile(uri);
      const readBytes = (offset, length) => bytes.slice(offset, offset + length);
      return { size: bytes.length, ...createHandle(uri, { readBytes }) };
    },

    openWriter(uri) {
      writeFile(uri, new Uint8Array(0));
      const file = filesByUri.get(uri);
      function writeBytes(bytes) {
        // `instanceof` fails across Jest's realms.
        if (bytes[Symbol.toStringTag] !== 'Uint8Array') throw new TypeError('bytes is not a Uint8Array');
        file.chunks.push(new Uint8Array(bytes));
      }
      return createHandle(uri, { writeBytes });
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
        name: getBaseName(name),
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
