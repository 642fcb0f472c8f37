// Runs the yt-dlp on PATH.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';
import { waitUntil } from '../../../support/waitUntil.js';
import { buildToneInput, generateClip, H264 } from '../support/generateClip.js';
import { listProcesses } from '../support/listProcesses.js';
import { sendBody, startSourceServer } from '../support/startSourceServer.js';
import { AAC, generateLadder, generateSmallClip, INPUTS } from './support/clips.js';
import { BILINGUAL_MASTER, DRM_MASTER } from './support/playlists.js';
import { neverRespond, redirectTo, renderVideoPage, respondWith } from './support/routes.js';
import { listHeights, startTestMedia } from './support/startTestMedia.js';

const { source, media, createTestMedia, describeSite } = await startTestMedia();
const directory = await generateLadder();
const clipPath = await generateSmallClip();
const clipUrl = source.mountFile(clipPath).url;

function describePage(videoUrls, routes) {
  const page = renderVideoPage('Walk &amp; talk', ...videoUrls);
  return describeSite('page.html', { directory, routes: { 'page.html': page, ...routes } });
}

function editManifest(pattern, replacement) {
  return {
    'manifest.mpd': (exchange) =>
      sendBody(exchange, String(exchange.body).replace(pattern, replacement)),
  };
}

function protectManifest() {
  const element = '<ContentProtection schemeIdUri="urn:mpeg:dash:mp4protection:2011"/>';
  return editManifest(/<SegmentTemplate/g, `${element}$&`);
}

function mountFeed(links) {
  const items = links.map(
    (link, index) => `<item><title>Part ${index + 1}</title><link>${link}</link></item>`,
  );
  const feed = `<?xml version="1.0"?><rss><channel><title>Feed</title>${items.join('')}</channel></rss>`;
  return `${source.mount({ routes: { feed } }).baseUrl}/feed`;
}

test('describes a page whose only format declares nothing', async () => {
  const { title, item, items, durationSec, options } = await describePage([clipUrl]);
  assert.deepEqual(
    { title, item, items, durationSec, height: options[0].height },
    { title: 'Walk & talk', item: null, items: undefined, durationSec: 2, height: 90 },
  );
});

test('sends the cookies and the referrer of the page to its media', async () => {
  const cookie = 'pass=a/b==';
  const { url } = source.mountFile(clipPath, (exchange) => {
    const { headers } = exchange.request;
    if (headers.cookie === cookie && headers.referer) sendBody(exchange, exchange.body);
    else respondWith(403)(exchange);
  });
  const headers = { 'set-cookie': `${cookie}; Path=/; Max-Age=600` };
  const sendPage = (exchange) => sendBody(exchange, renderVideoPage('Clip', url), { headers });
  assert.deepEqual(listHeights(await describePage([], { 'page.html': sendPage })), [90, 90, 90]);
});

test('offers the representations of a DASH manifest with its first language', async () => {
  const description = await describePage(['manifest.mpd']);
  assert.deepEqual(listHeights(description), [720, 720, 360]);
  assert.match(description.options[0].plans[0].audio.fragments[0].url, /init-stream2/);
});

test('takes the default audio rendition of an embedded HLS playlist', async () => {
  const { options } = await describePage(['master.m3u8'], { 'master.m3u8': BILINGUAL_MASTER });
  assert.match(options[0].plans[0].audio.url, /media_2\.m3u8$/);
});

test('describes a video in an iframe under the title of the outer page', async () => {
  const { title, options } = await describePage([], {
    'page.html': '<title>Walk &amp; talk</title><iframe src="player.html"></iframe>',
    'player.html': renderVideoPage('Player', clipUrl),
  });
  assert.deepEqual([title, options[0].height], ['Walk & talk', 90]);
});

test('refuses a page whose iframe is the page itself', async () => {
  const routes = { 'page.html': '<html><iframe src="page.html"></iframe></html>' };
  await assert.rejects(describePage([], routes), { code: 'unsupported_site' });
});

test('describes an embedded HLS playlist that requires a Referer', async () => {
  const requireReferer = (exchange) =>
    exchange.request.headers.referer
      ? sendBody(exchange, exchange.body)
      : respondWith(403)(exchange);
  const description = await describePage(['master.m3u8'], { '*': requireReferer });
  assert.deepEqual(listHeights(description), [720, 720, 360]);
});

