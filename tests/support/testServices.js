import { createNodeAdapters } from '../../dev/standIns/createNodeAdapters';
import { openServices } from '../../services/openServices';

/** Opens the real services on an in-memory SQLite database and file system. */
export async function openTestServices(adapterOverrides) {
  const adapters = createNodeAdapters(adapterOverrides);
  return { adapters, services: await openServices(adapters) };
}

/** Puts `content`, a string or bytes, where the picker would, and returns the picked `{ uri, name }`. */
export function createPickedFile({ fileSystem, createId }, name, content) {
  const uri = fileSystem.getCacheUri(`DocumentPicker/${createId()}`);
  const writer = fileSystem.openWriter(uri);
  writer.writeBytes(new Uint8Array(Buffer.from(content)));
  writer.close();
  return { uri, name };
}

/** Imports `content` as the file `name` and returns the dataset with its columns. */
export async function importContent({ adapters, services }, name, content, options = {}) {
  const { datasetId } = await services.imports.importFile(createPickedFile(adapters, name, content), options);
  return services.datasets.getDataset(datasetId);
}

/** Returns the cells of every row of the dataset, in order. */
export async function listAllCells({ datasets, views }, datasetId) {
  const dataset = await datasets.getDataset(datasetId);
  const rows = await views.loadRows(dataset, await views.loadRowIndexes(dataset, {}));
  return rows.map(({ cells }) => cells);
}
