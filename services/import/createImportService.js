import { detectColumnType } from '../../analysis/detectColumnType';
import { readTable } from '../../formats/readTable';

export function createImportService({ adapters, services }) {
  /** `file` is `{ uri, name }` and `options` is `{ sheetName, hasHeader }`. */
  async function previewFile(file, { sheetName, hasHeader = true } = {}) {
    const reader = adapters.fileSystem.openReader(file.uri);
    const table = readTable(reader.readBytes(0, reader.size), file.name, sheetName);
    reader.close();
    const names = table.rows[0].map((cell, index) => (hasHeader && cell.trim()) || `Column ${index + 1}`);
    const rows = table.rows
      .slice(hasHeader ? 1 : 0)
      .map((cells) => names.map((_, index) => cells[index] ?? ''));
    const columns = names.map((name, index) => ({
      name,
      index,
      ...detectColumnType(
        name,
        rows.map((cells) => cells[index]),
      ),
    }));
    return { ...table, columns, rows };
  }

  /** Stores the file as a dataset and returns `{ datasetId }`. */
  async function importFile(file, options, taskOptions) {
    const preview = await previewFile(file, options);
    return {
      datasetId: await services.datasets.createDataset(
        { ...preview, name: file.name.replace(/\.\w+$/, '') },
        taskOptions,
      ),
    };
  }

  return { previewFile, importFile };
}
