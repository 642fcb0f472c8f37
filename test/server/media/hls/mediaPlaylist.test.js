import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AppError } from '@stowreel/contract';
import fc from 'fast-check';
import { convertMediaPlaylist } from '../../../../server/media/hls/mediaPlaylist.js';
import { parsePlaylist } from '../../../../server/media/hls/parsePlaylist.js';

const BASE_URL = 'https://videos.test/clip';
const SEGMENT = '#EXTINF:2,\na.ts';
const AES_KEY = '#EXT-X-KEY:METHOD=AES-128,URI="key"';

const readText = (text) => convertMediaPlaylist(parsePlaylist(text), `${BASE_URL}/index.m3u8`);
const readLines = (...lines) => readText(['#EXTM3U', ...lines, '#EXT-X-ENDLIST'].join('\n'));

test('resolves segment URLs and sums their durations', () => {
  const { durationSec, segments } = readLines(SEGMENT, '#EXTINF:1.5,Title', '/b.ts?token=1');
  assert.equal(durationSec, 3.5);
  assert.deepEqual(
    segments.map(({ url }) => url),
    [`${BASE_URL}/a.ts`, 'https://videos.test/b.ts?token=1'],
  );
});

test('accepts a byte order mark, CRLF, comments and unknown tags', () => {
  const text =
    '\uFEFF#EXTM3U\r\n# note\r\n#EXT-X-CUSTOM:1\r\n#EXTINF:2\r\n a.ts \r\n#EXT-X-ENDLIST';
  assert.equal(readText(text).segments[0].url, `${BASE_URL}/a.ts`);
});

test('a byte range without an offset follows the previous one', () => {
  const { segments } = readLines(
    '#EXT-X-BYTERANGE:100@50',
    SEGMENT,
    '#EXT-X-BYTERANGE:70',
    SEGMENT,
  );
  assert.deepEqual(segments[1].byteRange, { offset: 150, length: 70 });
});

test('a key without an IV uses the media sequence number', () => {
  const { segments } = readLines('#EXT-X-MEDIA-SEQUENCE:255', AES_KEY, SEGMENT, SEGMENT);
  assert.equal(segments[1].key.iv.toString('hex'), '100'.padStart(32, '0'));
});

test('METHOD=NONE ends the encryption', () => {
  const { segments } = readLines(AES_KEY, SEGMENT, '#EXT-X-KEY:METHOD=NONE', SEGMENT);
  assert.deepEqual(
    segments.map(({ key }) => key?.url),
    [`${BASE_URL}/key`, undefined],
  );
});

test('only a key above the map encrypts the init segment', () => {
  const map = '#EXT-X-MAP:URI="init.mp4"';
  assert.equal(readLines(map, AES_KEY, SEGMENT).segments[0].initSegment.key, null);
  assert.equal(readLines(AES_KEY, map, SEGMENT).segments[0].initSegment.key.url, `${BASE_URL}/key`);
});

test('marks discontinuities and ignores one after the last segment', () => {
  const { segments } = readLines(SEGMENT, '#EXT-X-DISCONTINUITY', SEGMENT, '#EXT-X-DISCONTINUITY');
  assert.deepEqual(
    segments.map(({ isDiscontinuity }) => isDiscontinuity),
    [false, true],
  );
});

const DRM_TAGS = {
  FairPlay: '#EXT-X-KEY:METHOD=SAMPLE-AES,URI="skd://1",KEYFORMAT="com.apple.streamingkeydelivery"',
  'sample encryption': '#EXT-X-KEY:METHOD=SAMPLE-AES-CTR,URI="key"',
  'a licence URI': '#EXT-X-KEY:METHOD=AES-128,URI="skd://1"',
  'a key format before a plain key': `${AES_KEY},KEYFORMAT="com.microsoft.playready"\n${AES_KEY}`,
};

for (const [name, tags] of Object.entries(DRM_TAGS)) {
  test(`refuses ${name} as DRM`, () => {
    assert.throws(() => readLines(tags, SEGMENT), { code: 'protected_content', reason: 'drm' });
  });
}

test('refuses a playlist without an end as live', () => {
  assert.throws(() => readText(`#EXTM3U\n${SEGMENT}`), { reason: 'live' });
});

test('accepts 50,000 segments and no more', () => {
  assert.equal(readLines(`${SEGMENT}\n`.repeat(50_000)).segments.length, 50_000);
  assert.throws(() => readLines(`${SEGMENT}\n`.repeat(50_001)), { reason: 'too_large' });
});

test('a malformed playlist gives usable segments or an AppError', () => {
  const tag = fc.constantFrom(
    '#EXTINF:',
    '#EXT-X-BYTERANGE:',
    '#EXT-X-KEY:',
    '#EXT-X-MAP:',
    '#EXT-X-MEDIA-SEQUENCE:',
    '#EXT-X-STREAM-INF:',
    '',
  );
  const value = fc.constantFrom(
    '',
    '2,',
    '-1',
    'x@y',
    '9@1',
    'URI="',
    'URI="i"',
    'http://[',
    'METHOD=AES-128',
    'METHOD=AES-128,URI="k",IV=0x1',
  );
  const line = fc.tuple(tag, value).map((parts) => parts.join(''));
  const isUsable = ({ byteRange, key, durationSec }) =>
    durationSec >= 0 && (!byteRange || byteRange.length > 0) && (!key || key.iv.length === 16);
  const property = fc.property(fc.array(line, { maxLength: 6 }), (lines) => {
    try {
      return readLines(...lines, SEGMENT).segments.every(isUsable);
    } catch (error) {
      return error instanceof AppError;
    }
  });
  fc.assert(property, { seed: 1, numRuns: 3000 });
});
