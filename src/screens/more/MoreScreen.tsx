import { useNavigation } from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toAppError, type AppError } from '../../core/errors';
import { errorText, formatSize } from '../../i18n/format';
import { LANGUAGES, type Language } from '../../i18n/languages';
import { usePreference, useStorageUsedBytes, useTakeIds } from '../../takes/hooks';
import { removeTakes } from '../../takes/library';
import { ask } from '../../ui/dialog';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { showToast } from '../../ui/toast';
import { APP_VERSION } from './about';
import { Group, Row } from './Rows';

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = usePreference('language') as Language;
  const count = useTakeIds('all').length;
  const usedBytes = useStorageUsedBytes();
  const [error, setError] = useState<AppError | null>(null);

  async function deleteAll() {
    const choices = [{ value: 'delete', label: t('more.deleteAll'), destructive: true }];
    const title = t('more.deleteAllTitle', { count });
    if (!(await ask({ title, message: t('actions.deleteMessage'), choices }))) return;
    await removeTakes('all').then(
      () => showToast(t('actions.deleted')),
      (cause) => setError(toAppError(cause)),
    );
  }

  return (
    <Screen testID="more-screen" title={t('more.title')}>
      {error && <Notice message={errorText(error)} onDismiss={() => setError(null)} />}
      <Group>
        <Row
          testID="more-language"
          icon={Languages}
          label={t('more.language')}
          value={LANGUAGES[language] ?? t('more.followSystem')}
          onPress={() => navigation.navigate('Language')}
        />
        <Row
          testID="more-feedback"
          icon={MessageSquare}
          label={t('more.feedback')}
          onPress={() => navigation.navigate('Feedback')}
        />
      </Group>
      <Group>
        <Row
          testID="storage-used"
          icon={HardDrive}
          label={t('more.storageUsed')}
          value={formatSize(usedBytes)}
        />
        <Row
          testID="delete-all"
          icon={Trash}
          label={t('more.deleteAll')}
          destructive
          disabled={count === 0}
          onPress={deleteAll}
        />
      </Group>
      <Group>
        <Row icon={ShieldCheck} label={t('more.privacy')} detail={t('more.privacyStatement')} />
        <Row
          testID="more-licences"
          icon={ScrollText}
          label={t('more.licences')}
          onPress={() => navigation.navigate('Licences')}
        />
        <Row icon={Info} label={t('more.version')} value={APP_VERSION} />
        {__DEV__ && (
          <Row
            testID="more-device-check"
            icon={Stethoscope}
            label={t('more.deviceCheck')}
            onPress={() => navigation.navigate('DeviceCheck')}
          />
        )}
      </Group>
    </Screen>
  );
}
