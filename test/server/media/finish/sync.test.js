import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { generateMedia, H264 } from '../support/generateClip.js';
import { findFlashesAndBeeps } from '../support/inspectClip.js';
import { buildStream, startTestProducer } from '../support/startTestProducer.js';

const { source, produceVideo, close } = await startTestProducer();
after(close);

// Four seconds, with a flash and a beep together near each end.
const IS_EVENT = 'between(t,0.8,0.9)+between(t,3.6,3.7)';
const FLASHES = `-f lavfi -i color=s=64x64:d=4,drawbox=c=white:t=fill:enable='${IS_EVENT}'`;
const BEEPS = `-f lavfi -i aevalsrc='(${IS_EVENT})*sin(6000*t)':s=48000:d=4`;
const VIDEO = `${H264} -bf 2`;
const BOTH = `${FLASHES} ${BEEPS} ${VIDEO} -c:a aac`;
const HLS = '-hls_time 1 -hls_playlist_type vod';

async function assertInSync({ commands, routes, video, audio, eventCount = 2 }) {
  const { baseUrl } = source.mount({ directory: await generateMedia(...commands), routes });
  const { filePath } = await produceVideo({
    video: buildStream(`${baseUrl}/${video}`),
    audio: audio && buildStream(`${baseUrl}/${audio}`),
  });
  const { flashTimes, beepTimes } = await findFlashesAndBeeps(filePath);
  const message = `flashes at ${flashTimes}, beeps at ${beepTimes}`;
  assert.deepEqual([flashTimes.length, beepTimes.length], [eventCount, eventCount], message);
  const errorsSec = flashTimes.map((time, index) => Math.abs(time - beepTimes[index]));
  assert.ok(Math.max(...errorsSec) <= 0.05, message);
}

function buildDiscontinuousPlaylist(segmentNames) {
  const segments = segmentNames.map((name) => `#EXTINF:4,\n${name}\n`);
  return `#EXTM3U\n#EXT-X-TARGETDURATION:4\n${segments.join('#EXT-X-DISCONTINUITY\n')}#EXT-X-ENDLIST`;
}

test('HLS with both tracks in MPEG-TS stays in sync', async () => {
  await assertInSync({ commands: [`${BOTH} ${HLS} v.m3u8`], video: 'v.m3u8' });
});

test('HLS with separate fMP4 audio stays in sync', async () => {
  const fmp4 = `${HLS} -hls_segment_type fmp4 -hls_fmp4_init_filename`;
  const commands = [`${FLASHES} ${VIDEO} ${fmp4} v.mp4 v.m3u8`, `${BEEPS} ${fmp4} a.mp4 a.m3u8`];
  await assertInSync({ commands, video: 'v.m3u8', audio: 'a.m3u8' });
});

test('separate VP9 and Opus files stay in sync through conversion', async () => {
  const commands = [`${FLASHES} -deadline realtime v.webm`, `${BEEPS} a.webm`];
  await assertInSync({ commands, video: 'v.webm', audio: 'a.webm' });
});

test('separate audio that starts after the video stays in sync', async () => {
  const commands = [`${FLASHES} ${VIDEO} v.mp4`, `${BEEPS} -af atrim=start=0.5 a.m4a`];
  await assertInSync({ commands, video: 'v.mp4', audio: 'a.m4a' });
});

test('separate video that starts after the audio stays in sync', async () => {
  const commands = [
    `${FLASHES} -vf trim=start=0.4 ${VIDEO} -fps_mode vfr -output_ts_offset 100 ${HLS} v.m3u8`,
    `${BEEPS} -output_ts_offset 100 ${HLS} a.m3u8`,
  ];
  await assertInSync({ commands, video: 'v.m3u8', audio: 'a.m3u8' });
});

test('separate streams with unrelated clocks start together', async () => {
  const commands = [`${FLASHES} ${VIDEO} ${HLS} v.m3u8`, `${BEEPS} a.m4a`];
  await assertInSync({ commands, video: 'v.m3u8', audio: 'a.m4a' });
});

test('packed HLS audio is positioned by the timestamp in its ID3 tag', async () => {
  const commands = [
    `${FLASHES} ${VIDEO} -mpegts_copyts 1 -output_ts_offset 10 v.ts`,
    `${BEEPS} -af atrim=start=0.5 a.aac`,
  ];
  const encoderDelaySec = 1024 / 48_000;
  const timestamp = Buffer.alloc(8);
  timestamp.writeUInt32BE(Math.round((10.5 - encoderDelaySec) * 90_000), 4);
  const id3Prefix = 'ID3\x04\0\0\0\0\0\x3fPRIV\0\0\0\x35\0\0';
  const taggedAudio = Buffer.concat([
    Buffer.from(`${id3Prefix}com.apple.streaming.transportStreamTimestamp\0`),
    timestamp,
    await readFile(path.join(await generateMedia(...commands), 'a.aac')),
  ]);
  const routes = {
    'v.m3u8': buildDiscontinuousPlaylist(['v.ts']),
    'a.m3u8': buildDiscontinuousPlaylist(['a.aac']),
    'a.aac': taggedAudio,
  };
  await assertInSync({ commands, routes, video: 'v.m3u8', audio: 'a.m3u8' });
});

test('AVI, which stores no presentation times, stays in sync', async () => {
  await assertInSync({ commands: [`${BOTH} -c:a pcm_s16le clip.avi`], video: 'clip.avi' });
});

test('24-bit little-endian ISO PCM is decoded as sound, not noise', async () => {
  const commands = [`${BOTH} -c:a pcm_s24le clip.mov`];
  const quickTimeFile = await readFile(path.join(await generateMedia(...commands), 'clip.mov'));
  // ffmpeg 5.1 cannot write ISO PCM, so the sample entry is replaced by one of the same size.
  const entryOffset = quickTimeFile.lastIndexOf('stsd') + 12;
  const entrySize = quickTimeFile.readUInt32BE(entryOffset);
  const isoFile = Buffer.from(quickTimeFile).fill(0, entryOffset + 36, entryOffset + entrySize);
  isoFile.write('ipcm', entryOffset + 4);
  isoFile.writeUInt16BE(0, entryOffset + 16);
  isoFile.write('\0\0\0\x0epcmC\0\0\0\0\x01\x18', entryOffset + 36);
  await assertInSync({ commands, routes: { 'clip.mp4': isoFile }, video: 'clip.mp4' });
});

test('a gap in the audio is filled, so that later sound stays in sync', async () => {
  const commands = [`${BOTH} -af aselect='not(between(t,2,2.5))' clip.mkv`];
  await assertInSync({ commands, video: 'clip.mkv' });
});

test('sound stays in sync across the wraparound of the MPEG-TS clock', async () => {
  const commands = [`${BOTH} -output_ts_offset 95440 ${HLS} v.m3u8`];
  await assertInSync({ commands, video: 'v.m3u8' });
});

test('sound stays in sync across discontinuities', async () => {
  const routes = { 'v.m3u8': buildDiscontinuousPlaylist(['a.ts', 'a.ts', 'a.ts']) };
  await assertInSync({ commands: [`${BOTH} a.ts`], routes, video: 'v.m3u8', eventCount: 6 });
});

test('sound stays in sync across a discontinuity that changes both formats', async () => {
  const commands = [`${BOTH} a.ts`, `${BOTH} -s 32x32 -c:a ac3 -ar 44100 -ac 2 b.ts`];
  const routes = { 'v.m3u8': buildDiscontinuousPlaylist(['a.ts', 'b.ts']) };
  await assertInSync({ commands, routes, video: 'v.m3u8', eventCount: 4 });
});
