import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { cleanLink, extractLink, MAX_LINK_LENGTH } from '@stowreel/contract';
import fc from 'fast-check';

const LINK = 'https://clips.test/watch?v=Xy_9-&t=42';
const PROPERTY_OPTIONS = { seed: 7, numRuns: 500 };

describe('finds the same link', () => {
  const textByCase = {
    'between white space': `\t ${LINK}\r\n`,
    'before a second link': `first ${LINK} then https://clips.test/other`,
    'before a full stop': `It is at ${LINK}.`,
    'before repeated punctuation': `${LINK}?!`,
    'before an ellipsis character': `${LINK}…`,
    'in parentheses': `(from ${LINK}),`,
    'before an unclosed bracket': `${LINK}(worth it)`,
    'in angle brackets': `<${LINK}>`,
    'in straight quotes': `'${LINK}'`,
    'in curly quotes': `“${LINK}”`,
    'in guillemets': `«${LINK}»`,
    'in a Markdown link': `[${LINK}](${LINK})`,
    'in bold markers': `*${LINK}*`,
    'in Chinese text without spaces': `快来看${LINK}。真不错`,
    'before a Hindi danda': `यह देखो ${LINK}।`,
    'before an Urdu full stop': `یہ دیکھیں ${LINK}۔`,
    'between direction marks': `\u202A${LINK}\u202C؟`,
    'before an emoji': `${LINK}😂`,
    'before a no-break space': `${LINK}\u00A0sent from my phone`,
    'with a zero-width space inside': LINK.replace('watch', 'wat\u200Bch'),
    'with a capitalized scheme and host': LINK.replace('https://clips', 'HTTPS://Clips'),
    'after a bare scheme': `https://? no, ${LINK}`,
  };
  for (const [name, text] of Object.entries(textByCase)) {
    test(name, () => assert.equal(extractLink(text), LINK));
  }
});

describe('keeps a link whole', () => {
  const links = [
    'https://clips.test/wiki/Rain_(short_film)',
    'https://clips.test/v/abc_',
    'https://clips.test/v/abc-',
    'https://clips.test/v?tag[]=a&tag[]=b',
    "https://clips.test/rock'n'roll",
    'https://clips.test/1914–1918',
    'https://clips.test/فيديو/می\u200Cروم',
    'http://[::1]:8080/video.mp4',
  ];
  for (const link of links) {
    test(link, () => assert.equal(extractLink(link), link));
  }
});

describe('returns null', () => {
  const texts = [
    '',
    'hello',
    'http://',
    'https:///path',
    'file:///a.mp4',
    'https://a.test:port/',
    'https://a.test\\@b.test/',
  ];
  for (const text of texts) {
    test(`for "${text}"`, () => assert.equal(extractLink(text), null));
  }
});

test('accepts a link of the maximum length', () => {
  const link = LINK.padEnd(MAX_LINK_LENGTH, '0');
  assert.equal(extractLink(`see ${link} now`), link);
});

test('refuses a link one character longer', () => {
  assert.equal(extractLink(LINK.padEnd(MAX_LINK_LENGTH + 1, '0')), null);
});

test('any surrounding text leaves the link unchanged', () => {
  const anyText = fc.string({ unit: 'grapheme' });
  const property = fc.property(anyText, anyText, (prefix, suffix) => {
    assert.equal(extractLink(`${prefix}${LINK} ${suffix}`), LINK);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('extraction is idempotent, so app and server agree', () => {
  const property = fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (suffix) => {
    const link = extractLink(LINK + suffix);
    assert.equal(extractLink(link), link);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('cleaning an extracted link never changes its host', () => {
  const unit = fc.constantFrom('a.test', 'b.test', '80', ...'@:/\\?#');
  const property = fc.property(fc.string({ unit }), (text) => {
    const link = extractLink(`https://${text}`);
    fc.pre(link !== null);
    assert.equal(new URL(cleanLink(link)).host, new URL(link).host);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
