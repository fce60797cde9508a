import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { applyLanguage, i18n } from './i18n';
import { chooseLanguage } from './i18n/languages';
import { usePreference } from './takes/hooks';

/** Follows the preference and the system. False until the first language is loaded. */
export function useLanguage(): boolean {
  const systemTags = useLocales().map(({ languageTag }) => languageTag);
  const { language, locale } = chooseLanguage(usePreference('language'), systemTags);
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    void applyLanguage({ language, locale }).then(() => {
      if (Platform.OS === 'web')
        Object.assign(document.documentElement, { lang: i18n.language, dir: i18n.dir() });
      setIsLoaded(true);
    });
  }, [language, locale]);
  return isLoaded;
}
