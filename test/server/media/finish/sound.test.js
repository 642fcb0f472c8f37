import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { buildPictureInput, buildToneInput, generateClip, H264 } from '../support/generateClip.js';
import { probeClip } from '../support/inspectClip.js';
import { buildStream, startTestProducer } from '../support/startTestProducer.js';

const { source, produceVideo, produceFromFile, close } = await startTestProducer();
after(close);

const PICTURE = buildPictureInput({ durationSec: 0.4 });
const PICTURE_AND_TONE = `${PICTURE} ${buildToneInput({ durationSec: 0.4 })} ${H264}`;

async function buildPlanThatClaimsAudio(command) {
  const { url } = source.mountFile(await generateClip(command));
  return { video: buildStream(url), expectsAudio: true };
}

const CONVERTED_SOUNDS = [
  { name: 'mono Opus', encoding: '-c:a libopus clip.mkv', channels: 1 },
  { name: 'stereo AC-3', encoding: '-c:a ac3 -ac 2 clip.ts', channels: 2 },
  { name: '8 kHz PCM', encoding: '-c:a pcm_s16le -ar 8000 clip.mov', channels: 1 },
  { name: '5.1 AAC', encoding: '-c:a aac -ac 6 clip.mp4', channels: 2 },
];

for (const { name, encoding, channels } of CONVERTED_SOUNDS) {
  test(`${name} becomes ${channels}-channel AAC`, async () => {
    const filePath = await produceFromFile(await generateClip(`${PICTURE_AND_TONE} ${encoding}`));
    const { audio } = await probeClip(filePath);
    assert.deepEqual([audio.codec_name, audio.channels], ['aac', channels]);
  });
}

test('of several languages, only the original is kept', async () => {
  const clipPath = await generateClip(
    `${PICTURE_AND_TONE} -map 0 -map 1 -map 1 -c:a aac
     -metadata:s:a:0 language=deu -disposition:a:0 default
     -metadata:s:a:1 language=hin -disposition:a:1 original clip.mkv`,
  );
  const { streams } = await probeClip(await produceFromFile(clipPath));
  assert.deepEqual(
    streams.slice(1).map(({ tags }) => tags.language),
    ['hin'],
  );
});

test('a format that claims sound and has none gives way to one that has it', async () => {
  const plans = [
    await buildPlanThatClaimsAudio(`${PICTURE} ${H264} clip.mp4`),
    await buildPlanThatClaimsAudio(`${PICTURE_AND_TONE} clip.mp4`),
  ];
  const { filePath } = await produceVideo({ plans });
  assert.equal((await probeClip(filePath)).audio.codec_name, 'aac');
});

test('when no format has sound, the first is saved silent', async () => {
  const plans = [
    await buildPlanThatClaimsAudio(`${PICTURE} ${H264} clip.mp4`),
    await buildPlanThatClaimsAudio(`${PICTURE} ${H264} -s 32x18 clip.mp4`),
  ];
  const { video, audio } = await probeClip((await produceVideo({ plans })).filePath);
  assert.deepEqual([video.width, audio], [160, undefined]);
});

test('sound that the first bytes of MPEG-TS do not identify is kept', async () => {
  // Blu-ray mode labels AAC as private data, and the noise keeps its packets far apart.
  const clipPath = await generateClip(
    `${buildPictureInput({ size: '320x180', durationSec: 3 })} ${buildToneInput({ durationSec: 3 })}
     -vf noise=alls=80:allf=t ${H264} -qp 15 -c:a aac clip.m2ts`,
  );
  const { audio } = await probeClip(await produceFromFile(clipPath, { expectsAudio: true }));
  assert.equal(audio?.codec_name, 'aac');
});
