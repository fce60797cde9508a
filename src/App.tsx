import './i18n';

import { StatusBar } from 'expo-status-bar';
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { launch, launchState } from './jobs/launch';
import { Navigation } from './navigation';
import { DialogHost } from './ui/dialog';
import { LayoutDirection } from './ui/LayoutDirection';
import { ToastHost } from './ui/toast';
import { useLanguage } from './useLanguage';

function Localized() {
  const { i18n } = useTranslation();
  if (!useLanguage()) return null;
  return (
    <LayoutDirection dir={i18n.dir()} style={styles.fill}>
      <Navigation />
      <ToastHost />
      <DialogHost />
    </LayoutDirection>
  );
}

export function App() {
  const isOpen = useSyncExternalStore(
    launchState.subscribe,
    () => launchState.get().phase !== 'opening',
  );
  useEffect(() => void launch(), []);
  return (
    <SafeAreaProvider>
      <StatusBar style="auto" />
      {isOpen && <Localized />}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
