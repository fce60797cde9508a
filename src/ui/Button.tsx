import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { radius, space, TOUCH_TARGET, useTheme, type TintName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

type Variant = 'solid' | 'soft' | 'plain';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  variant?: Variant;
  tint?: TintName;
  size?: 'small' | 'regular' | 'large';
}

function useButtonColors(variant: Variant, tintName: TintName) {
  const tint = useTheme()[tintName];
  return {
    backgroundColor: variant === 'plain' ? 'transparent' : tint[variant],
    color: variant === 'solid' ? tint.onSolid : tint.text,
  };
}

export function Button({
  label,
  icon,
  variant = 'soft',
  tint = 'neutral',
  size = 'regular',
  style,
  ...props
}: ButtonProps) {
  const { backgroundColor, color } = useButtonColors(variant, tint);
  return (
    <Touchable {...props} style={[styles.button, styles[size], { backgroundColor }, style]}>
      {icon && <Icon icon={icon} color={color} size={size === 'small' ? 18 : 20} />}
      <Text
        variant={size === 'small' ? 'label' : 'strong'}
        color={color}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'size'> {
  icon: LucideIcon;
  diameter?: number;
  filled?: boolean;
  mirrorsInRtl?: boolean;
}

/** A round button whose label is only spoken. */
export function IconButton({
  label,
  icon,
  variant = 'plain',
  tint = 'neutral',
  diameter = TOUCH_TARGET,
  filled,
  mirrorsInRtl,
  style,
  ...props
}: IconButtonProps) {
  const { backgroundColor, color } = useButtonColors(variant, tint);
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.button, { width: diameter, height: diameter, backgroundColor }, style]}
    >
      <Icon {...{ icon, color, filled, mirrorsInRtl }} size={Math.round(diameter * 0.48)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.full,
  },
  small: { paddingHorizontal: space.md, paddingVertical: space.xs },
  regular: { minHeight: 48, paddingHorizontal: space.lg, paddingVertical: space.sm },
  large: { minHeight: 56, paddingHorizontal: space.xl, paddingVertical: space.sm },
  label: { flexShrink: 1 },
});
