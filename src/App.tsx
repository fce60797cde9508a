import './i18n';

import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Navigation } from './navigation';
import { DialogHost } from './ui/dialog';
import { LayoutDirection } from './ui/LayoutDirection';
import { ToastHost } from './ui/toast';

export function App() {
  const { i18n } = useTranslation();
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <LayoutDirection dir={i18n.dir()} style={styles.fill}>
          <StatusBar style="auto" />
          <Navigation />
          <ToastHost />
          <DialogHost />
        </LayoutDirection>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
