import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { insertEntries, sortEntries } from '../../../store/history/entryOrder.js';
import { buildEntry } from './support/buildEntry.js';

describe('sortEntries', () => {
  const entries = Object.freeze([
    buildEntry(4, { title: 'part 10', sizeBytes: 20 }),
    buildEntry(3, { title: 'Zebra', sizeBytes: 100 }),
    buildEntry(2, { title: 'Éclair', sizeBytes: 3 }),
    buildEntry(1, { title: 'Part 2', sizeBytes: 50 }),
  ]);
  const EXPECTED_TITLES = {
    newest: ['part 10', 'Zebra', 'Éclair', 'Part 2'],
    oldest: ['Part 2', 'Éclair', 'Zebra', 'part 10'],
    largest: ['Zebra', 'Part 2', 'part 10', 'Éclair'],
    smallest: ['Éclair', 'part 10', 'Part 2', 'Zebra'],
    title: ['Éclair', 'Part 2', 'part 10', 'Zebra'],
  };

  for (const [sortOrder, expectedTitles] of Object.entries(EXPECTED_TITLES)) {
    it(`sorts by ${sortOrder}`, () => {
      const titles = sortEntries(entries, sortOrder).map((entry) => entry.title);
      assert.deepEqual(titles, expectedTitles);
    });
  }
});

describe('insertEntries', () => {
  it('gives newest-first order for any split of the entries', () => {
    const property = fc.property(fc.uniqueArray(fc.nat(500)), fc.nat(10), (indexes, splitIndex) => {
      const entries = indexes.map((index) => buildEntry(index));
      const firstEntries = insertEntries([], entries.slice(0, splitIndex));
      const expectedEntries = indexes.toSorted((a, b) => b - a).map((index) => buildEntry(index));
      assert.deepEqual(insertEntries(firstEntries, entries.slice(splitIndex)), expectedEntries);
    });
    fc.assert(property, { seed: 1 });
  });
});
