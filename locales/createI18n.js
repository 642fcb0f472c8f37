// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { DEFAULT_LANGUAGE, selectLanguageTag, MESSAGES_BY_LANGUAGE } from './languages.js';

export function createI18n(preferredTags) {
  const i18n = createInstance();
  i18n.init({
    lng: selectLanguageTag(preferredTags),
    fallbackLng: DEFAULT_LANGUAGE,
    resources: Object.fromEntries(
      Object.entries(MESSAGES_BY_LANGUAGE).map(([code, translation]) => [code, { translation }]),
    ),
    initAsync: false,
    // Messages go into Text components and notifications, which never parse markup.
    interpolation: { escapeValue: false },
    showSupportNotice: false,
  });
  return i18n;
}
