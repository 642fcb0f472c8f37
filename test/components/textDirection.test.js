import assert from 'node:assert/strict';
import { test } from 'node:test';
import { detectTextDirection } from '../../components/textDirection.js';

const CASES = [
  ['Arabic after digits and an emoji', '2024 🎬 رحلة Desert', 'rtl'],
  ['Urdu', 'ٹھنڈی ہوا', 'rtl'],
  ['Hebrew in quotation marks', '"שלום"', 'rtl'],
  ['Latin before Arabic', 'Vlog: رحلة', 'ltr'],
  ['Hindi', 'पहाड़ों की सैर', 'ltr'],
  ['digits alone', '١٢٣ 456', null],
];

for (const [description, text, expectedDirection] of CASES) {
  test(`the direction of ${description} is ${expectedDirection}`, () => {
    assert.equal(detectTextDirection(text), expectedDirection);
  });
}
