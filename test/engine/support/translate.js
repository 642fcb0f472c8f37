import { createInstance } from 'i18next';
import { createRequire } from 'node:module';

const notifications = createRequire(import.meta.url)('../../../locales/en/notifications.json');

export const translate = await createInstance().init({
  lng: 'en',
  resources: { en: { translation: { notifications } } },
  interpolation: { escapeValue: false },
  showSupportNotice: false,
});
