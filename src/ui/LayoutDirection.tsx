import { Platform, View, type ViewProps } from 'react-native';

/** Lays its children out in one direction. Anything that shows time goes inside `ltr`. */
export function LayoutDirection({ dir, style, ...props }: ViewProps & { dir: 'ltr' | 'rtl' }) {
  const direction = Platform.OS === 'web' ? { dir, style } : { style: [{ direction: dir }, style] };
  return <View {...props} {...direction} />;
}
