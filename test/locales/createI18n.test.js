import assert from 'node:assert/strict';
import { test } from 'node:test';

// Hermes has neither.
delete Intl.PluralRules;
delete Intl.Locale;
const { createI18n } = await import('../../locales/createI18n.js');

test('the first supported language of the phone is used, with its region', () => {
  assert.equal(createI18n(['fi-FI', 'en-IN']).language, 'en-IN');
});

test('a phone without a supported language gets English', () => {
  assert.equal(createI18n(['fi-FI']).language, 'en');
});

test('plural rules work for regional tags on an engine that has none', () => {
  assert.equal(new Intl.PluralRules('ar-EG').select(2), 'two');
  assert.equal(createI18n(['en-001']).t('options.picker.save', { count: 2 }), 'Save 2 videos');
});
