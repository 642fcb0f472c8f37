import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';

const EXPORT_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  STOWREEL_API_URL: 'https://stowreel.test',
};

/** Exports a release bundle. Returns `{bundle, assets}` with paths inside `outputDirectory`. */
export async function exportPhoneBundle(platform, outputDirectory) {
  const options = ['--platform', platform, '--source-maps', '--output-dir', outputDirectory];
  await execa('expo', ['export', ...options], { env: EXPORT_ENVIRONMENT, preferLocal: true });
  const metadata = JSON.parse(await readFile(path.join(outputDirectory, 'metadata.json')));
  return metadata.fileMetadata[platform];
}
