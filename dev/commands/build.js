// Exports the production bundles to dist/ and fails if either holds development code.
import assert from 'node:assert/strict';
import fs from 'node:fs';

import { formatByteCount } from '../../utils/formatNumber';
import { exportBundles } from './exportBundles';

const TOOLING_PATH_PATTERN = /^(dev|tests|bench)\/|\.test\.js$|node_modules\/plotsheet-dev\//;

for (const { platform, bundlePath, sourcePaths } of exportBundles('dist')) {
  assert.ok(sourcePaths.includes('App.js'), `the ${platform} source map does not list App.js`);
  const toolingPaths = sourcePaths.filter((sourcePath) => TOOLING_PATH_PATTERN.test(sourcePath));
  assert.deepEqual(toolingPaths, [], `the ${platform} bundle holds development code`);
  const size = formatByteCount(fs.statSync(bundlePath).size);
  console.log(
    `${platform}: ${bundlePath}, ${size}, ${sourcePaths.length} modules, none from dev/, tests/ or bench/`,
  );
}
