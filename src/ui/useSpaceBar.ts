import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Platform } from 'react-native';

import { useLatest } from './useLatest';

const USES_SPACE = 'input, textarea, [aria-modal="true"] *';
const PRESSABLE = 'button, [role="radio"], [role="switch"], [role="tab"]';

/** On the web, Space runs `action`, unless the keyboard is on a control that Space presses. */
export function useSpaceBar(action: () => void): void {
  const run = useLatest(action);
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web') return;
      // A click also leaves the focus on its control, but nobody then means Space to press it again.
      let isTabbing = false;
      const onPointerDown = () => (isTabbing = false);
      const onKeyDown = (event: KeyboardEvent) => {
        if (event.key === 'Tab') isTabbing = true;
        const target = event.target as HTMLElement;
        if (event.key !== ' ' || target.matches(USES_SPACE)) return;
        if (target.matches(PRESSABLE)) {
          if (isTabbing) return;
          target.blur();
        }
        event.preventDefault();
        event.stopPropagation();
        if (!event.repeat) run();
      };
      window.addEventListener('keydown', onKeyDown, true);
      window.addEventListener('pointerdown', onPointerDown, true);
      return () => {
        window.removeEventListener('keydown', onKeyDown, true);
        window.removeEventListener('pointerdown', onPointerDown, true);
      };
    }, [run]),
  );
}
