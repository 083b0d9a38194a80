import { descending, sort } from 'd3-array';

import { readBackupHeader } from '../../formats/backup/readBackup';
import { toSafeFileName } from '../../utils/toSafeFileName';

const SAVED_DIRECTORY = 'databases/saved';
const RESTORE_POINT_DIRECTORY = 'databases/restore-points';
const PARTIAL_DIRECTORY = 'databases/partial';
const MIME_TYPE = 'application/json';

const getDirectory = (isRestorePoint) => (isRestorePoint ? RESTORE_POINT_DIRECTORY : SAVED_DIRECTORY);

/**
 * The database files on the device. A file is `{ name, uri, size, mimeType, isRestorePoint, savedAt,
 * recordCounts }`; `recordCounts` is null if its header cannot be read.
 */
export function createBackupStore({ fileSystem, createId }) {
  /** Resolves to `readContent(reader)` for the file at `uri`, which is then closed. */
  async function readFile(uri, readContent) {
    const reader = fileSystem.openReader(uri);
    try {
      return await readContent(reader);
    } finally {
      reader.close();
    }
  }

  async function describeFile(uri, isRestorePoint) {
    const { name, size, modifiedAtMs } = fileSystem.getFileInfo(uri);
    // A damaged file stays listed, so that it can be deleted; opening it gives the cause.
    const { savedAt, recordCounts } = await readFile(uri, readBackupHeader).catch(() => ({
      savedAt: new Date(modifiedAtMs).toISOString(),
      recordCounts: null,
    }));
    return { name, uri, size, mimeType: MIME_TYPE, isRestorePoint, savedAt, recordCounts };
  }

  function findUnusedUri(directory, baseName) {
    const fileName = toSafeFileName(baseName, 'json');
    for (let number = 1; ; number += 1) {
      const name = number === 1 ? fileName : fileName.replace(/\.json$/, ` (${number}).json`);
      const uri = fileSystem.getDocumentUri(`${directory}/${name}`);
      if (!fileSystem.getFileInfo(uri)) return uri;
    }
  }

  /** Awaits `writeContent(writer)` on a partial file, and only then gives the file its name. */
  async function createFile({ baseName, isRestorePoint = false }, writeContent) {
    const partialUri = fileSystem.getDocumentUri(`${PARTIAL_DIRECTORY}/${createId()}`);
    try {
      const writer = fileSystem.openWriter(partialUri);
      try {
        await writeContent(writer);
      } finally {
        writer.close();
      }
      const uri = findUnusedUri(getDirectory(isRestorePoint), baseName);
      await fileSystem.moveFile(partialUri, uri);
      return await describeFile(uri, isRestorePoint);
    } catch (error) {
      fileSystem.deletePath(partialUri);
      throw error;
    }
  }

  /** Returns the saved files and the restore points, the latest first. */
  async function listFiles() {
    const files = [];
    for (const isRestorePoint of [false, true]) {
      for (const { uri } of fileSystem.listDirectory(
        fileSystem.getDocumentUri(getDirectory(isRestorePoint)),
      )) {
        files.push(await describeFile(uri, isRestorePoint));
      }
    }
    return sort(files, (first, second) => descending(first.savedAt, second.savedAt));
  }

  return {
    readFile,
    createFile,
    listFiles,
    deletePartialFiles: () => fileSystem.deletePath(fileSystem.getDocumentUri(PARTIAL_DIRECTORY)),
  };
}
