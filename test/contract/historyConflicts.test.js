import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shouldReplaceEntry } from '@stowreel/contract';

const EARLIER = '2027-01-01T10:00:00.000Z';
const LATER = '2027-01-01T10:00:00.001Z';
const buildSave = (updatedAt) => ({ updatedAt, deletedAt: null });
const buildDeletion = (updatedAt) => ({ updatedAt, deletedAt: updatedAt });

const CASES = {
  'an unknown entry is accepted': [undefined, buildSave(EARLIER), true],
  'a newer change wins': [buildSave(EARLIER), buildSave(LATER), true],
  'an older deletion loses': [buildSave(LATER), buildDeletion(EARLIER), false],
  'a deletion wins a tie': [buildSave(EARLIER), buildDeletion(EARLIER), true],
  'a save loses a tie': [buildDeletion(EARLIER), buildSave(EARLIER), false],
};

for (const [name, [storedEntry, incomingEntry, expected]] of Object.entries(CASES)) {
  test(name, () => assert.equal(shouldReplaceEntry(storedEntry, incomingEntry), expected));
}
