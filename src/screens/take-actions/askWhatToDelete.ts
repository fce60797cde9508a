import { i18n } from '../../i18n';
import { directionOf, type Take } from '../../takes/take';
import { ask } from '../../ui/dialog';

/** The ids that the user agrees to delete: none, this take, or both halves of its pair. */
export async function askWhatToDelete(take: Take): Promise<string[]> {
  const title = i18n.t('actions.deleteTitle', { name: take.name });
  if (!take.sourceId) {
    const choices = [{ value: 'one', label: i18n.t('actions.delete'), destructive: true }];
    return (await ask({ title, message: i18n.t('actions.deleteMessage'), choices }))
      ? [take.id]
      : [];
  }
  const isOriginal = directionOf(take) === 'original';
  const answer = await ask({
    title,
    message: i18n.t(isOriginal ? 'actions.deleteReversedToo' : 'actions.deleteOriginalToo'),
    choices: [
      { value: 'both', label: i18n.t('actions.deleteBoth'), destructive: true },
      {
        value: 'one',
        label: i18n.t(isOriginal ? 'actions.deleteOnlyOriginal' : 'actions.deleteOnlyReversed'),
      },
    ],
  });
  return answer === null ? [] : answer === 'both' ? [take.id, take.sourceId] : [take.id];
}
