import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { screenReader } from '../../platform/screen-reader';
import { useLatest } from '../../ui/useLatest';

/** Plays once, as soon as `isDue`, unless that would talk over a screen reader. */
export function useAutoplay(isDue: boolean, play: () => void): void {
  const navigation = useNavigation();
  const start = useLatest(play);
  const hasPlayed = useRef(false);
  useEffect(() => {
    if (!isDue || hasPlayed.current) return;
    hasPlayed.current = true;
    void screenReader.isOn().then((isOn) => !isOn && navigation.isFocused() && start());
  }, [isDue, navigation, start]);
}
