import assert from 'node:assert/strict';
import { readdir, stat } from 'node:fs/promises';
import { test } from 'node:test';
import { buildPictureInput, buildToneInput, generateClip, H264 } from '../support/generateClip.js';
import { sendBody } from '../support/startSourceServer.js';
import { AAC, generateLargeClip, generateSmallClip, INPUTS } from './support/clips.js';
import { redirectTo, sendIgnoringRange, sendWithoutLength } from './support/routes.js';
import { listHeights, startTestMedia } from './support/startTestMedia.js';

const { source, media, scratchDirectory, createTestMedia, describeFile, describeSite } =
  await startTestMedia();
const KEY = '00112233445566778899aabbccddeeff';
const ENCRYPTION = `-encryption_scheme cenc-aes-ctr -encryption_key ${KEY} -encryption_kid ${KEY}`;

test('describes a direct file without starting yt-dlp', async (context) => {
  const runExtractor = context.mock.fn();
  const { describeVideo } = await createTestMedia({ runExtractor });
  const { url } = source.mountFile(await generateSmallClip());
  const { options, describedAt, thumbnailUrls, ...fields } = await describeVideo({ url });

  const expected = {
    sourceUrl: url,
    item: null,
    site: '127.0.0.1',
    videoKey: url,
    title: 'clip',
    durationSec: 2,
  };
  assert.deepEqual(fields, expected);
  assert.equal(runExtractor.mock.callCount(), 0);
});

test('recognises a file behind a short link by its bytes', async () => {
  const { url } = source.mountFile(await generateSmallClip());
  const description = await describeSite('s', { routes: { s: redirectTo(url) } });
  assert.equal(description.options[0].plans[0].video.formatId, 'direct');
});

test('takes the title from Content-Disposition', async () => {
  const headers = { 'content-disposition': `inline; filename*=UTF-8''${encodeURI('رحلة 1.mp4')}` };
  const route = (exchange) => sendBody(exchange, exchange.body, { headers });
  assert.equal((await describeFile(generateSmallClip(), route)).title, 'رحلة 1');
});

const SHAPES = {
  portrait: { size: '720x1280', heights: [720, 720, null] },
  cinematic: { size: '1920x802', heights: [802, null, null] },
  anamorphic: { size: '360x480', filter: 'setsar=2', heights: [480, 480, 480] },
  oversized: { size: '4400x2400', heights: [2160, null, null] },
};

for (const [name, { size, filter = 'null', heights }] of Object.entries(SHAPES)) {
  test(`the height is the shorter side as shown: ${name}`, async () => {
    const input = buildPictureInput({ size, rate: 2, durationSec: 1 });
    const clip = generateClip(`${input} -vf ${filter} ${H264} clip.mp4`);
    assert.deepEqual(listHeights(await describeFile(clip)), heights);
  });
}

test('a picture that phones cannot decode needs conversion', async () => {
  const clip = generateClip(`${INPUTS} ${H264} -pix_fmt yuv444p ${AAC} clip.mp4`);
  assert.equal((await describeFile(clip)).options[0].needsConversion, true);
});

test('a silent video is available and expects no audio', async () => {
  const clip = generateClip(`${buildPictureInput()} ${H264} clip.mp4`);
  assert.equal((await describeFile(clip)).options[0].plans[0].expectsAudio, false);
});

test('times an AVI file by its picture, which has no presentation times', async () => {
  const inputs = `${buildPictureInput({ durationSec: 3 })} ${buildToneInput({ durationSec: 1 })}`;
  const clip = generateClip(`${inputs} ${H264} -bf 2 -c:a mp3 clip.avi`);
  assert.equal((await describeFile(clip)).durationSec, 3);
});

const LARGE_FILES = {
  'an MP4 with the index first': '-movflags +faststart clip.mp4',
  'an MP4 with the index last': 'clip.mp4',
  'a fragmented MP4': '-movflags frag_keyframe+empty_moov clip.mp4',
  'an MP4 with a segment index': '-an -movflags frag_keyframe+dash+global_sidx clip.mp4',
  'a Matroska file': 'clip.mkv',
  'a Matroska file without a duration': '-live 1 clip.mkv',
  'an FLV file': 'clip.flv',
  'an MPEG-TS file': 'clip.ts',
};

