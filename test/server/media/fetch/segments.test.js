import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { buildPictureInput, generateClip, generateMedia, H264 } from '../support/generateClip.js';
import { hashVideoFrames, listVideoFrames, probeClip } from '../support/inspectClip.js';
import { sendBody } from '../support/startSourceServer.js';
import { buildStream, startTestProducer } from '../support/startTestProducer.js';

const { source, produceVideo, close } = await startTestProducer();
after(close);

const CLIP = `${buildPictureInput({ durationSec: 3 })} ${H264} clip.mp4`;
const HLS = '-i clip.mp4 -c copy -hls_time 1 -hls_playlist_type vod';
const FMP4_HLS = `${HLS} -hls_segment_type fmp4`;
const clipHash = await hashVideoFrames(await generateClip(CLIP));

const HLS_VARIANTS = {
  'MPEG-TS segments': HLS,
  'fMP4 segments': FMP4_HLS,
  'byte ranges': `${FMP4_HLS} -hls_flags single_file`,
  'an openly served AES-128 key': `${HLS} -hls_enc 1 -hls_enc_key 0123456789abcdef`,
};

async function produceFromPlaylist(commands, routes) {
  const { baseUrl } = source.mount({ directory: await generateMedia(CLIP, ...commands), routes });
  return (await produceVideo({ video: buildStream(`${baseUrl}/v.m3u8`) })).filePath;
}

for (const [name, command] of Object.entries(HLS_VARIANTS)) {
  test(`HLS with ${name} is saved whole`, async () => {
    const filePath = await produceFromPlaylist([`${command} v.m3u8`]);
    assert.equal(await hashVideoFrames(filePath), clipHash);
  });
}

test('HLS byte ranges are saved whole from a site that ignores Range', async () => {
  const routes = { '*': (exchange) => sendBody(exchange, exchange.body, { ignoresRange: true }) };
  const filePath = await produceFromPlaylist([`${HLS_VARIANTS['byte ranges']} v.m3u8`], routes);
  assert.equal(await hashVideoFrames(filePath), clipHash);
});

test('a segment that is an error page once is requested again', async () => {
  const errorPages = ['<html>Try again</html>'];
  const routes = { 'v1.ts': (exchange) => sendBody(exchange, errorPages.pop() ?? exchange.body) };
  const filePath = await produceFromPlaylist([`${HLS} v.m3u8`], routes);
  assert.equal(await hashVideoFrames(filePath), clipHash);
});

test('periods with different init segments join at the size of the longest', async () => {
  const commands = [
    `${FMP4_HLS} v.m3u8`,
    `${FMP4_HLS} -t 1 ${H264} -vf crop=64:64 -hls_fmp4_init_filename ident.mp4 ident.m3u8`,
  ];
  const ident = '#EXT-X-MAP:URI="ident.mp4"\n#EXTINF:1,\nident0.m4s\n#EXT-X-DISCONTINUITY\n';
  const prependIdent = (exchange) =>
    sendBody(exchange, exchange.body.toString().replace('#EXT-X-MAP', `${ident}#EXT-X-MAP`));
  const { video } = await probeClip(
    await produceFromPlaylist(commands, { 'v.m3u8': prependIdent }),
  );
  assert.deepEqual([video.width, video.height, video.nb_frames], [160, 90, '100']);
});

test('a segment of another frame size is fitted to the size of the rest', async () => {
  const commands = [`${HLS} v.m3u8`, `${HLS} ${H264} -vf crop=64:64 square.m3u8`];
  const swapSegment = (exchange) =>
    sendBody(exchange, exchange.body.toString().replace('v1.ts', 'square1.ts'));
  const filePath = await produceFromPlaylist(commands, { 'v.m3u8': swapSegment });
  const frameWidths = (await listVideoFrames(filePath)).map(({ width }) => width);
  assert.deepEqual(frameWidths, Array(75).fill(160));
});

for (const [container, encoding] of [
  ['mp4', '-c copy'],
  ['webm', '-c:v libvpx-vp9 -deadline realtime -g 25'],
]) {
  test(`DASH fragments in ${container} are saved whole`, async () => {
    const names = '-init_seg_name 0 -media_seg_name $Number$';
    const command = `-i clip.mp4 ${encoding} -seg_duration 1 ${names} v.mpd`;
    const { baseUrl } = source.mount({ directory: await generateMedia(CLIP, command) });
    const mediaFragments = [1, 2, 3].map((name) => ({ url: `${baseUrl}/${name}`, durationSec: 1 }));
    const fragments = [{ url: `${baseUrl}/0` }, ...mediaFragments];

    const { filePath } = await produceVideo({ video: { delivery: 'fragments', fragments } });

    assert.equal((await probeClip(filePath)).video.nb_frames, '75');
  });
}

test('a site that allows two connections and answers 429 to more is saved whole', async () => {
  const command = `-i clip.mp4 ${H264} -g 1 -hls_time 0.04 -hls_playlist_type vod v.m3u8`;
  let openCount = 0;
  function limitConnections(exchange) {
    if (openCount === 2) {
      exchange.response.writeHead(429).end();
      return;
    }
    openCount += 1;
    setTimeout(() => {
      openCount -= 1;
      sendBody(exchange, exchange.body);
    }, 20);
  }
  const filePath = await produceFromPlaylist([command], { '*': limitConnections });
  assert.equal((await probeClip(filePath)).video.nb_frames, '75');
});
