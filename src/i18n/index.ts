import './pluralRules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language, LanguageChoice } from './languages';
import en from './locales/en.json';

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

const TRANSLATIONS: Record<Exclude<Language, 'en'>, () => Promise<{ default: object }>> = {
  es: () => import('./locales/es.json'),
  'pt-BR': () => import('./locales/pt-BR.json'),
  fr: () => import('./locales/fr.json'),
  de: () => import('./locales/de.json'),
  ru: () => import('./locales/ru.json'),
  ja: () => import('./locales/ja.json'),
  ko: () => import('./locales/ko.json'),
  'zh-Hans': () => import('./locales/zh-Hans.json'),
  hi: () => import('./locales/hi.json'),
  id: () => import('./locales/id.json'),
  ar: () => import('./locales/ar.json'),
};

let formatLocale = 'en';

/** The locale of dates and numbers. */
export function currentLocale(): string {
  return formatLocale;
}

export async function applyLanguage({ language, locale }: LanguageChoice): Promise<void> {
  formatLocale = locale;
  if (language !== 'en' && !i18n.hasResourceBundle(language, 'translation')) {
    // If it cannot be loaded, English stands in.
    const texts = await TRANSLATIONS[language]().catch(() => null);
    if (texts) i18n.addResourceBundle(language, 'translation', texts.default);
  }
  // Another language may have been chosen meanwhile.
  if (formatLocale === locale) await i18n.changeLanguage(language);
}
