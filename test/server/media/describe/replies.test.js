// Hands in extractor replies that only site-specific extractors produce.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { test } from 'node:test';
import { waitUntil } from '../../../support/waitUntil.js';
import { buildPictureInput, generateClip, H264 } from '../support/generateClip.js';
import { generateLadder, generateSmallClip } from './support/clips.js';
import { neverRespond, respondWith } from './support/routes.js';
import { listHeights, startTestMedia } from './support/startTestMedia.js';

const { source, createTestMedia } = await startTestMedia();
const clipUrl = source.mountFile(await generateSmallClip()).url;
const DECLARED_FORMAT = { width: 1280, height: 720, vcodec: 'h264', acodec: 'aac', tbr: 800 };

const mountRoute = (route) => `${source.mount({ routes: { '*': route } }).baseUrl}/resource`;
const pageUrl = mountRoute('<!doctype html>');

async function describeReply(reply, { url = pageUrl, ...overrides } = {}) {
  const media = await createTestMedia({ runExtractor: async () => reply, ...overrides });
  return media.describeVideo({ url });
}

async function mountSilentClip(size) {
  const input = buildPictureInput({ size, rate: 2, durationSec: 1 });
  return source.mountFile(await generateClip(`${input} ${H264} clip.mp4`)).url;
}

async function runUntilAborted({ signal }) {
  await once(signal, 'abort');
  throw signal.reason;
}

test('identifies a video by extractor and id, and its site by the canonical page', async () => {
  const reply = {
    id: 'a1',
    extractor_key: 'Clips',
    webpage_url: 'https://www.clips.test/a1',
    url: clipUrl,
  };
  const { site, videoKey } = await describeReply(reply);
  assert.deepEqual({ site, videoKey }, { site: 'clips.test', videoKey: 'clips:a1' });
});

test('a playlist of one video is that video', async () => {
  const { item, items, title } = await describeReply({
    entries: [{ title: 'Only', url: clipUrl }],
  });
  assert.deepEqual({ item, items, title }, { item: null, items: undefined, title: 'Only' });
});

test('leaves audio entries out of the items and keeps the numbering', async () => {
  const entries = [{ url: clipUrl, vcodec: 'none' }, { url: clipUrl }, { url: clipUrl }];
  const { items } = await describeReply({ entries });
  assert.deepEqual(
    items.map(({ item }) => item),
    [2, 3],
  );
});

test('sends no request for a format that is fully declared', async () => {
  const { baseUrl, requests } = source.mount({});
  await describeReply({ duration: 10, ...DECLARED_FORMAT, filesize: 5000, url: `${baseUrl}/v` });
  assert.equal(requests.length, 0);
});

test('a format that turns out silent gives way to one with sound', async () => {
  const formats = [{ url: clipUrl }, { url: await mountSilentClip('640x360'), acodec: 'aac' }];
  assert.deepEqual(listHeights(await describeReply({ formats })), [90, 90, 90]);
});

test('corrects heights that are the longer side of a portrait video', async () => {
  const formats = [
    { url: await mountSilentClip('480x854'), height: 854 },
    { url: await mountSilentClip('1080x1920'), height: 1920 },
  ];
  assert.deepEqual(listHeights(await describeReply({ formats })), [1080, 480, 480]);
});

test('reads a format that is declared as a file and is a playlist', async () => {
  const { baseUrl } = source.mount({ directory: await generateLadder() });
  const reply = { url: `${baseUrl}/master.m3u8`, protocol: 'http' };
  assert.deepEqual(listHeights(await describeReply(reply)), [720, 720, 360]);
});

for (const [name, route] of Object.entries({
  'answers 403': respondWith(403),
  stalls: neverRespond,
})) {
  test(`uses the declared bit rate when the media host ${name}`, async () => {
    const reply = { duration: 10, ...DECLARED_FORMAT, url: mountRoute(route) };
    const { options } = await describeReply(reply, { limits: { inspectTimeoutMs: 50 } });
    assert.equal(options[0].sizeBytes, 1_000_000);
  });
}

function buildTwoPeriodReply(fields) {
  const url = mountRoute('<MPD mediaPresentationDuration="PT4S"><Period/><Period/></MPD>');
  const fragments = [{ url: clipUrl, duration: 2 }];
  return {
    ...DECLARED_FORMAT,
    url,
    manifest_url: url,
    protocol: 'http_dash_segments',
    fragments,
    ...fields,
  };
}

