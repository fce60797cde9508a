import { Platform, Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { typeScale, useTheme } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: string;
  muted?: boolean;
  centered?: boolean;
}

export function Text({ variant = 'body', color, muted, centered, style, ...props }: Props) {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? 1.2 : 2}
      {...props}
      style={[
        styles.text,
        typeScale[variant],
        { color: color ?? (muted ? theme.muted : theme.text) },
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: {
    fontVariant: ['tabular-nums'],
    // The layout's start, whatever the text's own script. Phones read "left" as that.
    textAlign: Platform.OS === 'web' ? ('start' as 'left') : 'left',
  },
  centered: { textAlign: 'center' },
});
