import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectByteRange } from '../../../server/files/byteRanges.js';

const WHOLE_FILE = { start: 0, end: 99, isPartial: false };
const buildPart = (start, end) => ({ start, end, isPartial: true });

const CASES = [
  [{}, WHOLE_FILE],
  [{ range: 'bytes=0-0' }, buildPart(0, 0)],
  [{ range: 'bytes=0-' }, buildPart(0, 99)],
  [{ range: 'bytes=40-' }, buildPart(40, 99)],
  [{ range: 'bytes=40-999999999999999999999' }, buildPart(40, 99)],
  [{ range: 'bytes=-10' }, buildPart(90, 99)],
  [{ range: 'bytes=-500' }, buildPart(0, 99)],
  [{ range: 'bytes=0-9,10-19' }, buildPart(0, 19)],
  [{ range: 'bytes=0-9,50-59' }, WHOLE_FILE],
  [{ range: 'bytes=abc' }, WHOLE_FILE],
  [{ range: 'bytes=1' }, WHOLE_FILE],
  [{ range: 'bytes=1-2-3' }, WHOLE_FILE],
  [{ range: 'bytes=-' }, WHOLE_FILE],
  [{ range: 'items=0-9' }, WHOLE_FILE],
  [{ range: 'bytes=100-' }, null],
  [{ range: 'bytes=-0' }, null],
  [{ range: 'bytes=40-', 'if-range': '"current"' }, buildPart(40, 99)],
  [{ range: 'bytes=40-', 'if-range': '"previous"' }, WHOLE_FILE],
  [{ range: 'bytes=40-', 'if-range': 'W/"current"' }, WHOLE_FILE],
  [{ range: 'bytes=40-', 'if-range': 'Wed, 01 May 2030 12:00:00 GMT' }, WHOLE_FILE],
  [{ range: 'bytes=100-', 'if-range': '"previous"' }, WHOLE_FILE],
];

for (const [headers, expected] of CASES) {
  test(`${JSON.stringify(headers)} selects ${JSON.stringify(expected)}`, () => {
    assert.deepEqual(selectByteRange({ headers, sizeBytes: 100, etag: '"current"' }), expected);
  });
}