test('lets yt-dlp fetch DASH periods that it has joined', async () => {
  const { options } = await describeReply(buildTwoPeriodReply({ is_dash_periods: true }));
  assert.equal(options[0].plans[0].video.delivery, 'extractor');
});

test('refuses DASH periods that yt-dlp lists separately, instead of saving one', async () => {
  await assert.rejects(describeReply(buildTwoPeriodReply()), { code: 'unsupported_site' });
});

const REFUSED_MEDIA = {
  login: respondWith(401),
  source_blocked: respondWith(403),
  not_found: respondWith(410),
  region: respondWith(451),
  no_video: '<!doctype html><p>Not a video',
};

for (const [reason, route] of Object.entries(REFUSED_MEDIA)) {
  test(`reports ${reason} from the media of an undeclared format`, async () => {
    await assert.rejects(describeReply({ url: mountRoute(route) }), { reason });
  });
}

test('does not wait for the direct read of a page that only yt-dlp can load', async () => {
  const description = await describeReply({ url: clipUrl }, { url: mountRoute(neverRespond) });
  assert.equal(description.durationSec, 2);
});

test('refuses a denied host', async () => {
  const media = await createTestMedia({ denyHosts: ['127.0.0.1'], runExtractor: runUntilAborted });
  await assert.rejects(media.describeVideo({ url: pageUrl }), { reason: 'denied' });
});

test('gives up after resolveTimeoutMs', async () => {
  const media = await createTestMedia({
    runExtractor: runUntilAborted,
    limits: { resolveTimeoutMs: 50 },
  });
  await assert.rejects(media.describeVideo({ url: pageUrl }), {
    reason: 'source_unreachable',
    status: 502,
  });
});

async function fillExtractorQueue(context) {
  const runExtractor = context.mock.fn(runUntilAborted);
  const limits = { extractorQueue: { concurrency: 1, maxWaiting: 1 } };
  const media = await createTestMedia({ runExtractor, limits });
  const controller = new AbortController();
  const request = { url: pageUrl, signal: controller.signal };
  const results = Promise.allSettled([media.describeVideo(request), media.describeVideo(request)]);
  context.after(() => {
    controller.abort();
    return results;
  });
  await waitUntil(() => runExtractor.mock.callCount() > 0);
  return { media, runExtractor };
}

test('answers busy instead of queueing more yt-dlp runs', async (context) => {
  const { media, runExtractor } = await fillExtractorQueue(context);
  await assert.rejects(media.describeVideo({ url: pageUrl }), { reason: 'busy', status: 503 });
  assert.equal(runExtractor.mock.callCount(), 1);
});

test('answers busy to a burst of pages under the default queue sizes', async (context) => {
  const media = await createTestMedia({ runExtractor: runUntilAborted });
  const controller = new AbortController();
  context.after(() => controller.abort());
  const burst = Array.from({ length: 20 * availableParallelism() }, () =>
    media.describeVideo({ url: pageUrl, signal: controller.signal }),
  );
  await assert.rejects(Promise.race(burst), { reason: 'busy', message: /extractorQueue/ });
});

test('answers busy after waiting maxQueueWaitMs for yt-dlp', async (context) => {
  const limits = { extractorQueue: { concurrency: 1, maxWaiting: 1 }, maxQueueWaitMs: 20 };
  const media = await createTestMedia({ runExtractor: runUntilAborted, limits });
  const controller = new AbortController();
  context.after(() => controller.abort());
  const request = { url: pageUrl, signal: controller.signal };
  const results = [media.describeVideo(request), media.describeVideo(request)];
  await assert.rejects(Promise.race(results), { reason: 'busy' });
});

test('answers busy when waiting for yt-dlp leaves too little time', async (context) => {
  const limits = { extractorQueue: { concurrency: 1, maxWaiting: 1 }, resolveTimeoutMs: 3000 };
  const media = await createTestMedia({ runExtractor: runUntilAborted, limits });
  const firstRequest = media.describeVideo({ url: pageUrl, signal: AbortSignal.timeout(1000) });
  const delayedRequest = media.describeVideo({ url: pageUrl, signal: context.signal });
  await assert.rejects(firstRequest, { name: 'TimeoutError' });
  await assert.rejects(delayedRequest, { reason: 'busy' });
});

test('describes a direct file while the yt-dlp queue is full', async (context) => {
  const { media } = await fillExtractorQueue(context);
  assert.equal((await media.describeVideo({ url: clipUrl })).durationSec, 2);
});
