import assert from 'node:assert/strict';
import path from 'node:path';
import { after, test } from 'node:test';
import { buildPictureInput, generateMedia, H264 } from '../support/generateClip.js';
import { hashVideoFrames, probeClip } from '../support/inspectClip.js';
import { sendBody, startSourceServer } from '../support/startSourceServer.js';
import {
  buildExtractorInfo,
  buildStream,
  startTestProducer,
} from '../support/startTestProducer.js';

const { source, produceVideo, close } = await startTestProducer();
after(close);

const directory = await generateMedia(
  `${buildPictureInput()} ${H264} clip.mp4`,
  '-i clip.mp4 -c copy -hls_time 1 -hls_playlist_type vod -hls_segment_type fmp4 v.m3u8',
);
const clipHash = await hashVideoFrames(path.join(directory, 'clip.mp4'));

function produceWithYtDlp(format) {
  return produceVideo({
    video: { delivery: 'extractor', extractorInfo: buildExtractorInfo(format) },
  });
}

test('yt-dlp downloads a stream that is delegated to it', async () => {
  const url = `${source.mount({ directory }).baseUrl}/v.m3u8`;
  const { filePath } = await produceWithYtDlp({ url, protocol: 'm3u8_native' });
  assert.equal(await hashVideoFrames(filePath), clipHash);
});

test('yt-dlp does not skip a missing segment', async () => {
  const routes = { 'v1.m4s': ({ response }) => response.writeHead(404).end() };
  const url = `${source.mount({ directory, routes }).baseUrl}/v.m3u8`;
  await assert.rejects(produceWithYtDlp({ url, protocol: 'm3u8_native' }), { reason: 'damaged' });
});

test('the periods of a DASH stream play one after another', async () => {
  const { baseUrl } = source.mount({ directory });
  const period = ['init.mp4', 'v0.m4s', 'v1.m4s'].map((name) => ({ url: `${baseUrl}/${name}` }));
  const fragments = [...period, ...period];
  const { filePath } = await produceWithYtDlp({
    url: baseUrl,
    protocol: 'http_dash_segments',
    fragments,
  });
  const { video } = await probeClip(filePath);
  assert.deepEqual([Number(video.duration), Number(video.nb_frames)], [4, 100]);
});

test('a stream that refuses our client with 403 is downloaded by yt-dlp', async () => {
  function refuseOurClient(exchange) {
    const isOurClient = exchange.request.headers['user-agent'].includes('Stowreel');
    if (isOurClient) exchange.response.writeHead(403).end();
    else sendBody(exchange, exchange.body);
  }
  const url = `${source.mount({ directory, routes: { '*': refuseOurClient } }).baseUrl}/clip.mp4`;
  const video = buildStream(url, { extractorInfo: buildExtractorInfo({ url }) });
  assert.equal(await hashVideoFrames((await produceVideo({ video })).filePath), clipHash);
});

test('yt-dlp cannot reach a loopback server that is not allowed', async (context) => {
  const otherSource = await startSourceServer();
  context.after(otherSource.close);
  const { baseUrl, requests } = otherSource.mount({ directory });
  await assert.rejects(produceWithYtDlp({ url: `${baseUrl}/clip.mp4` }), { name: 'AppError' });
  assert.deepEqual(requests, []);
});
