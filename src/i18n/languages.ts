/** Each language's tag and its own name for itself. */
export const LANGUAGES = {
  en: 'English',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
  fr: 'Français',
  de: 'Deutsch',
  ru: 'Русский',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
  hi: 'हिन्दी',
  id: 'Bahasa Indonesia',
  ar: 'العربية',
} as const;

export type Language = keyof typeof LANGUAGES;

export interface LanguageChoice {
  language: Language;
  /** For dates and numbers: the system's regional variant of the language, where it has one. */
  locale: string;
}

function languageOf(tag: string): Language | undefined {
  // Android still reports Indonesian by its withdrawn code.
  const base = (name: string) => name.split('-')[0].toLowerCase().replace(/^in$/, 'id');
  return (Object.keys(LANGUAGES) as Language[]).find((language) => base(language) === base(tag));
}

/** `preference` is a language or "system"; `systemTags` are in the user's order. */
export function chooseLanguage(preference: string, systemTags: readonly string[]): LanguageChoice {
  const language = [preference, ...systemTags].map(languageOf).find(Boolean) ?? 'en';
  return { language, locale: systemTags.find((tag) => languageOf(tag) === language) ?? language };
}
