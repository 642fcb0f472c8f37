import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { buildPictureInput, generateClip, generateMedia, H264 } from '../support/generateClip.js';
import { hashVideoFrames } from '../support/inspectClip.js';
import { sendBody } from '../support/startSourceServer.js';
import { buildStream, startTestProducer } from '../support/startTestProducer.js';

const { source, produceVideo, close } = await startTestProducer();
after(close);

const NOISE = '-vf scale=640:360,noise=alls=60:allf=t';
const CLIP = `${buildPictureInput({ durationSec: 2 })} ${NOISE} ${H264} clip.mp4`;
const HLS = '-i clip.mp4 -c copy -hls_time 1 -hls_playlist_type vod v.m3u8';
const clipHash = await hashVideoFrames(await generateClip(CLIP));

async function produceFromLargeSegments(routes) {
  const { baseUrl, requests } = source.mount({ directory: await generateMedia(CLIP, HLS), routes });
  const { filePath } = await produceVideo({
    video: buildStream(`${baseUrl}/v.m3u8`),
    sizeBytes: 4e6,
  });
  return { frameHash: await hashVideoFrames(filePath), requests };
}

test('a few large segments are each fetched in several ranges', async () => {
  const { frameHash, requests } = await produceFromLargeSegments();
  const segmentRequests = requests.filter(({ name }) => name === 'v1.ts');
  assert.ok(segmentRequests.length > 1 && segmentRequests.every(({ headers }) => headers.range));
  assert.equal(frameHash, clipHash);
});

test('large segments are saved whole from a site that ignores Range', async () => {
  const routes = { '*': (exchange) => sendBody(exchange, exchange.body, { ignoresRange: true }) };
  assert.equal((await produceFromLargeSegments(routes)).frameHash, clipHash);
});

test('a large segment that is an error page once is requested again', async () => {
  const errorPages = ['<html>Try again</html>'];
  const routes = { 'v1.ts': (exchange) => sendBody(exchange, errorPages.pop() ?? exchange.body) };
  assert.equal((await produceFromLargeSegments(routes)).frameHash, clipHash);
});

test('large segments are saved whole from a site that refuses Range', async () => {
  const refuseRanges = (exchange) =>
    exchange.request.headers.range
      ? exchange.response.writeHead(416).end()
      : sendBody(exchange, exchange.body);
  assert.equal((await produceFromLargeSegments({ '*': refuseRanges })).frameHash, clipHash);
});
