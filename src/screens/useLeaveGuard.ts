import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { i18n } from '../i18n';
import { ask } from '../ui/dialog';

/** Asks before Back, a swipe or the browser's Back button throws something away. */
export function useLeaveGuard(
  isOn: boolean,
  question: { title: string; dismissLabel: string },
): void {
  const navigation = useNavigation();
  usePreventRemove(isOn, ({ data }) => {
    const choices = [{ value: 'leave', label: i18n.t('record.discard'), destructive: true }];
    void ask({ ...question, choices }).then((answer) => answer && navigation.dispatch(data.action));
  });
}
