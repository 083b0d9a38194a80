import { Directory, File, FileMode, Paths } from 'expo-file-system';

const describeFile = (file) => ({
  name: file.name,
  uri: file.uri,
  size: file.size,
  modifiedAtMs: file.lastModified,
});

function createParentDirectory(file) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

/** Local files by URI. Only `moveFile` is asynchronous. */
export const fileSystem = {
  getDocumentUri: (relativePath) => Paths.join(Paths.document, ...relativePath.split('/')),
  getCacheUri: (relativePath) => Paths.join(Paths.cache, ...relativePath.split('/')),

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

  /** Creates or empties the file, with its directories, and returns `{ writeBytes(bytes), close }`. */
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
      name: entry.name,
      uri: entry.uri,
      isDirectory: entry instanceof Directory,
    }));
  },

  /** Moves a file, creating the destination's directories and replacing a file there. */
  async moveFile(sourceUri, destinationUri) {
    const destination = new File(destinationUri);
    createParentDirectory(destination);
    await new File(sourceUri).move(destination, { overwrite: true });
  },

  /** Deletes a file, or a directory with its contents, if it exists. */
  deletePath(uri) {
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },
};
