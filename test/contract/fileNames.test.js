import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildFallbackFileName, buildFileName, MAX_FILE_STEM_BYTES } from '@stowreel/contract';
import fc from 'fast-check';

const SUFFIX = '_480p.mp4';
const PROPERTY_OPTIONS = { seed: 11, numRuns: 500 };
const buildStem = (title) => buildFileName(title, '480p')?.slice(0, -SUFFIX.length) ?? null;

const CASES = {
  'removes reserved characters': ['a/b\\c:d*e?f"g<h>i|j', 'abcdefghij'],
  'removes control characters': ['one\u0000\u0007\u009F two\n', 'one two'],
  'removes direction overrides': ['photo\u202Egpj\u2066', 'photogpj'],
  'removes lone surrogates': ['a\uD83Db\uDE00😀', 'ab😀'],
  'removes leading dots uncovered by other removals': ['? ./. hidden', 'hidden'],
  'keeps punctuation that file systems accept': ['50% off #1 [HD]!', '50% off #1 [HD]!'],
  'keeps joiners': ['می\u200Cروم 👩\u200D🚀', 'می\u200Cروم 👩\u200D🚀'],
  'composes accents': ['Cafe\u0301', 'Caf\u00E9'],
  'counts UTF-8 bytes, not characters': ['ب'.repeat(250), 'ب'.repeat(60)],
  'drops a flag that would be cut in half': [`${'x'.repeat(115)}🇵🇰`, 'x'.repeat(115)],
  'returns null when nothing remains': [' <*> ', null],
};

for (const [name, [title, expectedStem]] of Object.entries(CASES)) {
  test(name, () => assert.equal(buildStem(title), expectedStem));
}

test('ends with the quality and extension', () => {
  assert.equal(buildFileName('Rain', 'best'), 'Rain_best.mp4');
});

test('the fallback name holds the timestamp', () => {
  assert.equal(buildFallbackFileName(1800000000000), 'video_1800000000000.mp4');
});

test('any title gives a valid name within the byte limit', () => {
  const codeUnit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));
  const unit = fc.oneof(codeUnit, fc.string({ maxLength: 2 }));
  const property = fc.property(fc.string({ unit, maxLength: 200, size: 'max' }), (title) => {
    const stem = buildStem(title) ?? '';
    assert.ok(Buffer.byteLength(stem) <= MAX_FILE_STEM_BYTES);
    assert.ok(stem.isWellFormed());
    assert.doesNotMatch(stem, /^\.|[/\\:*?"<>|\p{Cc}\p{Bidi_Control}]/u);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a long title is cut between graphemes', () => {
  const grapheme = fc.constantFrom('a', 'بِّ', 'की', 'क्षि', '한', '👍🏽', '🇮🇳', '👩\u200D👩\u200D👧');
  const property = fc.property(fc.array(grapheme, { minLength: 60 }), (graphemes) => {
    const prefixes = graphemes.map((_, index) => graphemes.slice(0, index + 1).join(''));
    const normalizedPrefixes = prefixes.map((prefix) => prefix.normalize('NFC'));
    assert.ok(normalizedPrefixes.includes(buildStem(graphemes.join(''))));
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 200 });
});
