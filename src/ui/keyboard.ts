import { Platform } from 'react-native';

type KeyActions = Partial<Record<string, () => void>>;

/** Props that run an action for each `KeyboardEvent.key` while a view has focus on the web. */
export function onKeys(actions: KeyActions): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown(event: KeyboardEvent) {
      const action = actions[event.key];
      if (!action || event.altKey || event.ctrlKey || event.metaKey) return;
      event.preventDefault();
      action();
    },
  };
}
