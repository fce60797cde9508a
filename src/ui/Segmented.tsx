import { StyleSheet, View } from 'react-native';

import { Chip } from './Chip';
import { radius, useTheme, type TintName } from './theme';

interface Props<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; tint?: TintName; testID?: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function Segmented<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const theme = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: theme.fill }]}
    >
      {options.map(({ value: optionValue, ...option }) => (
        <Chip
          key={optionValue}
          {...option}
          selected={optionValue === value}
          onPress={() => onChange(optionValue)}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.md },
  segment: { flexGrow: 1 },
});
