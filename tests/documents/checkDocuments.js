// Usage: tsx tests/documents/checkDocuments.js [--output DIRECTORY]
// Exports tables through the app's services, opens the files in programs that share no code with the
// app, and looks for every row. It needs LibreOffice, poppler and Chromium.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import Papa from 'papaparse';

import { launchChromium } from '../../dev/preview/startPreview';
import { createNodeAdapters } from '../../dev/standIns/createNodeAdapters';
import { createNodeFileSystem } from '../../dev/standIns/createNodeFileSystem';
import { openServices } from '../../services/openServices';
import { LONG_TABLE, NARROW_TABLE, ROW_KEY_PATTERN, WIDE_TABLE } from './tables';

const UTF8_CSV_FILTER = 'csv:Text - txt - csv (StarCalc):44,34,76';
const POINTS_PER_INCH = 72;

const { values: options } = parseArgs({ options: { output: { type: 'string' } } });
const workDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'plotsheet-documents-'));
const outputDirectory = options.output ?? workDirectory;

const runCommand = (command, ...commandArguments) =>
  execFileSync(command, commandArguments, { encoding: 'utf8', maxBuffer: Infinity, stdio: 'pipe' });

function convertWithLibreOffice(filePath, filter, ...inputOptions) {
  const directory = path.join(outputDirectory, `from-${path.extname(filePath).slice(1)}`);
  const profile = `-env:UserInstallation=${pathToFileURL(path.join(workDirectory, 'profile'))}`;
  runCommand(
    'soffice',
    profile,
    '--headless',
    ...inputOptions,
    '--convert-to',
    filter,
    '--outdir',
    directory,
    filePath,
  );
  return path.join(directory, `${path.parse(filePath).name}.${filter.split(':')[0]}`);
}

function createChromiumPrinter(browser) {
  async function printToFile({ html, width, height }) {
    const page = await browser.newPage({ javaScriptEnabled: false });
    const filePath = path.join(workDirectory, 'printed.pdf');
    await page.setContent(html);
    await page.pdf({
      path: filePath,
      width: `${width / POINTS_PER_INCH}in`,
      height: `${height / POINTS_PER_INCH}in`,
    });
    await page.close();
    return filePath;
  }
  return { printToFile };
}

function checkWorkbook(filePath, { columns, rows }) {
  const csv = fs.readFileSync(convertWithLibreOffice(filePath, UTF8_CSV_FILTER), 'utf8');
  const [header, ...actualRows] = Papa.parse(csv, { delimiter: ',', skipEmptyLines: true }).data;
  const toValues = (cells) =>
    cells.map((cell, index) => (columns[index].type === 'number' ? Number(cell) : cell));
  assert.deepEqual(
    header,
    columns.map(({ name }) => name),
  );
  assert.deepEqual(actualRows.map(toValues), rows.map(toValues));
}

// Cells wrap, so their words are counted instead of their whole text.
function countWords(text) {
  const counts = new Map();
  for (const word of text.match(/\S+/g)) counts.set(word, (counts.get(word) ?? 0) + 1);
  return counts;
}

function checkPdf(filePath, { rows }, isNumberedPage = () => true) {
  const text = runCommand('pdftotext', '-layout', filePath, '-');
  const actualCounts = countWords(text);
  for (const [word, count] of countWords(rows.flat().join(' '))) {
    assert.ok(
      actualCounts.get(word) >= count,
      `"${word}" appears ${actualCounts.get(word) ?? 0} times, expected ${count}`,
    );
  }
  const pages = text.split('\f').slice(0, -1);
  for (const [index, page] of pages.entries()) {
    if (isNumberedPage(index + 1))
      assert.match(page, new RegExp(`Page ${index + 1}\\b`), `page ${index + 1} lacks its number`);
    if (ROW_KEY_PATTERN.test(page)) assert.match(page, /\bOrder\b/, `page ${index + 1} lacks the header`);
  }
}

// The filter opens the HTML in Writer, which has pages, instead of in the web editor. Writer puts
// the footer of an HTML file on right-hand pages only.
function checkDoc(filePath, table) {
  const pdfPath = convertWithLibreOffice(filePath, 'pdf', '--infilter=HTML (StarWriter)');
  checkPdf(pdfPath, table, (pageNumber) => pageNumber % 2 === 1);
}

const CHECKS_BY_FORMAT = {
  xlsx: checkWorkbook,
  xls: checkWorkbook,
  doc: checkDoc,
  docx: (filePath, table) => checkPdf(convertWithLibreOffice(filePath, 'pdf'), table),
  pdf: checkPdf,
};

const CASES = [
  ...[NARROW_TABLE, WIDE_TABLE].flatMap((table) =>
    Object.keys(CHECKS_BY_FORMAT).map((format) => ({ table, format })),
  ),
  { table: LONG_TABLE, format: 'xlsx' },
];

async function checkCase(services, { table, format }) {
  const job = await services.exports.startExport({ kind: 'table', format, name: table.name, table });
  assert.equal(job.error, null);
  const filePath = path.join(outputDirectory, job.fileName);
  fs.copyFileSync(job.file.uri, filePath);
  CHECKS_BY_FORMAT[format](filePath, table);
}

async function checkDocuments() {
  fs.mkdirSync(outputDirectory, { recursive: true });
  const browser = await launchChromium();
  const services = await openServices(
    createNodeAdapters({
      fileSystem: createNodeFileSystem(workDirectory),
      printer: createChromiumPrinter(browser),
    }),
  );
  for (const testCase of CASES) {
    const name = `${testCase.table.name}.${testCase.format}`;
    try {
      await checkCase(services, testCase);
      console.log(`ok ${name}`);
    } catch (error) {
      console.error(`FAILED ${name}: ${error.message}`);
      process.exitCode = 1;
    }
  }
  await browser.close();
  fs.rmSync(workDirectory, { recursive: true });
}

checkDocuments();
