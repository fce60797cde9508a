import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '../../i18n/languages';
import { usePreference } from '../../takes/hooks';
import { setPreferences } from '../../takes/library';
import { Screen } from '../../ui/Screen';
import type { ScreenProps } from '../routes';
import { Group, Row } from './Rows';

export function LanguageScreen({ navigation }: ScreenProps<'Language'>) {
  const { t } = useTranslation();
  const chosen = usePreference('language');
  return (
    <Screen title={t('more.language')} onBack={navigation.goBack}>
      <Group role="radiogroup" aria-label={t('more.language')}>
        {Object.entries({ system: t('more.followSystem'), ...LANGUAGES }).map(
          ([language, name]) => (
            <Row
              key={language}
              testID={`language-${language}`}
              label={name}
              checked={language === chosen}
              onPress={() => void setPreferences({ language })}
            />
          ),
        )}
      </Group>
    </Screen>
  );
}
