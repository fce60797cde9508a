import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';
import { Touchable } from './Touchable';

export interface BarAction {
  label: string;
  icon: LucideIcon;
  onPress(): void;
  disabled?: boolean;
  testID?: string;
}

/** A row of quiet buttons, each an icon over its label. */
export function ActionBar({ actions }: { actions: readonly BarAction[] }) {
  const theme = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: theme.surface }]}>
      {actions.map(({ label, icon, ...action }) => (
        <Touchable
          key={label}
          {...action}
          style={[styles.action, actions.length <= 3 && styles.equal]}
        >
          <Icon icon={icon} size={22} />
          <Text variant="tiny" centered maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.xs,
    borderRadius: radius.lg,
  },
  // Few enough to share the width equally, with long labels on two lines.
  equal: { flexBasis: 0 },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm + space.xxs,
  },
});
