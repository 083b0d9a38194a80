import fs from 'node:fs';
import path from 'node:path';

import { runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'];

/** Exports the production Hermes bundles and returns `{ platform, bundlePath, sourcePaths }` for each. */
export function exportBundles(outputDirectory) {
  runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  return PLATFORMS.map((platform) => {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
    return { platform, bundlePath, sourcePaths: sources.map((source) => source.replace(/^\//, '')) };
  });
}
