import fs from 'node:fs';
import path from 'node:path';

/** Stands in for `device/fileSystem.js` on disk, below `rootDirectory`. A URI is an absolute path. */
export function createNodeFileSystem(rootDirectory) {
  const createParentDirectory = (uri) => fs.mkdirSync(path.dirname(uri), { recursive: true });

  return {
    getDocumentUri: (relativePath) => path.join(rootDirectory, 'documents', relativePath),
    getCacheUri: (relativePath) => path.join(rootDirectory, 'cache', relativePath),

    openReader(uri) {
      const descriptor = fs.openSync(uri, 'r');
      const { size } = fs.fstatSync(descriptor);
      function readBytes(offset, length) {
        const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
        fs.readSync(descriptor, bytes, 0, bytes.length, offset);
        return bytes;
      }
      return { size, readBytes, close: () => fs.closeSync(descriptor) };
    },

    openWriter(uri) {
      createParentDirectory(uri);
      const descriptor = fs.openSync(uri, 'w');
      return {
        writeBytes: (bytes) => fs.writeFileSync(descriptor, bytes),
        close: () => fs.closeSync(descriptor),
      };
    },

    getFileInfo(uri) {
      const stats = fs.statSync(uri, { throwIfNoEntry: false });
      return stats?.isFile()
        ? { name: path.basename(uri), uri, size: stats.size, modifiedAtMs: stats.mtimeMs }
        : null;
    },

    listDirectory(uri) {
      const entries = fs.existsSync(uri) ? fs.readdirSync(uri, { withFileTypes: true }) : [];
      return entries.map((entry) => ({
        name: entry.name,
        uri: path.join(uri, entry.name),
        isDirectory: entry.isDirectory(),
      }));
    },

    async moveFile(sourceUri, destinationUri) {
      createParentDirectory(destinationUri);
      fs.renameSync(sourceUri, destinationUri);
    },

    deletePath: (uri) => fs.rmSync(uri, { recursive: true, force: true }),
  };
}
