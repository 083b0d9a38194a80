// Usage: npx tsx dev/commands/listLicences.js
// Rewrites data/licences.json from the dependencies and from every package in the production bundles.
import fs from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { exportBundles } from './exportBundles';

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const COPYRIGHT_PATTERN = /^\s*(Copyright (?:\(c\)|©|\d{4}).*)$/im;

function describePackage(directory) {
  const { license } = JSON.parse(fs.readFileSync(path.join(directory, 'package.json'), 'utf8'));
  const licenceFileName = fs.readdirSync(directory).find((fileName) => /^licen[cs]e/i.test(fileName));
  const licenceText = licenceFileName ? fs.readFileSync(path.join(directory, licenceFileName), 'utf8') : '';
  return {
    name: directory.split('node_modules/').at(-1),
    licence: license,
    copyright:
      COPYRIGHT_PATTERN.exec(licenceText)?.[1]
        .replace(/\s*[<(]\S*[@:/]\S*[>)]/g, '')
        .trim() ?? null,
  };
}

const bundledDirectories = exportBundles('dist')
  .flatMap(({ sourcePaths }) => sourcePaths)
  .flatMap((sourcePath) => PACKAGE_DIRECTORY_PATTERN.exec(sourcePath)?.[0] ?? []);
const directories = new Set([
  ...bundledDirectories,
  ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
]);
const packagesByName = new Map([...directories].map(describePackage).map((entry) => [entry.name, entry]));
const entries = [...packagesByName.values()].sort((first, second) => first.name.localeCompare(second.name));
fs.writeFileSync(
  'data/licences.json',
  `[\n${entries.map((entry) => `  ${JSON.stringify(entry)}`).join(',\n')}\n]\n`,
);
