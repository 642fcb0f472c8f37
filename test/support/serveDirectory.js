import send from '@fastify/send';
import Fastify from 'fastify';

/** Serves the files under `root` on a free loopback port. */
export async function serveDirectory(root) {
  const app = Fastify({ forceCloseConnections: true });
  app.get('/*', async ({ raw, params }, reply) => {
    const { statusCode, headers, stream } = await send(raw, `/${params['*']}`, { root });
    return reply.code(statusCode).headers(headers).send(stream);
  });
  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), close: () => app.close() };
}
