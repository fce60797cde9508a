import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from './theme';

interface Props {
  /** Import each from `lucide-react-native/icons/<name>`: the package's index bundles them all. */
  icon: LucideIcon;
  size?: number;
  color?: string;
  filled?: boolean;
  /** For arrows that follow the reading direction. */
  mirrorsInRtl?: boolean;
}

export function Icon({ icon: Glyph, size = 20, color, filled, mirrorsInRtl }: Props) {
  const theme = useTheme();
  const { i18n } = useTranslation();
  const ink = color ?? theme.text;
  return (
    <View aria-hidden style={mirrorsInRtl && i18n.dir() === 'rtl' && styles.mirrored}>
      <Glyph size={size} color={ink} fill={filled ? ink : 'none'} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
