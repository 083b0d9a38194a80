// Imports a file through the app's services, with the preview's defaults, and prints the dataset as JSON.
// Usage: npm run --silent inspect-file -- FILE [--sheet NAME] [--no-header]
import { parseArgs } from 'node:util';

import { describeQuestion } from '../../analysis/detection/describeQuestion';
import { isEmptyCell } from '../../analysis/values';
import { formatIsoDate } from '../../utils/formatDate';
import { importLocalFile, reportFailure, resolveArgumentPath } from './fileCommands';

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
  const { services, datasetId, questions, notices } = await importLocalFile(filePath, options);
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
  const filePath = resolveArgumentPath(positionals[0]);
  const result = await inspectFile(filePath, { sheetName: values.sheet, hasHeader: !values['no-header'] });
  console.log(JSON.stringify(result, null, 2));
}

runCommand().catch(reportFailure);
