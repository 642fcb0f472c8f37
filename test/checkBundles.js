// Exports the Android and iOS bundles and checks their source maps for code that must not ship.
import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';

const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_SOURCE = /^\/(dev|test|bench|server)\//;

async function checkBundle(bundleDirectory) {
  const mapFile = (await readdir(bundleDirectory)).find((file) => file.endsWith('.map'));
  const { sources } = JSON.parse(await readFile(path.join(bundleDirectory, mapFile), 'utf8'));
  // Confirms that source paths have the form that FORBIDDEN_SOURCE expects.
  assert.ok(sources.includes('/services/createDeviceServices.js'));
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
  );
  return sources.length;
}

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'stowreel-bundles-'));
try {
  for (const platform of PLATFORMS) {
    await execa(
      'expo',
      ['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory],
      {
        env: {
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          STOWREEL_API_URL: 'https://stowreel.test',
        },
        preferLocal: true,
      },
    );
    const sourceCount = await checkBundle(path.join(outputDirectory, '_expo/static/js', platform));
    console.log(`${platform}: ${sourceCount} sources, none from dev/, test/, bench/ or server/`);
  }
} finally {
  await rm(outputDirectory, { recursive: true, force: true });
}
