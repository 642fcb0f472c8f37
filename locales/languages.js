import { ar } from './ar/index.js';
import { en } from './en/index.js';
import { hi } from './hi/index.js';
import { ur } from './ur/index.js';

export const DEFAULT_LANGUAGE = 'en';
export const MESSAGES_BY_LANGUAGE = { en, ar, hi, ur };

const RIGHT_TO_LEFT_LANGUAGES = ['ar', 'ur'];

function getLanguageCode(languageTag) {
  return languageTag.split('-')[0];
}

/** iOS can report a locale identifier such as ar_EG@numbers=latn, which makes Intl throw. */
function normalizeLanguageTag(identifier) {
  return identifier.split('@')[0].replaceAll('_', '-');
}

/** A user who selects a romanized language, such as hi-Latn, may not read its native script. */
function isSupportedLanguageTag(languageTag) {
  const isRomanized = languageTag.split('-')[1] === 'Latn';
  return getLanguageCode(languageTag) in MESSAGES_BY_LANGUAGE && !isRomanized;
}

/** Returns the first tag in a language that the app has. Its region selects digits and dates. */
export function selectLanguageTag(preferredTags) {
  return preferredTags.map(normalizeLanguageTag).find(isSupportedLanguageTag) ?? DEFAULT_LANGUAGE;
}

export function getLayoutDirection(languageTag) {
  return RIGHT_TO_LEFT_LANGUAGES.includes(getLanguageCode(languageTag)) ? 'rtl' : 'ltr';
}
