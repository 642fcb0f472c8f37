import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cleanLink } from '@stowreel/contract';

const CASES = {
  'removes campaign and click parameters': [
    'https://clips.test/v?utm_source=chat&id=7&fbclid=abc',
    'https://clips.test/v?id=7',
  ],
  'removes the question mark of an emptied query': [
    'https://clips.test/v?igsh=abc#part-2',
    'https://clips.test/v#part-2',
  ],
  'removes a site-specific parameter on that site': [
    'https://m.youtube.test/watch?v=7&si=abc&t=30',
    'https://m.youtube.test/watch?v=7&t=30',
  ],
  'keeps a site-specific parameter on another site': [
    'https://clips.test/v.mp4?si=policy&sig=abc',
    'https://clips.test/v.mp4?si=policy&sig=abc',
  ],
  'keeps the order and encoding of other parameters': [
    'https://clips.test/v?z=a%20b+c&gclid=1&flag&a=~%2F',
    'https://clips.test/v?z=a%20b+c&flag&a=~%2F',
  ],
  'removes credentials': ['https://name:secret@clips.test/@me', 'https://clips.test/@me'],
  'removes extractor options': [
    'https://clips.test/v#__youtubedl_smuggle=%7B%7D',
    'https://clips.test/v',
  ],
};

for (const [name, [link, expectedLink]] of Object.entries(CASES)) {
  test(name, () => assert.equal(cleanLink(link), expectedLink));
}
