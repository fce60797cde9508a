import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radius, space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** Rows on one card with lines between them, as in the system's settings. */
export function Group({ children, ...props }: ViewProps & { children: ReactNode }) {
  const theme = useTheme();
  return (
    <View {...props} style={[styles.group, { backgroundColor: theme.surface }]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.line, { backgroundColor: theme.line }]} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface RowProps {
  label: string;
  icon?: LucideIcon;
  value?: string;
  /** Under the label. */
  detail?: string;
  onPress?(): void;
  /** Makes it one choice of several. */
  checked?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function Row({
  label,
  icon,
  value,
  detail,
  onPress,
  checked,
  destructive,
  disabled,
  testID,
}: RowProps) {
  const theme = useTheme();
  const color = destructive ? theme.danger.text : theme.text;
  const isChoice = checked !== undefined;
  const content = (
    <>
      {icon && <Icon icon={icon} color={destructive ? color : theme.muted} />}
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text color={color} style={styles.shrinks}>
            {label}
          </Text>
          {value ? (
            <Text muted style={styles.shrinks}>
              {value}
            </Text>
          ) : null}
        </View>
        {detail ? (
          <Text variant="caption" muted>
            {detail}
          </Text>
        ) : null}
      </View>
      {checked && <Icon icon={Check} color={theme.original.text} />}
      {onPress && !isChoice && !destructive && (
        <Icon icon={ChevronRight} size={18} color={theme.muted} mirrorsInRtl />
      )}
    </>
  );
  if (!onPress)
    return (
      <View accessible testID={testID} style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable
      {...{ testID, onPress, disabled }}
      role={isChoice ? 'radio' : 'button'}
      aria-checked={checked}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radius.lg },
  line: { height: StyleSheet.hairlineWidth, marginStart: space.lg },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
  },
  texts: { flex: 1, gap: space.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  shrinks: { flexShrink: 1 },
});
