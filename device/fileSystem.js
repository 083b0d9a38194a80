import { Directory, File, FileMode, Paths } from 'expo-file-system';

// `Paths.join` leaves `[`, `]` and `|` unescaped, and Android's `java.net.URI` rejects them.
// The URI of a directory ends in a slash on both platforms.
const resolveUri = (directory, relativePath) =>
  directory.uri + relativePath.split('/').map(encodeURIComponent).join('/');

// iOS may report a name in decomposed Unicode, whatever form it was created in.
const getEntryName = (entry) => entry.name.normalize('NFC');

const describeFile = (file) => ({
  name: getEntryName(file),
  uri: file.uri,
  size: file.size,
  modifiedAtMs: file.lastModified,
});

/**
 * Local files by URI. A URI is percent-encoded, so build it with `getDocumentUri` or `getCacheUri`
 * and read a name with `getFileInfo`. Only `moveFile` is asynchronous.
 */
export const fileSystem = {
  getDocumentUri: (relativePath) => resolveUri(Paths.document, relativePath),
  getCacheUri: (relativePath) => resolveUri(Paths.cache, relativePath),

  /** Returns `{ size, readBytes(offset, length), close }`. A read stops at the end of the file. */
  openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    const { size } = handle;
    function readBytes(offset, length) {
      if (offset >= size) return new Uint8Array(0);
      handle.offset = offset;
      return handle.readBytes(Math.min(length, size - offset));
    }
    return { size, readBytes, close: () => handle.close() };
  },

  /**
   * Creates or empties the file, with its directories, and returns `{ writeBytes(bytes), close }`.
   * `bytes` must be a Uint8Array, and may be a view of a larger buffer.
   */
  openWriter(uri) {
    const file = new File(uri);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { writeBytes: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
  },

  /** Returns `{ name, uri, size, modifiedAtMs }`, or null if there is no such file. */
  getFileInfo(uri) {
    const file = new File(uri);
    return file.exists ? describeFile(file) : null;
  },

  /** Returns `{ name, uri, isDirectory }` for each entry. A missing directory has none. */
  listDirectory(uri) {
    const directory = new Directory(uri);
    const entries = directory.exists ? directory.list() : [];
    return entries.map((entry) => ({
      name: getEntryName(entry),
      uri: entry.uri,
      isDirectory: entry instanceof Directory,
    }));
  },

  /** Moves a file, creating the destination's directories and replacing a file there. */
  async moveFile(sourceUri, destinationUri) {
    // `File.parentDirectory` would decode the characters that `resolveUri` escaped.
    new Directory(destinationUri, '..').create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(new File(destinationUri), { overwrite: true });
  },

  /** Deletes a file, or a directory with its contents, if it exists. */
  deletePath(uri) {
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },
};
