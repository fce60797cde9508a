import { i18n } from '../i18n';
import { ask } from '../ui/dialog';

export async function confirmDiscardRecording(): Promise<boolean> {
  const answer = await ask({
    title: i18n.t('record.discardTitle'),
    message: i18n.t('record.discardMessage'),
    choices: [{ value: 'discard', label: i18n.t('record.discard'), destructive: true }],
    dismissLabel: i18n.t('record.keep'),
  });
  return answer === 'discard';
}
