import { EventEmitter, once } from 'node:events';
import path from 'node:path';
import { Readable } from 'node:stream';
import send from '@fastify/send';
import Fastify from 'fastify';
import { createBandwidthLimit, throttleChunks } from './bandwidth.js';
import { VIDEOS } from './catalog.js';
import { generateSampleMedia } from './generateSampleMedia.js';
import { renderIndexPage, renderPage, renderPlaylistFeed, renderWatchPage } from './pages.js';

const HTML = 'text/html; charset=utf-8';
const PAGES_WITHOUT_VIDEO = {
  noVideo: { route: '/about', status: 200, title: 'About this site' },
  login: { route: '/members', status: 401, title: 'Sign in to watch' },
  removed: { route: '/removed', status: 404, title: 'This video was removed' },
};

function buildLinks(origin) {
  return {
    ...Object.fromEntries(Object.keys(VIDEOS).map((slug) => [slug, `${origin}/watch/${slug}`])),
    playlist: `${origin}/playlist`,
    direct: `${origin}/media/portrait/video.mp4`,
    ...Object.fromEntries(
      Object.entries(PAGES_WITHOUT_VIDEO).map(([name, { route }]) => [name, origin + route]),
    ),
  };
}

function createGate() {
  const events = new EventEmitter().setMaxListeners(0);
  let isOpen = true;
  return {
    close() {
      isOpen = false;
    },
    open() {
      isOpen = true;
      events.emit('open');
    },
    async waitUntilOpen() {
      if (!isOpen) await once(events, 'open');
    },
  };
}

export async function startSampleSite({ port = 0 } = {}) {
  const mediaRoot = await generateSampleMedia();
  const videos = new Map(
    Object.entries(VIDEOS).map(([slug, video]) => [
      slug,
      {
        ...video,
        directory: path.join(mediaRoot, slug),
        bandwidthLimits: video.bytesPerSecond ? [createBandwidthLimit(video.bytesPerSecond)] : [],
      },
    ]),
  );
  const app = Fastify({ forceCloseConnections: true });

  app.addHook('preHandler', async (request, reply) => {
    const { slug } = request.params;
    if (slug && !videos.has(slug)) return reply.code(404).send();
  });
  app.get('/', (_request, reply) =>
    reply.type(HTML).send(renderIndexPage(buildLinks(app.listeningOrigin))),
  );
  app.get('/playlist', (_request, reply) =>
    reply.type('application/rss+xml').send(renderPlaylistFeed(app.listeningOrigin)),
  );
  for (const { route, status, title } of Object.values(PAGES_WITHOUT_VIDEO)) {
    app.get(route, (_request, reply) => reply.code(status).type(HTML).send(renderPage({ title })));
  }
  app.get('/watch/:slug', ({ params: { slug } }, reply) =>
    reply
      .type(HTML)
      .send(renderWatchPage(videos.get(slug), `${app.listeningOrigin}/media/${slug}`)),
  );
  app.get('/media/:slug/:fileName', async ({ params: { slug, fileName }, raw }, reply) => {
    const { directory, gate, bandwidthLimits } = videos.get(slug);
    if (fileName !== 'poster.jpg') await gate?.waitUntilOpen();
    const { statusCode, headers, stream } = await send(raw, fileName, { root: directory });
    const body = Readable.from(throttleChunks(stream, bandwidthLimits), { objectMode: false });
    return reply.code(statusCode).headers(headers).send(body);
  });

  const origin = await app.listen({ host: '127.0.0.1', port });

  /** Adds a copy of the ladder video whose media responses wait between `close()` and `open()`. */
  function createGatedVideo({ title = `Ridge walk, part ${videos.size}` } = {}) {
    const slug = `gated-${videos.size}`;
    const gate = createGate();
    videos.set(slug, { ...videos.get('ladder'), title, gate });
    return { link: `${origin}/watch/${slug}`, title, close: gate.close, open: gate.open };
  }

  return {
    origin,
    host: new URL(origin).host,
    links: buildLinks(origin),
    createGatedVideo,
    close: () => app.close(),
  };
}
