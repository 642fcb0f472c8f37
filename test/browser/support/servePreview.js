import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import send from '@fastify/send';
import Fastify from 'fastify';
import { runExpo } from '../../../dev/preview/runExpo.js';

/** Exports a production build of the preview and serves it on a free port. */
export async function servePreview() {
  const root = await mkdtemp(path.join(tmpdir(), 'stowreel-preview-'));
  await runExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', root]);

  const app = Fastify({ forceCloseConnections: true });
  app.get('/*', async ({ raw, params }, reply) => {
    const { statusCode, headers, stream } = await send(raw, `/${params['*']}`, { root });
    return reply.code(statusCode).headers(headers).send(stream);
  });

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    async close() {
      await app.close();
      await rm(root, { recursive: true });
    },
  };
}
