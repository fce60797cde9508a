import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { radius, space, useTheme, type TintName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  tint?: TintName;
}

/** A switch with its label, the whole row being the target. */
export function Switch({ label, value, onChange, tint = 'neutral', style, ...props }: Props) {
  const theme = useTheme();
  const { solid, onSolid } = theme[tint];
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      {...props}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <Text style={styles.label}>{label}</Text>
      <View
        style={[
          styles.track,
          value
            ? { alignItems: 'flex-end', backgroundColor: solid, borderColor: solid }
            : { backgroundColor: theme.fill, borderColor: theme.muted },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: value ? onSolid : theme.muted }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flexGrow: 1, flexShrink: 1 },
  track: { width: 46, padding: 3, borderWidth: 1, borderRadius: radius.full },
  thumb: { width: 20, height: 20, borderRadius: radius.full },
});
