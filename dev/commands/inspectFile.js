// Imports a file through the app's services, with the preview's defaults, and prints the dataset as JSON.
// Usage: npm run --silent inspect-file -- FILE [--sheet NAME] [--no-header]
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { describeQuestion } from '../../analysis/detection/describeQuestion';
import { isEmptyCell } from '../../analysis/values';
import { openServices } from '../../services/openServices';
import { formatIsoDate } from '../../utils/formatDate';
import { getUserMessage } from '../../utils/messages';
import { createNodeAdapters } from '../standIns/createNodeAdapters';

const PREVIEW_ROW_COUNT = 20;

async function describeColumn({ views }, dataset, column) {
  const { name, type } = column;
  const cells = await views.loadColumnCells(dataset, {}, column);
  const description = {
    name,
    type,
    nonEmptyCount: cells.filter((cell) => !isEmptyCell(cell, column)).length,
  };
  if (type === 'text') return description;
  const values = (await views.loadColumnValues(dataset, {}, column)).filter((value) => value !== null);
  const min = values.reduce((lowest, value) => Math.min(lowest, value), Infinity);
  const max = values.reduce((highest, value) => Math.max(highest, value), -Infinity);
  if (type === 'date') return { ...description, min: formatIsoDate(min), max: formatIsoDate(max) };
  return { ...description, min, max, sum: values.reduce((sum, value) => sum + value, 0) };
}

function formatQuestion(question) {
  const { title, message, choices } = describeQuestion(question);
  const { label, reading } = choices.find(({ value }) => value === question.value);
  return `${title} ${message} ${label}: ${reading}.`;
}

async function inspectFile(filePath, options) {
  const adapters = createNodeAdapters();
  const services = await openServices(adapters);
  const file = { uri: adapters.fileSystem.getCacheUri('input'), name: path.basename(filePath) };
  adapters.fileSystem.writeFile(file.uri, new Uint8Array(fs.readFileSync(filePath)));

  const { datasetId, questions, notices } = await services.imports.importFile(file, options);
  const dataset = await services.datasets.getDataset(datasetId);
  const rowIndexes = await services.views.loadRowIndexes(dataset, {});
  const previewRows = await services.views.loadRows(dataset, rowIndexes.slice(0, PREVIEW_ROW_COUNT));
  return {
    sheetName: dataset.sheetName,
    rowCount: dataset.rowCount,
    columns: await Promise.all(dataset.columns.map((column) => describeColumn(services, dataset, column))),
    previewRows: previewRows.map(({ cells }) => cells),
    notices: [...questions.map(formatQuestion), ...notices],
  };
}

async function runCommand() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { sheet: { type: 'string' }, 'no-header': { type: 'boolean' } },
  });
  if (positionals.length !== 1) throw new Error('usage: inspect-file FILE [--sheet NAME] [--no-header]');
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', positionals[0]);
  const result = await inspectFile(filePath, { sheetName: values.sheet, hasHeader: !values['no-header'] });
  console.log(JSON.stringify(result, null, 2));
}

runCommand().catch((error) => {
  console.error(error.name === 'AppError' ? getUserMessage(error) : error.message);
  process.exitCode = 1;
});
