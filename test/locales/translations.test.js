import assert from 'node:assert/strict';
import { test } from 'node:test';
import iosPermissions from '../../locales/iosPermissions.json' with { type: 'json' };
import { getLayoutDirection, MESSAGES_BY_LANGUAGE } from '../../locales/languages.js';
import { listMessageEntries, PLURAL_SUFFIX } from './support/messageEntries.js';

const PLACEHOLDER = /\{\{.+?\}\}/g;
const COUNT_PLACEHOLDER = '{{count, number}}';
const SAMPLE_COUNTS = Array.from({ length: 200 }, (_, count) => count);
const SCRIPTS_BY_LANGUAGE = {
  ar: /\p{Script=Arabic}/u,
  hi: /\p{Script=Devanagari}/u,
  ur: /\p{Script=Arabic}/u,
};

const { en: englishMessages, ...translationsByLanguage } = MESSAGES_BY_LANGUAGE;
const englishByKey = Object.fromEntries(listMessageEntries(englishMessages));

/** A plural form for exactly one number, such as the Arabic dual, may spell that number out. */
function isCountOptional(language, key) {
  const pluralRules = new Intl.PluralRules(language);
  const counts = SAMPLE_COUNTS.filter((count) => key.endsWith(`_${pluralRules.select(count)}`));
  return counts.length === 1;
}

function listRequiredPlaceholders(message, { language, key }) {
  return (message.match(PLACEHOLDER) ?? [])
    .filter((placeholder) => placeholder !== COUNT_PLACEHOLDER || !isCountOptional(language, key))
    .sort();
}

for (const [language, messages] of Object.entries(translationsByLanguage)) {
  const nativeScript = SCRIPTS_BY_LANGUAGE[language];
  const entries = listMessageEntries(messages);
  const listKeysWhere = (predicate) =>
    entries
      .filter(([, message]) => predicate(message.replace(PLACEHOLDER, '')))
      .map(([key]) => key);

  test(`${language} has the same placeholders as English`, () => {
    for (const [key, message] of entries) {
      const englishMessage = englishByKey[key.replace(PLURAL_SUFFIX, '_other')];
      assert.deepEqual(
        listRequiredPlaceholders(message, { language, key }),
        listRequiredPlaceholders(englishMessage, { language, key }),
        `Placeholders differ in ${key}`,
      );
    }
  });

  test(`${language} leaves only the app name untranslated`, () => {
    const isUntranslated = (text) => /\p{L}/u.test(text) && !nativeScript.test(text);
    assert.deepEqual(listKeysWhere(isUntranslated), ['common.appName']);
  });

  test(`${language} has no letter of another script, except Latin`, () => {
    const isForeignLetter = (character) =>
      /\p{L}/u.test(character) && !/[a-z]/i.test(character) && !nativeScript.test(character);
    assert.deepEqual(
      listKeysWhere((text) => [...text].some(isForeignLetter)),
      [],
    );
  });

  test(`${language} has no literal digit, which would ignore the numbering system`, () => {
    assert.deepEqual(
      listKeysWhere((text) => /\p{Nd}/u.test(text)),
      [],
    );
  });

  if (getLayoutDirection(language) === 'rtl') {
    // Android takes the paragraph direction from the first letter, unless U+200F precedes it.
    test(`${language} starts no message with a Latin letter`, () => {
      const startsWithLatin = (text) => /^[^\p{L}\u200F]*\p{Script=Latin}/u.test(text);
      assert.deepEqual(listKeysWhere(startsWithLatin), ['common.appName']);
    });
  }

  test(`${language} has every iOS permission string`, () => {
    assert.deepEqual(Object.keys(iosPermissions[language].ios), Object.keys(iosPermissions.en.ios));
  });
}
