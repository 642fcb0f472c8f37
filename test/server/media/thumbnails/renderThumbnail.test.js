import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_HISTORY_THUMBNAIL_BYTES } from '@stowreel/contract';
import { execa } from 'execa';
import { generateLadder, generateLargeClip, generateSmallClip } from '../describe/support/clips.js';
import { respondWith } from '../describe/support/routes.js';
import { startTestMedia } from '../describe/support/startTestMedia.js';
import { buildPictureInput, generateClip, H264 } from '../support/generateClip.js';
import { startSourceServer } from '../support/startSourceServer.js';

const { source, media, createTestMedia, describeFile, describeSite } = await startTestMedia();
const clipDescription = await describeFile(generateSmallClip());
const CLIP_FRAME_SIZE = '160x90';

function generateImage(size, fileName, filter = 'null') {
  return generateClip(`-f lavfi -i color=gray:size=${size} -vf ${filter} -frames:v 1 ${fileName}`);
}

function renderImageUrl(url) {
  return media.renderThumbnail({ description: { ...clipDescription, thumbnailUrls: [url] } });
}

async function readImageSize(jpeg) {
  const { stdout } = await execa({
    input: jpeg,
  })`ffprobe -v error -f jpeg_pipe -show_entries stream=width,height -of csv=p=0:s=x -`;
  return stdout;
}

async function readMeanBrightness(jpeg) {
  const { stdout } = await execa({
    input: jpeg,
    encoding: 'buffer',
  })`ffmpeg -v error -i - -vf scale=1:1 -pix_fmt gray -f rawvideo -`;
  return stdout[0];
}

const IMAGES = {
  'shrinks a landscape JPEG': ['1920x1080', 'image.jpg', '640x360'],
  'shrinks a portrait PNG': ['720x1280', 'image.png', '360x640'],
  'does not enlarge a small image': ['320x240', 'image.jpg', '320x240'],
  'uses a frame instead of an image over 40 megapixels': [
    '6400x6400',
    'image.jpg',
    CLIP_FRAME_SIZE,
  ],
};

for (const [name, [size, fileName, expectedSize]] of Object.entries(IMAGES)) {
  test(name, async () => {
    const { url } = source.mountFile(await generateImage(size, fileName));
    assert.equal(await readImageSize(await renderImageUrl(url)), expectedSize);
  });
}

test('keeps an image of pure noise within the history limit', async () => {
  const imagePath = await generateImage('640x640', 'image.png', 'noise=alls=100');
  const jpeg = await renderImageUrl(source.mountFile(imagePath).url);
  assert.equal(await readImageSize(jpeg), '640x640');
  assert.ok(jpeg.length <= MAX_HISTORY_THUMBNAIL_BYTES, `${jpeg.length} bytes`);
});

const UNUSABLE_IMAGE_ROUTES = {
  'is missing': respondWith(404),
  'is not an image': respondWith(200, {}, '<!doctype html>'),
  'exceeds 10 MiB': ({ response, body }) => response.end(Buffer.concat([body], 10 * 1024 ** 2 + 1)),
};

for (const [name, route] of Object.entries(UNUSABLE_IMAGE_ROUTES)) {
  test(`uses a frame when the thumbnail ${name}`, async () => {
    const { url } = source.mountFile(await generateImage('320x240', 'image.jpg'), route);
    assert.equal(await readImageSize(await renderImageUrl(url)), CLIP_FRAME_SIZE);
  });
}

test('does not fetch a thumbnail from a private address', async (context) => {
  const privateSource = await startSourceServer();
  context.after(privateSource.close);
  const { url, requests } = privateSource.mountFile(await generateImage('320x240', 'image.jpg'));
  await renderImageUrl(url);
  assert.equal(requests.length, 0);
});

test('takes a frame from a large MP4 whose index is last', async () => {
  const description = await describeFile(generateLargeClip('-c copy clip.mp4'));
  assert.equal(await readImageSize(await media.renderThumbnail({ description })), CLIP_FRAME_SIZE);
});

test('takes a frame from the smallest option of a playlist', async () => {
  const description = await describeSite('master.m3u8', { directory: await generateLadder() });
  assert.equal(await readImageSize(await media.renderThumbnail({ description })), '640x360');
});

test('gives an anamorphic frame its displayed shape', async () => {
  const description = await describeFile(
    generateClip(`${buildPictureInput()} -vf setsar=2 ${H264} clip.mp4`),
  );
  assert.equal(await readImageSize(await media.renderThumbnail({ description })), '320x90');
});

test('skips black frames at the start', async () => {
  const clip = generateClip(`${buildPictureInput()} -vf fade=in:st=1:d=0.1 ${H264} clip.mp4`);
  const jpeg = await media.renderThumbnail({ description: await describeFile(clip) });
  assert.ok((await readMeanBrightness(jpeg)) > 60);
});

test('takes a black frame when there is no other', async () => {
  const clip = generateClip(`-f lavfi -i color=black:size=160x90:duration=1 ${H264} clip.mp4`);
  const jpeg = await media.renderThumbnail({ description: await describeFile(clip) });
  assert.equal(await readImageSize(jpeg), CLIP_FRAME_SIZE);
});

test('renders each item of a page from its own image or frame', async () => {
  const url = clipDescription.sourceUrl;
  const thumbnail = source.mountFile(await generateImage('320x240', 'image.jpg')).url;
  const entries = [{ url }, { url, thumbnail }, { url }];
  const runExtractor = async ({ item }) => ({ entries: item ? [entries[item - 1]] : entries });
  const { describeVideo, renderThumbnail } = await createTestMedia({ runExtractor });
  const description = await describeVideo({ url: `${source.mount({}).baseUrl}/page` });

  assert.equal(await readImageSize(await renderThumbnail({ description, item: 2 })), '320x240');
  assert.equal(
    await readImageSize(await renderThumbnail({ description, item: 3 })),
    CLIP_FRAME_SIZE,
  );
});

test('rejects with not_found for an item that the page lacks', async () => {
  const request = { description: clipDescription, item: 2 };
  await assert.rejects(media.renderThumbnail(request), { code: 'not_found' });
});
