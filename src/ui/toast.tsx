import { useEffect, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { observable } from '../core/observable';
import { screenReader } from '../platform/screen-reader';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';

const TOAST_MS = 3000;
const BOTTOM_BAR_CLEARANCE = 84;

const current = observable<{ text: string } | null>(null);

/** Confirms that something worked. Errors stay on screen instead, in a Notice. */
export function showToast(text: string): void {
  current.set({ text });
  screenReader.announce(text);
}

export function ToastHost() {
  const toast = useSyncExternalStore(current.subscribe, current.get);
  const { solid, onSolid } = useTheme().neutral;
  const bottom = useSafeAreaInsets().bottom + BOTTOM_BAR_CLEARANCE;
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => current.set(null), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  return (
    <View testID="toast" style={[styles.toast, { bottom, backgroundColor: solid }]}>
      <Text variant="label" color={onSolid} centered>
        {toast.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    pointerEvents: 'none',
  },
});
