import { en } from './en/index.js';

export const DEFAULT_LANGUAGE = 'en';
export const SENTENCES_BY_LANGUAGE = { en };

const RIGHT_TO_LEFT_LANGUAGES = ['ar', 'ur'];

function getLanguageCode(languageTag) {
  return languageTag.split('-')[0];
}

/** Returns the first tag in a language that the app has. Its region selects digits and dates. */
export function selectLanguageTag(preferredTags) {
  return (
    preferredTags.find((tag) => getLanguageCode(tag) in SENTENCES_BY_LANGUAGE) ?? DEFAULT_LANGUAGE
  );
}

export function getLayoutDirection(languageTag) {
  return RIGHT_TO_LEFT_LANGUAGES.includes(getLanguageCode(languageTag)) ? 'rtl' : 'ltr';
}
