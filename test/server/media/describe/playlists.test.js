import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildPictureInput, generateMedia, H264 } from '../support/generateClip.js';
import { sendBody } from '../support/startSourceServer.js';
import { AAC, generateLadder, HLS, INPUTS } from './support/clips.js';
import { BILINGUAL_MASTER, DRM_MASTER } from './support/playlists.js';
import { respondWith } from './support/routes.js';
import { listHeights, startTestMedia } from './support/startTestMedia.js';

const { source, media, describeSite } = await startTestMedia();
const ladderDirectory = await generateLadder();

function describeLadder(routes) {
  const site = {
    directory: ladderDirectory,
    routes: { 'master.m3u8': BILINGUAL_MASTER, ...routes },
  };
  return describeSite('master.m3u8', site);
}

async function describeEncryptedPlaylist(routes) {
  const encryption = '-hls_enc 1 -hls_enc_key 0123456789abcdef';
  const directory = await generateMedia(`${INPUTS} ${H264} ${AAC} ${HLS} ${encryption} clip.m3u8`);
  return describeSite('clip.m3u8', { directory, routes });
}

function replaceInBody(pattern, replacement) {
  return (exchange) => sendBody(exchange, String(exchange.body).replace(pattern, replacement));
}

test('offers the variants of a master playlist', async () => {
  assert.deepEqual(listHeights(await describeLadder()), [720, 720, 360]);
});

test('pairs the video with the default audio rendition', async () => {
  const { options } = await describeLadder();
  assert.match(options[0].plans[0].audio.url, /media_2\.m3u8$/);
});

test('prefers a rendition marked as original to the default', async () => {
  const master = BILINGUAL_MASTER.replace(
    'NAME="English"',
    '$&,CHARACTERISTICS="public.original-content"',
  );
  const { options } = await describeLadder({ 'master.m3u8': master });
  assert.match(options[0].plans[0].audio.url, /media_3\.m3u8$/);
});

test('keeps an audio rendition that is also listed as a variant', async () => {
  const variant =
    '#EXT-X-STREAM-INF:BANDWIDTH=50000,CODECS="mp4a.40.2",AUDIO="audio"\nmedia_2.m3u8';
  const { options } = await describeLadder({ 'master.m3u8': BILINGUAL_MASTER + variant });
  assert.match(options[0].plans[0].audio.url, /media_2\.m3u8$/);
});

test('expects a copy of H.264 whose first frame is larger than the sample', async () => {
  const input = buildPictureInput({ size: '1280x720', rate: 2, durationSec: 1 });
  const directory = await generateMedia(
    `${input} -vf noise=alls=100 ${H264} -qp 10 ${HLS} -hls_segment_type fmp4 clip.m3u8`,
  );
  const { options } = await describeSite('clip.m3u8', { directory });
  assert.deepEqual([options[0].height, options[0].needsConversion], [720, false]);
});

test('probes variants that declare no resolution or codecs', async () => {
  const master = BILINGUAL_MASTER.replace(/RESOLUTION=.*",AUDIO/g, 'AUDIO');
  assert.deepEqual(listHeights(await describeLadder({ 'master.m3u8': master })), [720, 720, 360]);
});

test('skips a variant whose playlist is gone', async () => {
  const description = await describeLadder({ 'media_0.m3u8': respondWith(404) });
  assert.deepEqual(listHeights(description), [360, 360, 360]);
});

test('leaves a missing segment for fetching to report', async () => {
  const description = await describeLadder({ 'chunk-stream0-00001.m4s': respondWith(404) });
  assert.deepEqual(listHeights(description), [720, 720, 360]);
});

test('probes a media playlist with an openly served AES-128 key', async () => {
  assert.deepEqual(listHeights(await describeEncryptedPlaylist()), [90, 90, 90]);
});

test('refuses a playlist whose key is withheld', async () => {
  const routes = { 'clip.m3u8.key': respondWith(403) };
  await assert.rejects(describeEncryptedPlaylist(routes), { code: 'protected_content' });
});

test('refuses a DRM session key in the master playlist', async () => {
  await assert.rejects(describeLadder({ 'master.m3u8': DRM_MASTER }), { reason: 'drm' });
});

test('refuses clear video whose audio has DRM, instead of saving it silent', async () => {
  const addKey = replaceInBody('#EXTINF', '#EXT-X-KEY:METHOD=SAMPLE-AES,URI="skd://1"\n$&');
  const routes = { 'media_2.m3u8': addKey, 'media_3.m3u8': addKey };
  await assert.rejects(describeLadder(routes), { reason: 'drm' });
});

test('refuses a live stream', async () => {
  const routes = { '*': replaceInBody('#EXT-X-ENDLIST', '') };
  await assert.rejects(describeLadder(routes), { code: 'unsupported_site', reason: 'live' });
});

test('refuses an audio-only playlist', async () => {
  const site = { directory: ladderDirectory };
  await assert.rejects(describeSite('media_2.m3u8', site), { reason: 'no_video' });
});

test('estimates 1,280 segments of periodic size from 64 of them', async () => {
  const getSegmentBytes = (index) => 1000 + (index % 4) * 1000 + index;
  const indexes = [...Array(1280).keys()];
  const segmentLines = indexes.map((index) => `#EXTINF:2,\n${index}\n`).join('');
  const { baseUrl, requests } = source.mount({
    routes: {
      'master.m3u8':
        '#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=1,RESOLUTION=160x90,CODECS="avc1.42c00b,mp4a.40.2"\nv.m3u8',
      'v.m3u8': `#EXTM3U\n${segmentLines}#EXT-X-ENDLIST`,
      '*': (exchange) => sendBody(exchange, Buffer.alloc(getSegmentBytes(Number(exchange.name)))),
    },
  });
  const { options } = await media.describeVideo({ url: `${baseUrl}/master.m3u8` });

  const totalBytes = indexes.reduce((sum, index) => sum + getSegmentBytes(index), 0);
  assert.ok(Math.abs(options[0].sizeBytes / totalBytes - 1) < 0.05);
  assert.equal(requests.filter(({ headers }) => headers.range === 'bytes=0-0').length, 64);
});
