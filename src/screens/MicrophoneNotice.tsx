import { useTranslation } from 'react-i18next';

import type { AppError } from '../core/errors';
import { errorText } from '../i18n/format';
import { microphone } from '../platform/microphone';
import { ask } from '../ui/dialog';
import { Notice } from '../ui/Notice';

/** Every browser on iOS says "Safari", and so do Chrome and Edge, which also say "Chrome". */
function browserOf(userAgent: string) {
  if (userAgent.includes('Firefox/')) return 'firefox';
  return userAgent.includes('Chrome/') ? 'chrome' : 'safari';
}

/** Why recording could not start or go on, with the way to the settings when access is off. */
export function MicrophoneNotice({ error, onDismiss }: { error: AppError; onDismiss?(): void }) {
  const { t } = useTranslation();
  const explainBrowser = () =>
    ask({
      title: t('record.allowMicrophone.title'),
      message: t(`record.allowMicrophone.${browserOf(navigator.userAgent)}`),
      choices: [],
      dismissLabel: t('common.close'),
    });
  const openSettings = {
    testID: 'open-settings',
    label: t('record.openSettings'),
    onPress: () => void (microphone.openSettings ?? explainBrowser)(),
  };
  return (
    <Notice
      message={errorText(error)}
      actions={error.code === 'MICROPHONE_DENIED' ? [openSettings] : []}
      onDismiss={onDismiss}
    />
  );
}
