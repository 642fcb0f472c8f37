import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { buildPictureInput, generateClip, H264 } from '../support/generateClip.js';
import {
  hashVideoFrames,
  listVideoFrames,
  probeClip,
  readColorGrid,
} from '../support/inspectClip.js';
import { buildStream, startTestProducer } from '../support/startTestProducer.js';

const { source, produceVideo, produceFromFile, close } = await startTestProducer();
after(close);

const PICTURE = buildPictureInput({ durationSec: 0.4 });
const VP9 = '-c:v libvpx-vp9 -deadline realtime -cpu-used 8';
const RED_BESIDE_BLUE = '-f lavfi -i color=red:s=160x90:d=0.4,drawbox=x=80:c=blue:t=fill';

const nameColor = ([red, , blue]) => (red > blue ? 'red' : 'blue');

const CONVERTED_PICTURES = {
  VP9: `${VP9} clip.webm`,
  AV1: '-c:v libaom-av1 -cpu-used 8 -usage realtime clip.mp4',
  HEVC: '-c:v libx265 -preset ultrafast -x265-params log-level=error clip.mov',
  'MPEG-4 in 3GP': '-c:v mpeg4 clip.3gp',
  '10-bit H.264': `${H264} -pix_fmt yuv420p10le clip.mkv`,
  '4:4:4 H.264': `${H264} -pix_fmt yuv444p clip.mp4`,
};

for (const [name, encoding] of Object.entries(CONVERTED_PICTURES)) {
  test(`${name} is converted to 8-bit 4:2:0 H.264 with every frame`, async () => {
    const filePath = await produceFromFile(await generateClip(`${PICTURE} ${encoding}`));
    const { video } = await probeClip(filePath);
    assert.deepEqual(
      [video.codec_name, video.profile, video.pix_fmt, video.nb_frames],
      ['h264', 'High', 'yuv420p', '10'],
    );
  });
}

for (const extension of ['mov', 'mkv', 'flv', 'ts']) {
  test(`H.264 in .${extension} is copied without loss`, async () => {
    const clipPath = await generateClip(`${PICTURE} ${H264} -bf 2 clip.${extension}`);
    const filePath = await produceFromFile(clipPath);
    assert.equal(await hashVideoFrames(filePath), await hashVideoFrames(clipPath));
  });
}

test('the bytes decide the treatment, not the extension', async () => {
  const filePath = await produceFromFile(await generateClip(`${PICTURE} ${VP9} -f webm clip.mp4`));
  assert.equal((await probeClip(filePath)).video.codec_name, 'h264');
});

test('odd sides become even', async () => {
  const clipPath = await generateClip(`${PICTURE} -vf scale=161:121,setsar=1 ${VP9} clip.webm`);
  const { video } = await probeClip(await produceFromFile(clipPath));
  assert.deepEqual([video.width, video.height], [160, 120]);
});

test('anamorphic video gets square pixels and keeps its shape', async () => {
  const clipPath = await generateClip(`${PICTURE} -vf setsar=2 ${H264} clip.mp4`);
  const { video } = await probeClip(await produceFromFile(clipPath));
  assert.deepEqual([video.width, video.height, video.sample_aspect_ratio], [320, 90, '1:1']);
});

test('interlaced video becomes progressive', async () => {
  const clipPath = await generateClip(
    `${PICTURE} -s 160x96 -aspect 5:3 ${H264} -flags +ildct i.ts`,
  );
  const { video } = await probeClip(await produceFromFile(clipPath));
  assert.equal(video.field_order, 'progressive');
});

for (const [treatment, encoding] of [
  ['copied', H264],
  ['converted', '-c:v mpeg4'],
]) {
  test(`rotated video is displayed upright when ${treatment}`, async () => {
    const clip = await readFile(await generateClip(`${RED_BESIDE_BLUE} ${encoding} clip.mp4`));
    const clockwiseQuarterTurn = [0, 0x10000, 0, -0x10000, 0];
    const matrixOffset = clip.indexOf('tkhd') + 44;
    clockwiseQuarterTurn.forEach((value, index) =>
      clip.writeInt32BE(value, matrixOffset + 4 * index),
    );
    const { baseUrl } = source.mount({ routes: { 'clip.mp4': clip } });

    const { filePath } = await produceVideo({ video: buildStream(`${baseUrl}/clip.mp4`) });

    const topAndBottom = await readColorGrid(filePath, { columnCount: 1, rowCount: 2 });
    assert.deepEqual(topAndBottom.map(nameColor), ['red', 'blue']);
  });
}

test('a conversion keeps the timestamps of variable-rate video', async () => {
  const selection = "-vf select='lt(n,3)+eq(n,20)+eq(n,45)' -fps_mode vfr";
  const clipPath = await generateClip(`${buildPictureInput()} ${selection} ${VP9} clip.webm`);
  const filePath = await produceFromFile(clipPath);
  const frameTimes = (await listVideoFrames(filePath)).map((frame) => Number(frame.pts_time));
  assert.deepEqual(frameTimes, [0, 0.04, 0.08, 0.8, 1.8]);
});

// The 10-bit BT.2020 Y, U and V that libzimg gives for `sdrColors`, with white at 203 nits.
for (const [name, transfer, gray, red] of [
  ['HDR10', 'smpte2084', [306, 512, 512], [317, 466, 586]],
  ['HLG', 'arib-std-b67', [260, 512, 512], [286, 455, 624]],
]) {
  test(`${name} is tone-mapped back to the colours that it was made from`, async () => {
    const sdrColors = [
      [64, 64, 64],
      [150, 30, 30],
    ];
    const planes = gray.map((value, index) => `'if(lt(X,W/2),${value},${red[index]})'`);
    const picture = `-f lavfi -i color=s=160x90:d=0.2,format=yuv420p10le,geq=${planes.join(':')}`;
    const tags = `setparams=colorspace=bt2020nc:color_primaries=bt2020:color_trc=${transfer}`;
    const clipPath = await generateClip(
      `${picture} -vf ${tags} ${H264} -pix_fmt yuv420p10le clip.mp4`,
    );

    const filePath = await produceFromFile(clipPath, { videoBitrate: 100_000 });

    const colors = await readColorGrid(filePath, { columnCount: 2, rowCount: 1 });
    const errors = colors.flat().map((value, index) => Math.abs(value - sdrColors.flat()[index]));
    assert.ok(Math.max(...errors) <= 12, `colours were ${JSON.stringify(colors)}`);
  });
}
