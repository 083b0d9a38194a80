import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { listSheetValues, readWorkbook } from '../../tests/support/exportedFiles';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

let directory;
beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'plotsheet-convert-'));
});
afterEach(() => fs.rmSync(directory, { recursive: true }));

function convertCsv(csv, outputName, timeZone = 'UTC') {
  const [inputPath, outputPath] = ['input.csv', outputName].map((name) => path.join(directory, name));
  fs.writeFileSync(inputPath, csv);
  const result = spawnSync('npm', ['run', '--silent', 'convert-file', '--', inputPath, outputPath], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
  return { ...result, outputPath };
}

test.each(['xlsx', 'xls'])('a date is written to %s as its exact serial in America/Sao_Paulo', (format) => {
  const { outputPath } = convertCsv('day\n2024-07-01\n', `output.${format}`, 'America/Sao_Paulo');

  expect(listSheetValues(readWorkbook(fs.readFileSync(outputPath)))).toEqual([['day'], [45_474]]);
});

test("a refusal prints the user's message, exits with 1 and writes nothing", () => {
  const { status, stderr, outputPath } = convertCsv(`note\n${'x'.repeat(4_001)}\n`, 'output.xls');

  expect([status, fs.existsSync(outputPath)]).toEqual([1, false]);
  expect(stderr).toContain('an XLS cell holds at most 4,000');
});
