import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

const CONTENT_TYPES = {
  '.html': 'text/html; charset=utf-8',
  '.jpg': 'image/jpeg',
  '.m3u8': 'application/vnd.apple.mpegurl',
  '.mp4': 'video/mp4',
  '.mpd': 'application/dash+xml',
  '.webm': 'video/webm',
};

/** Responds with `body`; by default with a strong ETag and support for one byte range. */
export function sendBody({ request, response }, body, options = {}) {
  const { ignoresRange = false, hasValidator = true, headers } = options;
  const bytes = Buffer.from(body);
  const commonHeaders = {
    'content-type':
      CONTENT_TYPES[path.extname(request.url.split('?')[0])] ?? 'application/octet-stream',
    ...(hasValidator && { etag: `"${createHash('md5').update(bytes).digest('hex')}"` }),
    ...headers,
  };
  const range = ignoresRange ? null : /^bytes=(\d+)-(\d*)$/.exec(request.headers.range ?? '');
  if (!range) {
    response.writeHead(200, { ...commonHeaders, 'content-length': bytes.length }).end(bytes);
    return;
  }
  const start = Number(range[1]);
  const slice = bytes.subarray(start, range[2] ? Number(range[2]) + 1 : undefined);
  if (slice.length === 0) {
    response.writeHead(416, { 'content-range': `bytes */${bytes.length}` }).end();
    return;
  }
  response.writeHead(206, {
    ...commonHeaders,
    'content-length': slice.length,
    'content-range': `bytes ${start}-${start + slice.length - 1}/${bytes.length}`,
  });
  response.end(slice);
}

/**
 * Starts a loopback source site. `host` is the value for `fetchAllow`.
 *
 * `mount({ directory, routes })` serves files under a new base URL and returns
 * `{ baseUrl, requests }`. `routes` maps a file name, or `*`, to a body or to a handler that gets
 * `{ request, response, name, body }`, where `body` is the file's content or null.
 */
export async function startSourceServer() {
  const mounts = [];
  const server = createServer(async (request, response) => {
    const [, mountIndex, ...nameParts] = request.url.split('?')[0].split('/');
    const { directory, routes = {}, requests = [] } = mounts[mountIndex] ?? {};
    const name = decodeURIComponent(nameParts.join('/'));
    const record = { name, headers: request.headers, isOpen: true };
    requests.push(record);
    response.on('close', () => (record.isOpen = false));

    const body = directory ? await readFile(path.join(directory, name)).catch(() => null) : null;
    const route = routes[name] ?? routes['*'] ?? body;
    if (typeof route === 'function') await route({ request, response, name, body });
    else if (route === null) response.writeHead(404).end();
    else sendBody({ request, response }, route);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${server.address().port}`;

  function mount({ directory, routes }) {
    const requests = [];
    mounts.push({ directory, routes, requests });
    return { baseUrl: `http://${host}/${mounts.length - 1}`, requests };
  }

  /** Serves one file, through `route` if given, and returns `{ url, requests }`. */
  function mountFile(filePath, route) {
    const name = path.basename(filePath);
    const { baseUrl, requests } = mount({
      directory: path.dirname(filePath),
      routes: { [name]: route },
    });
    return { url: `${baseUrl}/${name}`, requests };
  }

  async function close() {
    server.close().closeAllConnections();
    await once(server, 'close');
  }

  return { host, mount, mountFile, close };
}
