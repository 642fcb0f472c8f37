import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { generateSampleMedia } from '../../../dev/site/generateSampleMedia.js';
import { createMemoryBackend } from './createMemoryBackend.js';

const isJson = (headers) => headers['content-type']?.startsWith('application/json');

/** Serves the in-memory backend on loopback, with a real MP4 at each `tempFileUrl`. */
export async function startMemoryServer() {
  const sampleDirectory = path.join(await generateSampleMedia(), 'arabic');
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  const backend = createMemoryBackend({
    baseUrl: url,
    videoBytes: await readFile(path.join(sampleDirectory, 'video.mp4')),
    thumbnailBytes: await readFile(path.join(sampleDirectory, 'poster.jpg')),
  });

  server.on('request', async (request, response) => {
    const bytes = await buffer(request);
    const reply = await backend.handleRequest({
      method: request.method,
      url: request.url,
      headers: request.headers,
      body: isJson(request.headers) ? JSON.parse(bytes) : bytes,
    });
    response.writeHead(reply.status, reply.headers);
    response.end(isJson(reply.headers) ? JSON.stringify(reply.body) : reply.body);
  });

  return { url, close: () => server.close().closeAllConnections() };
}
