import { EXPORT_FORMATS, ZIP_MIME_TYPE } from '../../data/exportFormats';

const ROOT_PATH = 'exports';
// A path can come from an opened database file, so it must not lead out of the root.
const FILE_PATH_PATTERN = /^exports\/([\w-]+)\/[^/\\.][^/\\]*$/;

const getDirectoryName = (filePath) => FILE_PATH_PATTERN.exec(filePath ?? '')?.[1];

/** Keeps each exported file in a directory of its own, so that it has the name that the user chose. */
export function createExportFileStore({ fileSystem, createId }) {
  const unfinishedDirectoryNames = new Set();

  function findFile({ filePath, format }) {
    const info = getDirectoryName(filePath) && fileSystem.getFileInfo(fileSystem.getDocumentUri(filePath));
    if (!info) return null;
    const mimeType = filePath.endsWith('.zip') ? ZIP_MIME_TYPE : EXPORT_FORMATS[format]?.mimeType;
    return { uri: info.uri, size: info.size, mimeType };
  }

  /** Awaits `writeContent(directoryPath)` for a new directory, which is deleted if that rejects. */
  async function writeDirectory(writeContent) {
    const name = createId();
    const directoryPath = `${ROOT_PATH}/${name}`;
    unfinishedDirectoryNames.add(name);
    try {
      return await writeContent(directoryPath);
    } catch (error) {
      fileSystem.deletePath(fileSystem.getDocumentUri(directoryPath));
      throw error;
    } finally {
      unfinishedDirectoryNames.delete(name);
    }
  }

  /** Deletes every finished directory that none of the jobs of `listJobs()` refers to. */
  async function deleteOrphanedFiles(listJobs) {
    // Listed before the jobs, so that a job that finishes in between keeps its file.
    const entries = fileSystem
      .listDirectory(fileSystem.getDocumentUri(ROOT_PATH))
      .filter(({ name }) => !unfinishedDirectoryNames.has(name));
    const usedNames = new Set((await listJobs()).map(({ filePath }) => getDirectoryName(filePath)));
    for (const { name, uri } of entries) if (!usedNames.has(name)) fileSystem.deletePath(uri);
  }

  return { findFile, writeDirectory, deleteOrphanedFiles };
}
