// React Native's Modal. As on iOS, it reports when it has left the screen.
import { useEffect } from 'react';
import { Platform } from 'react-native';

export default function Modal({ visible, onDismiss, children }) {
  useEffect(() => {
    if (!visible && Platform.OS === 'ios') onDismiss?.();
  }, [visible, onDismiss]);
  return visible ? children : null;
}
