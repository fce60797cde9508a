import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Text } from './Text';
import { radius, space, useTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface Props extends TextInputProps {
  label: string;
  error?: string | null;
}

export function TextField({ label, error, style, ...props }: Props) {
  const theme = useTheme();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="label" muted>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={theme.muted}
        maxFontSizeMultiplier={2}
        {...props}
        style={[
          styles.input,
          { color: theme.text, backgroundColor: theme.surface },
          { borderColor: error ? theme.danger.solid : theme.muted },
          style,
        ]}
      />
      {error ? (
        <Text variant="caption" color={theme.danger.text}>
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: 48,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
    fontSize: 16,
  },
});
