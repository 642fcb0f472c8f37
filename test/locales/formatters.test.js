import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFormatters } from '../../locales/createFormatters.js';
import { createI18n } from '../../locales/createI18n.js';

const { t } = createI18n(['en']);
const english = createFormatters({ language: 'en-US', t });
const arabic = createFormatters({ language: 'ar-EG', t });

test('a size is in megabytes, with two significant digits below 10', () => {
  assert.deepEqual(
    [0, 900, 146_000, 4_840_000, 48_400_000, 1_234_000_000].map(english.formatSize),
    ['0 MB', '0.01 MB', '0.15 MB', '4.8 MB', '48 MB', '1,234 MB'],
  );
});

test('a duration shows hours only when it has any', () => {
  assert.deepEqual([8, 600, 3725].map(english.formatVideoDuration), ['0:08', '10:00', '1:02:05']);
});

test('an unknown duration has no label', () => {
  assert.equal(english.formatVideoDuration(0), null);
});

test('an unfinished transfer never reads 100%', () => {
  assert.equal(english.formatPercent(0.999), '99%');
});

test('a quality shows its real height when that is known', () => {
  assert.equal(english.formatQuality({ quality: '720p', height: 540 }), '540p');
  assert.equal(english.formatQuality({ quality: 'best', height: 0 }), 'Best');
});

test('the region selects the digits', () => {
  assert.equal(arabic.formatVideoDuration(65), '١:٠٥');
});

test('the region selects the order of a date', () => {
  const timestamp = new Date(2027, 2, 9, 12).toISOString();
  assert.equal(english.formatDay(timestamp), 'Mar 9, 2027');
  assert.equal(createFormatters({ language: 'en-GB', t }).formatDay(timestamp), '9 Mar 2027');
});

test('an address is isolated only in a right-to-left language', () => {
  assert.equal(arabic.formatAddress('1234@example.test'), '\u20681234@example.test\u2069');
  assert.equal(english.formatAddress('1234@example.test'), '1234@example.test');
});

test('right-to-left details are separated by a dash, which cannot be read as a zero', () => {
  assert.equal(arabic.formatDetails(['٢٠٢٧', '٧:٠٨']), '٢٠٢٧ \u200F– ٧:٠٨');
});
