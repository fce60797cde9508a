import './pluralRules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { LanguageChoice } from './languages';
import en from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React shows every text as text.
  interpolation: { escapeValue: false },
});

let formatLocale = 'en';

/** The locale of dates and numbers. */
export function currentLocale(): string {
  return formatLocale;
}

export async function applyLanguage({ language, locale }: LanguageChoice): Promise<void> {
  formatLocale = locale;
  await i18n.changeLanguage(language);
}
