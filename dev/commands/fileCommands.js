// What the commands that import a file from disk share.
import fs from 'node:fs';
import path from 'node:path';

import { openServices } from '../../services/openServices';
import { getUserMessage } from '../../utils/messages';
import { createNodeAdapters } from '../standIns/createNodeAdapters';

/** Resolves a path against the directory that npm was started in. */
export const resolveArgumentPath = (filePath) => path.resolve(process.env.INIT_CWD ?? '.', filePath);

/** Imports the file into in-memory services, and resolves to `{ adapters, services }` with the import's result. */
export async function importLocalFile(filePath, options) {
  const adapters = createNodeAdapters();
  const services = await openServices(adapters);
  const file = { uri: adapters.fileSystem.getCacheUri('input'), name: path.basename(filePath) };
  adapters.fileSystem.writeFile(file.uri, new Uint8Array(fs.readFileSync(filePath)));
  return { adapters, services, ...(await services.imports.importFile(file, options)) };
}

/** Prints the user's message for `error` to standard error, and sets the exit code to 1. */
export function reportFailure(error) {
  console.error(error.name === 'AppError' ? getUserMessage(error) : error.message);
  process.exitCode = 1;
}
