import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import {
  buildPictureInput,
  buildToneInput,
  generateClip,
  generateMedia,
  H264,
} from '../support/generateClip.js';
import { buildStream, startTestProducer } from '../support/startTestProducer.js';

const { source, produceVideo, close } = await startTestProducer();
after(close);

const DAMAGED = { code: 'server_error', reason: 'damaged' };
const PICTURE = `${buildPictureInput({ durationSec: 4 })} -vf noise=alls=30:allf=t ${H264}`;
const TS_PACKET_BYTES = 188;

const cutInHalf = (bytes) => bytes.subarray(0, Math.floor(bytes.length / 2) + 1);

/** Cuts at a packet boundary: after the first packet of a frame in the middle. */
function cutInsideFrame(bytes) {
  const frameOffset = bytes.indexOf('000001e0', bytes.length / 2, 'hex');
  return bytes.subarray(0, (Math.ceil(frameOffset / TS_PACKET_BYTES) + 1) * TS_PACKET_BYTES);
}

function serveBytes(bytes) {
  return buildStream(`${source.mount({ routes: { clip: bytes } }).baseUrl}/clip`);
}

/** Replaces the third of four segments with the route that `createRoute(segments)` returns. */
async function assertSegmentFaultFails({ segmentType, extension }, createRoute) {
  const directory = await generateMedia(
    `${PICTURE} -hls_time 1 -hls_playlist_type vod -hls_segment_type ${segmentType} v.m3u8`,
  );
  const readSegment = (index) => readFile(path.join(directory, `v${index}.${extension}`));
  const routes = {
    [`v2.${extension}`]: createRoute(await Promise.all([0, 1, 2, 3].map(readSegment))),
  };
  const { baseUrl, requests } = source.mount({ directory, routes });

  await assert.rejects(produceVideo({ video: buildStream(`${baseUrl}/v.m3u8`) }), DAMAGED);
  assert.ok(requests.filter(({ name }) => name === `v2.${extension}`).length > 1);
}

const TS = { segmentType: 'mpegts', extension: 'ts' };
const FMP4 = { segmentType: 'fmp4', extension: 'm4s' };

const SEGMENT_FAULTS = {
  missing: () => (exchange) => exchange.response.writeHead(404).end(),
  empty: () => '',
  'an error page': () => '<html>Something went wrong</html>',
  truncated: (segments) => cutInHalf(segments[2]),
  'a repeat of the previous one': (segments) => segments[1],
  'a copy of the next one': (segments) => segments[3],
};

for (const format of [TS, FMP4]) {
  for (const [fault, createRoute] of Object.entries(SEGMENT_FAULTS)) {
    test(`an ${format.segmentType} segment that is ${fault} is retried, then fails`, async () => {
      await assertSegmentFaultFails(format, createRoute);
    });
  }
}

test('an mpegts segment that is truncated at a packet boundary is retried, then fails', async () => {
  await assertSegmentFaultFails(TS, (segments) => cutInsideFrame(segments[2]));
});

test('an fmp4 segment of another rendition is retried, then fails', async () => {
  const directory = await generateMedia(
    `${PICTURE} -s 96x54 -hls_time 1 -hls_playlist_type vod -hls_segment_type fmp4 v.m3u8`,
  );
  const foreignSegment = await readFile(path.join(directory, 'v2.m4s'));
  await assertSegmentFaultFails(FMP4, () => foreignSegment);
});

const FILE_FORMATS = {
  'MP4 with its index first': '-movflags +faststart clip.mp4',
  'MP4 with its index last': 'clip.mp4',
  'fragmented MP4': '-movflags frag_keyframe+empty_moov clip.mp4',
  Matroska: 'clip.mkv',
  FLV: 'clip.flv',
  'MPEG-TS': 'clip.ts',
};

for (const [name, output] of Object.entries(FILE_FORMATS)) {
  test(`a truncated ${name} fails`, async () => {
    const bytes = await readFile(await generateClip(`${PICTURE} ${output}`));
    await assert.rejects(produceVideo({ video: serveBytes(cutInHalf(bytes)) }), DAMAGED);
  });
}

test('a file with no duration of its own fails if it is shorter than described', async () => {
  const video = serveBytes(await readFile(await generateClip(`${PICTURE} clip.ts`)));
  await assert.rejects(produceVideo({ video, durationSec: 8 }), DAMAGED);
});

test('a truncated audio file fails', async () => {
  const videoPath = await generateClip(`${PICTURE} clip.mp4`);
  const audioPath = await generateClip(`${buildToneInput()} -movflags +faststart clip.m4a`);
  const video = serveBytes(await readFile(videoPath));
  const audio = serveBytes(cutInHalf(await readFile(audioPath)));
  await assert.rejects(produceVideo({ video, audio }), DAMAGED);
});
