import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { cleanTitle, deriveFileTitle } from '../../../../server/media/describe/titles.js';

test('joins lines and removes NUL and lone surrogates', () => {
  assert.equal(cleanTitle('  Sun\0set\uD83D\r\n\tover the ridge '), 'Sunset over the ridge');
});

test('cuts a long title before a grapheme that does not fit', () => {
  assert.equal(cleanTitle(`${'ب'.repeat(495)}👨‍👩‍👧‍👦`), 'ب'.repeat(495));
});

test('any text gives a well-formed title within the limit', () => {
  const unit = fc.constantFrom('a', ' ', '\0', '\n', '\uD83D', '\uDE00', '😀', 'कि', 'بِ');
  const property = fc.property(fc.string({ unit, maxLength: 900, size: 'max' }), (text) => {
    const title = cleanTitle(text);
    return title.length <= 500 && title.isWellFormed() && !/\p{Cc}/u.test(title);
  });
  fc.assert(property, { seed: 1 });
});

const TITLES_BY_PATH = {
  '/media/My%20trip.v2.mp4?token=1': 'My trip.v2',
  '/sunset/master.m3u8': 'sunset',
  '/100%.webm': '100%',
};

for (const [urlPath, expectedTitle] of Object.entries(TITLES_BY_PATH)) {
  test(`derives the title of ${urlPath}`, () => {
    assert.equal(deriveFileTitle({ url: `https://videos.test${urlPath}` }), expectedTitle);
  });
}
