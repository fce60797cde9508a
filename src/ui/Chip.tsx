import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { radius, space, useTheme, type TintName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  selected: boolean;
  tint?: TintName;
}

/** One choice of several. Its parent has the role `radiogroup` and a name. */
export function Chip({ label, selected, tint = 'neutral', style, ...props }: Props) {
  const theme = useTheme();
  const backgroundColor = selected ? theme[tint].solid : theme.fill;
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      {...props}
      style={[styles.chip, { backgroundColor }, style]}
    >
      <Text variant="label" centered color={selected ? theme[tint].onSolid : theme.text}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { justifyContent: 'center', paddingHorizontal: space.sm, borderRadius: radius.md },
});
