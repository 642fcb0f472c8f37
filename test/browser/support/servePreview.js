import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from '../../../dev/preview/runExpo.js';
import { serveDirectory } from '../../support/serveDirectory.js';

/** Exports a production build of the preview and serves it on a free port. */
export async function servePreview() {
  const root = await mkdtemp(path.join(tmpdir(), 'stowreel-preview-'));
  await runExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', root]);

  const server = await serveDirectory(root);

  return {
    url: server.url,
    async close() {
      await server.close();
      await rm(root, { recursive: true });
    },
  };
}