test('describes an embedded DASH manifest that lists byte ranges', async () => {
  const manifestPath = await generateClip(`${INPUTS} ${H264} ${AAC} -single_file 1 clip.mpd`);
  const description = await describePage([source.mountFile(manifestPath).url]);
  assert.deepEqual(listHeights(description), [90, 90, 90]);
});

test('refuses DASH with ContentProtection', async () => {
  await assert.rejects(describePage(['manifest.mpd'], protectManifest()), { reason: 'drm' });
});

test('refuses an embedded HLS playlist with a DRM session key', async () => {
  const routes = { 'master.m3u8': DRM_MASTER };
  await assert.rejects(describePage(['master.m3u8'], routes), { reason: 'drm' });
});

test('refuses a dynamic DASH manifest as live', async () => {
  const routes = editManifest('type="static"', 'type="dynamic"');
  await assert.rejects(describePage(['manifest.mpd'], routes), { reason: 'live' });
});

for (const [statusCode, reason] of [
  [401, 'login'],
  [404, 'not_found'],
  [429, 'source_blocked'],
]) {
  test(`refuses a page with status ${statusCode} as ${reason}`, async () => {
    await assert.rejects(describePage([], { 'page.html': respondWith(statusCode) }), { reason });
  });
}

test('refuses a page without a video and does not repeat its link', async () => {
  const routes = { '*': renderVideoPage('MARKER') };
  const error = await describeSite('MARKER.html', { routes }).catch((reason) => reason);
  assert.equal(error.code, 'unsupported_site');
  assert.doesNotMatch(inspect(error, { depth: null }), /MARKER/);
});

test('neither this process nor yt-dlp follows a link to a private address', async (context) => {
  const privateSource = await startSourceServer();
  context.after(privateSource.close);
  const { url, requests } = privateSource.mountFile(clipPath);

  await assert.rejects(describePage([], { 'page.html': redirectTo(url) }), { code: 'invalid_url' });
  await assert.rejects(describePage([url]), { code: 'invalid_url' });
  await assert.rejects(media.describeVideo({ url: mountFeed([url]), item: 1 }), {
    code: 'invalid_url',
  });
  assert.equal(requests.length, 0);
});

test('lists the videos of a page and describes the first that can be saved', async () => {
  const audioUrl = source.mountFile(await generateClip(`${buildToneInput()} ${AAC} clip.mp4`)).url;
  const { item, items } = await describePage([audioUrl, clipUrl]);
  assert.deepEqual({ item, items: items.map((entry) => entry.item) }, { item: 2, items: [1, 2] });
});

test('lists the other videos of a page when yt-dlp fails on one', async () => {
  const { items } = await describePage(
    ['manifest.mpd', clipUrl, `${clipUrl}?part=2`],
    protectManifest(),
  );
  assert.deepEqual(
    items.map(({ item }) => item),
    [2, 3],
  );
});

test('lists the first 20 entries of a longer playlist', async () => {
  const url = mountFeed(Array.from({ length: 25 }, (_, index) => `${clipUrl}?part=${index}`));
  const { items } = await media.describeVideo({ url });
  assert.deepEqual([items.length, items[19].item, items[19].title], [20, 20, 'Part 20']);
});

test('describes the requested item under its own video key', async () => {
  const url = mountFeed([`${clipUrl}?part=1`, `${clipUrl}?part=2`]);
  const { title, videoKey, items } = await media.describeVideo({ url, item: 2 });
  assert.deepEqual(
    { title, videoKey, items },
    { title: 'Part 2', videoKey: `${url}#2`, items: undefined },
  );
});

test('refuses an item past the end of the playlist', async () => {
  const url = mountFeed([clipUrl]);
  await assert.rejects(media.describeVideo({ url, item: 3 }), { reason: 'not_found' });
});

test('stops yt-dlp when it exceeds maxExtractorMemoryBytes', async () => {
  const { describeVideo } = await createTestMedia({
    limits: { maxExtractorMemoryBytes: 1024 ** 2 },
  });
  const url = `${source.mount({ routes: { '*': neverRespond } }).baseUrl}/page.html`;
  await assert.rejects(describeVideo({ url }), { reason: 'too_large' });
});

test('an abort stops yt-dlp', async () => {
  const url = `${source.mount({ routes: { '*': neverRespond } }).baseUrl}/page.html`;
  const controller = new AbortController();
  const pendingDescription = media.describeVideo({ url, signal: controller.signal });
  await waitUntil(async () => (await listProcesses(url)).length > 0);

  controller.abort();
  await assert.rejects(pendingDescription, { name: 'AbortError' });
  await waitUntil(async () => (await listProcesses(url)).length === 0);
});
