import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  canCopyVideo,
  getConvertedFrameSize,
  getConvertedVideoBitrate,
} from '../../../../server/media/finish/compatibility.js';

const COMPATIBLE_VIDEO = {
  codec: 'h264',
  profile: 'High',
  level: 40,
  pixelFormat: 'yuv420p',
  width: 1920,
  height: 1080,
  sampleAspectRatio: 1,
  rotation: 0,
};

const VIDEO_CASES = [
  ['a quarter turn', { rotation: -90 }, true],
  ['almost square pixels', { sampleAspectRatio: 1280 / 1281 }, true],
  ['portrait 4K', { width: 2160, height: 3840, level: 51 }, true],
  ['a mirrored picture', { isMirrored: true }, false],
  ['a 45 degree turn', { rotation: 45 }, false],
  ['level 6', { level: 60 }, false],
  ['8K', { width: 7680, height: 4320 }, false],
  ['8-bit HDR', { isHdr: true }, false],
];

for (const [name, fields, isCopied] of VIDEO_CASES) {
  test(`H.264 with ${name} is ${isCopied ? 'copied' : 'converted'}`, () => {
    assert.equal(canCopyVideo({ ...COMPATIBLE_VIDEO, ...fields }), isCopied);
  });
}

test('a conversion scales 8K down to 4K', () => {
  const frameSize = getConvertedFrameSize({ displayWidth: 7680, displayHeight: 4320 });
  assert.deepEqual(frameSize, { width: 3840, height: 2160 });
});

const FULL_HD = { displayWidth: 1920, displayHeight: 1080, frameRate: 30 };

test('VP9 converts at twice its bit rate', () => {
  assert.equal(getConvertedVideoBitrate({ ...FULL_HD, codec: 'vp9', bitrate: 2e6 }), 4e6);
});

test('the bit rate of an editing codec is capped', () => {
  assert.ok(getConvertedVideoBitrate({ ...FULL_HD, codec: 'prores', bitrate: 150e6 }) < 20e6);
});
