import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chooseSizeCorrection } from '../../../../server/media/finish/chooseEncoding.js';

/** The next bit rate for a silent one-second clip that was planned at 800 kbit/s. */
function getCorrectedBitrate({ videoBitrate = 800_000, sizeBytes, shownSizeBytes = 100_000 }) {
  return chooseSizeCorrection({
    encoding: { videoBitrate },
    output: { durationSec: 1, video: { durationSec: 1, bitrate: sizeBytes * 8 } },
    sizeBytes,
    shownSizeBytes,
    describedVideoBitrate: 800_000,
  })?.videoBitrate;
}

test('a conversion near the size shown is not repeated', () => {
  assert.equal(getCorrectedBitrate({ sizeBytes: 95_000 }), undefined);
});

test('a conversion that is too large is repeated at a lower bit rate', () => {
  assert.equal(getCorrectedBitrate({ sizeBytes: 400_000 }), 200_000);
});

test('a corrected conversion that is still too small is corrected again', () => {
  assert.equal(getCorrectedBitrate({ videoBitrate: 2_400_000, sizeBytes: 80_000 }), 3_000_000);
});

test('an estimate far below the planned bit rate does not lower the quality', () => {
  assert.equal(getCorrectedBitrate({ sizeBytes: 100_000, shownSizeBytes: 10_000 }), undefined);
});
