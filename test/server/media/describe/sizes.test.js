// Describes each source, produces its MP4 and compares the two sizes.
import assert from 'node:assert/strict';
import { mkdtemp } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { buildPictureInput, buildToneInput, generateClip, H264 } from '../support/generateClip.js';
import { AAC, generateLadder, generateLargeClip, HLS } from './support/clips.js';
import {
  createSizeRequestThrottle,
  sendCompressed,
  sendIgnoringRange,
  sendSegmentsAfterImage,
  sendShortRanges,
  sendWithoutLength,
} from './support/routes.js';
import { startTestMedia } from './support/startTestMedia.js';

const { source, media, scratchDirectory } = await startTestMedia();

const durationSec = 4;
const INPUTS = `${buildPictureInput({ durationSec, size: '320x180' })} ${buildToneInput({ durationSec })}`;
// One noisy second makes the peak rate, which manifests declare, far exceed the average.
const VARIABLE_RATE = `-vf noise=alls=60:allf=t:enable='gt(t,3)' ${H264} ${AAC}`;
const BLACK_INTRO = `-vf drawbox=t=fill:enable='lt(t,4)' ${H264} -b:v 1500k -maxrate 1500k -bufsize 750k -c:a copy`;
const VP9 = '-c:v libvpx-vp9 -deadline realtime -cpu-used 8 -b:v 150k -c:a libopus';

const encodeClip = (outputOptions) => generateClip(`${INPUTS} ${outputOptions}`);

async function assertSizeWithinTolerance({ filePath, route, quality = 'best' }) {
  const { baseUrl } = source.mount({ directory: path.dirname(filePath), routes: { '*': route } });
  const description = await media.describeVideo({ url: `${baseUrl}/${path.basename(filePath)}` });
  const { sizeBytes } = await media.produceVideo({
    // A job reads its description back from the database.
    description: JSON.parse(JSON.stringify(description)),
    quality,
    workDirectory: await mkdtemp(path.join(scratchDirectory, 'job-')),
    signal: new AbortController().signal,
    onProgress() {},
  });
  const shownBytes = description.options.find((option) => option.quality === quality).sizeBytes;
  assert.ok(
    Math.abs(shownBytes / sizeBytes - 1) <= 0.1,
    `Shown ${shownBytes}, produced ${sizeBytes}`,
  );
}

const SOURCES = {
  MP4: () => encodeClip(`${H264} ${AAC} clip.mp4`),
  'MPEG-TS at a low bit rate': () => encodeClip(`${H264} -b:v 30k ${AAC} -b:a 24k clip.ts`),
  'MOV with PCM sound': () => encodeClip(`${H264} -c:a pcm_s16le -ac 2 clip.mov`),
  'converted WebM': () => encodeClip(`${VP9} clip.webm`),
  'converted FLV': () => encodeClip('-c:v flv -c:a mp3 -ar 44100 clip.flv'),
  'a sampled MPEG-TS file': () => generateLargeClip('-c copy clip.ts'),
  'constant-rate MPEG-TS with a black intro': () =>
    generateLargeClip(`${BLACK_INTRO} -muxrate 2000k clip.ts`),
  'constant-rate HLS with a black intro': async () => {
    const segmenter = '-f segment -segment_format_options muxrate=2000k -segment_list clip.m3u8';
    const segmentPath = await generateLargeClip(`${BLACK_INTRO} ${segmenter} %d.ts`);
    return path.join(path.dirname(segmentPath), 'clip.m3u8');
  },
  'a sampled Matroska file with two surround tracks': () =>
    generateLargeClip('-map 0:v -map 0:a -map 0:a -c:v copy -c:a ac3 -ac 6 -b:a 640k clip.mkv'),
  'variable-rate HLS': () => encodeClip(`${VARIABLE_RATE} ${HLS} clip.m3u8`),
  'HLS at a low bit rate': () => encodeClip(`${H264} -b:v 30k ${AAC} -b:a 24k ${HLS} clip.m3u8`),
  'HLS with fMP4 byte ranges': () =>
    encodeClip(`${VARIABLE_RATE} ${HLS} -hls_segment_type fmp4 -hls_flags single_file clip.m3u8`),
  'variable-rate DASH': () => encodeClip(`${VARIABLE_RATE} -f dash -seg_duration 1 clip.mpd`),
  'DASH with a segment list': () =>
    encodeClip(`${VARIABLE_RATE} -f dash -seg_duration 1 -use_template 0 clip.mpd`),
  'DASH with single files': () =>
    encodeClip(`${VARIABLE_RATE} -f dash -seg_duration 1 -single_file 1 clip.mpd`),
  'converted DASH': () => encodeClip(`${VP9} -g 25 -f dash -seg_duration 1 clip.mpd`),
};

for (const [name, generateSource] of Object.entries(SOURCES)) {
  test(`the size shown is within 10% for ${name}`, async () => {
    await assertSizeWithinTolerance({ filePath: await generateSource() });
  });
}

test('the size shown is within 10% for a lower quality with separate audio', async () => {
  const filePath = path.join(await generateLadder(), 'master.m3u8');
  await assertSizeWithinTolerance({ filePath, quality: '480p' });
});

for (const [name, route] of Object.entries({
  'ignores Range': sendIgnoringRange,
  'gives no length': sendWithoutLength,
  'compresses every response': sendCompressed,
  'disguises segments as images': sendSegmentsAfterImage,
  'throttles parallel requests': createSizeRequestThrottle(),
})) {
  test(`the size shown is within 10% for HLS on a site that ${name}`, async () => {
    await assertSizeWithinTolerance({ filePath: await SOURCES['variable-rate HLS'](), route });
  });
}

test('the size shown is within 10% for a file on a site that shortens ranges', async () => {
  const filePath = await encodeClip(`${VARIABLE_RATE} clip.mkv`);
  await assertSizeWithinTolerance({ filePath, route: sendShortRanges });
});
