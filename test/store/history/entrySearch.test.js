import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { filterEntries, listSites } from '../../../store/history/entrySearch.js';
import { buildEntry } from './support/buildEntry.js';

function isFound(title, query) {
  return filterEntries([buildEntry(1, { title })], { query }).length === 1;
}

describe('search', () => {
  const MATCHES = [
    ['case', 'Harbour at DAWN', 'dawn'],
    ['accents in the title', 'Crème brûlée', 'creme brulee'],
    ['accents in the query', 'Creme', 'crème'],
    ['word order and extra spaces', 'Harbour at dawn', '  dawn\u00A0 harbour '],
    ['Turkish dotted and dotless i', 'İstanbul sıcak', 'istanbul sicak'],
    ['letters with strokes', 'Łódź Straße Tromsø', 'lodz strasse tromso'],
    ['the Greek final sigma', 'ΟΔΥΣΣΕΑΣ', 'ΟΔΥΣ'],
    ['curly apostrophes', "Don't stop", 'don’t'],
    ['full-width letters', 'ＬＩＶＥ', 'live'],
    ['Arabic vowel marks in the title', 'مُحَمَّد', 'محمد'],
    ['Arabic vowel marks in the query', 'محمد', 'مُحَمَّد'],
    ['hamza on alef', 'أحمد', 'احمد'],
    ['tatweel', 'جميـــل', 'جميل'],
    ['Urdu and Arabic forms of kaf and yeh', 'کراچی', 'كراچي'],
    ['local digits', 'الحلقة ٢٥ भाग ३', '25 3'],
    ['direction marks', 'رحلة', '\u200Fرحلة\u200E'],
    ['composed and decomposed nukta', '\u095Bरा', '\u091C\u093Cरा'],
  ];
  for (const [name, title, query] of MATCHES) {
    it(`ignores ${name}`, () => assert.equal(isFound(title, query), true));
  }

  const MISMATCHES = [
    ['keeps Devanagari vowel signs', 'दिल', 'दाल'],
    ['keeps non-spacing Devanagari vowel signs', 'कुल', 'कल'],
    ['requires every word', 'Harbour at dawn', 'harbour dusk'],
    ['treats pattern characters as text', 'Harbour', '.*'],
  ];
  for (const [name, title, query] of MISMATCHES) {
    it(name, () => assert.equal(isFound(title, query), false));
  }

  it('matches the site', () => assert.equal(isFound('Harbour', 'videos.test'), true));
});

describe('filters', () => {
  const entries = [
    buildEntry(1, { site: 'clips.test', quality: 'best', height: 1080 }),
    buildEntry(2, { site: 'videos.test', quality: 'best' }),
    buildEntry(3, { site: 'videos.test', quality: '480p', height: 480 }),
  ];

  it('combines site and quality', () => {
    const filters = { query: '', site: 'videos.test', quality: 'best' };
    assert.deepEqual(filterEntries(entries, filters), [entries[1]]);
  });

  it('finds a Best save under its own height', () => {
    assert.deepEqual(filterEntries(entries, { query: '', quality: '720p' }), [entries[1]]);
  });

  it('lists the most frequent site first', () => {
    assert.deepEqual(listSites(entries), ['videos.test', 'clips.test']);
  });
});