for (const [name, outputOptions] of Object.entries(LARGE_FILES)) {
  test(`finds the height and duration of ${name} from a sample`, async () => {
    const description = await describeFile(generateLargeClip(`-c copy ${outputOptions}`));
    assert.deepEqual([description.options[0].height, description.durationSec], [90, 20]);
  });
}

test('reads an index at the end of a file with few requests', async () => {
  const { url, requests } = source.mountFile(await generateLargeClip('-c copy clip.mp4'));
  await media.describeVideo({ url });
  assert.ok(requests.length <= 3, `${requests.length} requests`);
});

for (const [name, route] of Object.entries({
  'ignores Range': sendIgnoringRange,
  'gives no length': sendWithoutLength,
})) {
  test(`reaches an index at the end of a file on a site that ${name}`, async () => {
    const description = await describeFile(generateLargeClip('-c copy clip.mp4'), route);
    assert.deepEqual([description.options[0].height, description.durationSec], [90, 20]);
  });
}

test('takes the size from the MP4 index when the site gives no length', async () => {
  const filePath = await generateLargeClip('-c copy -movflags +faststart clip.mp4');
  const { options } = await describeFile(filePath, sendWithoutLength);
  assert.ok(Math.abs(options[0].sizeBytes / (await stat(filePath)).size - 1) < 0.02);
});

test('reports an unknown size when nothing indicates it', async () => {
  const { options } = await describeFile(generateLargeClip('-c copy clip.ts'), sendWithoutLength);
  assert.deepEqual([options[0].available, options[0].sizeBytes], [true, 0]);
});

for (const container of ['-f mpegts', '-f flv -flvflags no_duration_filesize']) {
  test(`refuses an endless response made with ${container} as live`, async () => {
    const filePath = await generateLargeClip(`-t 2 -c copy ${container} clip.ts`);
    const { url } = source.mountFile(filePath, ({ response, body }) => response.write(body));
    const { describeVideo } = await createTestMedia({ limits: { liveObservationMs: 2000 } });
    await assert.rejects(describeVideo({ url }), { reason: 'live' });
  });
}

const REFUSED_FILES = {
  'an audio file': { command: `${buildToneInput()} ${AAC} clip.mp4`, reason: 'no_video' },
  'an audio file with cover art': {
    command: `${buildToneInput()} ${buildPictureInput({ rate: 1, durationSec: 1 })} -map 0 -map 1 ${AAC} -c:v mjpeg -disposition:v attached_pic clip.mp4`,
    reason: 'no_video',
  },
  'an encrypted MP4': { command: `${INPUTS} ${H264} ${AAC} ${ENCRYPTION} clip.mp4`, reason: 'drm' },
  'a video over six hours': {
    command: `${buildPictureInput({ rate: '1/60', durationSec: 21_720 })} ${H264} clip.mp4`,
    reason: 'too_long',
  },
};

for (const [name, { command, reason }] of Object.entries(REFUSED_FILES)) {
  test(`refuses ${name} with ${reason}`, async () => {
    await assert.rejects(describeFile(generateClip(command)), { reason });
  });
}

test('refuses a large encrypted MP4 whose index is last', async () => {
  const clip = generateLargeClip(`-c copy ${ENCRYPTION} clip.mp4`);
  await assert.rejects(describeFile(clip), { code: 'protected_content', reason: 'drm' });
});

test('refuses a file over 16 GiB', async () => {
  const route = ({ response, body }) => {
    const contentRange = `bytes 0-${body.length - 1}/${16 * 1024 ** 3 + 1}`;
    response.writeHead(206, { 'content-range': contentRange }).end(body);
  };
  await assert.rejects(describeFile(generateSmallClip(), route), { reason: 'too_large' });
});

test('reports an MP4 that ends before its index as damaged', async () => {
  const route = (exchange) => sendBody(exchange, exchange.body.subarray(0, 5000));
  await assert.rejects(describeFile(generateSmallClip(), route), { reason: 'damaged' });
});

test('leaves no sample in the scratch directory', async () => {
  await describeFile(generateSmallClip());
  assert.deepEqual(await readdir(scratchDirectory), []);
});
