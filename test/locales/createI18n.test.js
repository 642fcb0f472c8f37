import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFormatters } from '../../locales/createFormatters.js';
import { getLayoutDirection } from '../../locales/languages.js';

// Hermes has neither.
delete Intl.PluralRules;
delete Intl.Locale;
const { createI18n } = await import('../../locales/createI18n.js');

const LANGUAGE_TAG_CASES = [
  { tags: ['ar-EG'], direction: 'rtl', videoCount: '٣ فيديوهات' },
  { tags: ['ar-MA'], direction: 'rtl', videoCount: '3 فيديوهات' },
  { tags: ['ar-EG-u-nu-latn'], direction: 'rtl', videoCount: '3 فيديوهات' },
  { tags: ['ar-MA-u-fw-mon-mu-celsius-nu-arab'], direction: 'rtl', videoCount: '٣ فيديوهات' },
  { tags: ['ar_EG@calendar=gregorian'], direction: 'rtl', videoCount: '٣ فيديوهات' },
  { tags: ['ur-PK'], direction: 'rtl', videoCount: '3 ویڈیوز' },
  { tags: ['ur-Aran-PK'], direction: 'rtl', videoCount: '3 ویڈیوز' },
  { tags: ['ur-IN'], direction: 'rtl', videoCount: '۳ ویڈیوز' },
  { tags: ['hi-IN'], direction: 'ltr', videoCount: '3 वीडियो' },
  { tags: ['hi-IN-u-nu-deva'], direction: 'ltr', videoCount: '३ वीडियो' },
  { tags: ['hi-Latn'], direction: 'ltr', videoCount: '3 videos' },
  { tags: ['hi-Latn-IN', 'hi-IN'], direction: 'ltr', videoCount: '3 वीडियो' },
  { tags: ['en-001', 'ar-EG'], direction: 'ltr', videoCount: '3 videos' },
  { tags: ['fr-MA', 'ar-MA'], direction: 'rtl', videoCount: '3 فيديوهات' },
  { tags: ['he-IL'], direction: 'ltr', videoCount: '3 videos' },
  { tags: ['fa-IR'], direction: 'ltr', videoCount: '3 videos' },
  { tags: ['arn-CL'], direction: 'ltr', videoCount: '3 videos' },
  { tags: [], direction: 'ltr', videoCount: '3 videos' },
];

for (const { tags, direction, videoCount } of LANGUAGE_TAG_CASES) {
  test(`a phone set to [${tags}] gets its language, digits and direction`, () => {
    const { language, t } = createI18n(tags);
    const { formatNumber } = createFormatters({ language, t });

    assert.equal(t('history.videoCount', { count: 3 }), videoCount);
    assert.equal(formatNumber(3), videoCount.split(' ')[0]);
    assert.equal(getLayoutDirection(language), direction);
  });
}

test('the first supported language of the phone is used, with its region', () => {
  assert.equal(createI18n(['fi-FI', 'en-IN']).language, 'en-IN');
});

test('Arabic selects among six plural forms on an engine without plural rules', () => {
  const { t } = createI18n(['ar-EG']);
  assert.deepEqual(
    [0, 1, 2, 3, 11, 100].map((count) => t('account.unfinishedDownloads', { count })),
    [
      'لن يُلغى أي تنزيل.',
      'سيُلغى تنزيل واحد غير مكتمل.',
      'سيُلغى تنزيلان غير مكتملين.',
      'ستُلغى ٣ تنزيلات غير مكتملة.',
      'سيُلغى ١١ تنزيلًا غير مكتمل.',
      'سيُلغى ١٠٠ تنزيل غير مكتمل.',
    ],
  );
});
