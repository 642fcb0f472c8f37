import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertExtractorVideo } from '../../../../server/media/describe/extractor/extractorVideo.js';
import { buildOptions } from '../../../../server/media/describe/options/buildOptions.js';
import { listHeights } from './support/startTestMedia.js';

function buildFormat(id, fields) {
  return { format_id: id, url: `https://videos.test/${id}`, protocol: 'https', ...fields };
}

function buildVideo(id, size, fields) {
  const [width, height] = size.split('x').map(Number);
  return buildFormat(id, { width, height, vcodec: 'avc1.64001F', acodec: 'none', ...fields });
}

const buildAudio = (id, fields) =>
  buildFormat(id, { vcodec: 'none', acodec: 'mp4a.40.2', ...fields });
const buildMuxed = (id, size, fields) => buildVideo(id, size, { acodec: 'mp4a.40.2', ...fields });

function describeReply(formats, fields) {
  return buildOptions(convertExtractorVideo({ duration: 100, formats, ...fields }).formats);
}

/** The plans of Best, each as its format ids joined by a plus sign. */
function listBestPlans(formats) {
  const { plans } = describeReply(formats).options[0];
  return plans.map(({ video, audio }) =>
    audio ? `${video.formatId}+${audio.formatId}` : video.formatId,
  );
}

const LADDERS = {
  landscape: [
    ['640x360', '960x540', '1280x720', '1920x1080'],
    [1080, 720, 360],
  ],
  portrait: [
    ['480x854', '720x1280', '1080x1920'],
    [1080, 720, 480],
  ],
  cinematic: [
    ['854x356', '1280x534', '1920x802'],
    [802, 534, 356],
  ],
  'only small': [['320x240'], [240, 240, 240]],
  'only large': [['1920x1080'], [1080, null, null]],
  '8K': [
    ['3840x2160', '7680x4320'],
    [2160, null, null],
  ],
};

for (const [name, [sizes, expectedHeights]] of Object.entries(LADDERS)) {
  test(`each option takes the tallest format at or below it: ${name}`, () => {
    const formats = sizes.map((size) => buildVideo(size, size));
    assert.deepEqual(listHeights(describeReply(formats)), expectedHeights);
  });
}

const VIDEO_PREFERENCES = {
  'SDR to HDR': [{ vcodec: 'vp9' }, { vcodec: 'vp09.02.40.10', dynamic_range: 'HDR10', tbr: 900 }],
  'H.264 to a higher frame rate': [{ fps: 30 }, { vcodec: 'av01.0.08M.08', fps: 60 }],
  '8-bit to 10-bit H.264': [{}, { vcodec: 'avc1.6E001F', tbr: 900 }],
  'a clean to a watermarked format': [{ vcodec: 'h265' }, { preference: -2 }],
  'a file to a playlist': [{ tbr: 500 }, { protocol: 'm3u8_native', tbr: 900 }],
  'a decodable to a taller format': [{}, { vcodec: 'vvc1.1.L51', width: 1920, height: 1080 }],
  'a clear to a taller DRM format': [{}, { has_drm: true, width: 1920, height: 1080 }],
  'a video to a storyboard': [{}, { protocol: 'mhtml', vcodec: 'images', height: 1080 }],
};

for (const [name, [preferred, other]] of Object.entries(VIDEO_PREFERENCES)) {
  test(`prefers ${name}`, () => {
    const formats = [
      buildVideo('preferred', '1280x720', preferred),
      buildVideo('other', '1280x720', other),
    ];
    assert.deepEqual(listBestPlans(formats), ['preferred']);
  });
}

const AUDIO_PREFERENCES = {
  'the original language to AAC': [{ acodec: 'opus', language_preference: 10 }, { tbr: 256 }],
  'AAC to a higher bit rate': [{ tbr: 128 }, { acodec: 'opus', tbr: 160 }],
  'stereo to surround AAC': [
    { audio_channels: 2, tbr: 128 },
    { audio_channels: 6, tbr: 384 },
  ],
  'the higher audio bit rate': [{ tbr: 128 }, { tbr: 48 }],
};

for (const [name, [preferred, other]] of Object.entries(AUDIO_PREFERENCES)) {
  test(`prefers ${name}`, () => {
    const formats = [
      buildVideo('video', '1280x720'),
      buildAudio('preferred', preferred),
      buildAudio('other', other),
    ];
    assert.deepEqual(listBestPlans(formats), ['video+preferred']);
  });
}

test('replaces dubbed sound in a muxed format with the original', () => {
  const formats = [
    buildMuxed('dubbed', '1280x720'),
    buildAudio('original', { language_preference: 10 }),
  ];
  assert.deepEqual(listBestPlans(formats), ['dubbed+original']);
});

test('a silent format gives way to a smaller one with sound', () => {
  const formats = [buildMuxed('sound', '640x360'), buildVideo('silent', '1280x720')];
  assert.deepEqual(listBestPlans(formats), ['sound']);
});

test('adds fallback plans for sound that is only claimed', () => {
  const formats = [buildMuxed('small', '640x360'), buildMuxed('large', '1280x720')];
  assert.deepEqual(listBestPlans(formats), ['large', 'small']);
});

test('the size of a copy is the sum of its formats', () => {
  const formats = [
    buildVideo('video', '1280x720', { filesize: 9000 }),
    buildAudio('audio', { filesize: 500 }),
  ];
  assert.equal(describeReply(formats).options[0].sizeBytes, 9500);
});

test('the size of a conversion follows the planned bit rate', () => {
  const formats = [buildVideo('video', '3840x2160', { vcodec: 'vp9', filesize: 80_000_000 })];
  const { sizeBytes, needsConversion, plans } = describeReply(formats).options[0];
  assert.equal(needsConversion, true);
  assert.ok(Math.abs(sizeBytes / ((plans[0].videoBitrate * 100) / 8) - 1) < 0.01);
});

test('a format over 16 GiB gives way to a smaller one', () => {
  const formats = [
    buildVideo('small', '1280x720'),
    buildVideo('huge', '3840x2160', { filesize: 17 * 1024 ** 3 }),
  ];
  assert.deepEqual(listBestPlans(formats), ['small']);
});

test('a reply without a format list is its own format', () => {
  assert.deepEqual(
    listHeights(describeReply(undefined, buildMuxed('only', '640x360'))),
    [360, 360, 360],
  );
});

const VIDEO = buildMuxed('video', '640x360');
const REFUSED_REPLIES = {
  'only audio': ['no_video', [buildAudio('audio')]],
  'DRM video and clear audio': ['drm', [{ ...VIDEO, has_drm: true }, buildAudio('audio')]],
  'private availability': ['login', [VIDEO], { availability: 'private' }],
  'subscriber availability': ['login', [VIDEO], { availability: 'subscriber_only' }],
  'a live status': ['live', [VIDEO], { live_status: 'is_live' }],
  'a duration over six hours': ['too_long', [VIDEO], { duration: 21_601 }],
  'only formats over 16 GiB': ['too_large', [{ ...VIDEO, filesize: 17 * 1024 ** 3 }]],
};

for (const [name, [reason, formats, fields]] of Object.entries(REFUSED_REPLIES)) {
  test(`refuses a reply with ${name} as ${reason}`, () => {
    assert.throws(() => describeReply(formats, fields), { reason });
  });
}
