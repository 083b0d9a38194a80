// Imports a file through the app's services, then exports it to the format that OUTPUT's extension names.
// Usage: npm run --silent convert-file -- FILE OUTPUT [--sheet NAME]
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { importLocalFile, reportFailure, resolveArgumentPath } from './fileCommands';

// PDF and JPG need the phone's printer and views.
const FORMATS = ['csv', 'xlsx', 'xls', 'doc', 'docx'];

// Where SheetJS detects Node, its XLS writer retains a 16 KB `Buffer` per cell. Loaded as on a phone, it does not.
function loadSheetJsAsOnPhone() {
  const descriptor = Object.getOwnPropertyDescriptor(process.versions, 'node');
  Object.defineProperty(process.versions, 'node', { value: '' });
  require('xlsx');
  Object.defineProperty(process.versions, 'node', descriptor);
}

async function convertFile(inputPath, outputPath, sheetName) {
  const { dir: outputDirectory, name, ext } = path.parse(outputPath);
  const format = ext.slice(1).toLowerCase();
  if (!FORMATS.includes(format))
    throw new Error(`OUTPUT extension "${ext}" is not one of ${FORMATS.join(', ')}`);
  if (format === 'xls') loadSheetJsAsOnPhone();

  const { adapters, services, datasetId } = await importLocalFile(inputPath, { sheetName });
  const job = await services.exports.startExport({ kind: 'table', format, name, datasetId });
  if (job.error) throw new Error(job.error);

  const writtenPath = job.partCount > 1 ? path.join(outputDirectory, `${name}.zip`) : outputPath;
  fs.mkdirSync(outputDirectory, { recursive: true });
  fs.writeFileSync(writtenPath, adapters.fileSystem.readFile(job.file.uri));
  console.log(job.partCount > 1 ? `${writtenPath} (${job.partCount} parts)` : writtenPath);
}

async function runCommand() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { sheet: { type: 'string' } },
  });
  if (positionals.length !== 2) throw new Error('usage: convert-file FILE OUTPUT [--sheet NAME]');
  const [inputPath, outputPath] = positionals.map(resolveArgumentPath);
  await convertFile(inputPath, outputPath, values.sheet);
}

runCommand().catch(reportFailure);
