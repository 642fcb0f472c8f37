// Exports the Android and iOS bundles and checks their source maps for code that must not ship.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { exportPhoneBundle } from './support/exportPhoneBundle.js';
import { runInScratchDirectory } from './support/scratchDirectory.js';

const FORBIDDEN_SOURCE = /^\/(dev|test|bench|server)\//;

function listBundleSources(platform) {
  return runInScratchDirectory(async (directory) => {
    const { bundle } = await exportPhoneBundle(platform, directory);
    return JSON.parse(await readFile(path.join(directory, `${bundle}.map`))).sources;
  });
}

for (const platform of ['android', 'ios']) {
  const sources = await listBundleSources(platform);
  // Confirms that source paths have the form that FORBIDDEN_SOURCE expects.
  assert.ok(sources.includes('/services/createDeviceServices.js'));
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} sources, none from dev/, test/, bench/ or server/`);
}
