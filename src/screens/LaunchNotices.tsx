import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { canRetry } from '../core/errors';
import { errorText } from '../i18n/format';
import { launch, launchState } from '../jobs/launch';
import { Notice } from '../ui/Notice';

/** Says so when the library could not be opened, or had to be mended. */
export function LaunchNotices() {
  const { t } = useTranslation();
  const state = useSyncExternalStore(launchState.subscribe, launchState.get);
  const { error, rebuiltCount: count } = state;
  if (error) {
    const retry = { label: t('common.retry'), onPress: () => void launch() };
    return <Notice message={errorText(error)} actions={canRetry(error) ? [retry] : []} />;
  }
  const dismiss = () => launchState.set({ ...state, rebuiltCount: 0 });
  return (
    count > 0 && (
      <Notice kind="info" message={t('library.rebuilt', { count })} onDismiss={dismiss} />
    )
  );
}
