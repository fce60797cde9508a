import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { LayoutDirection } from '../../ui/LayoutDirection';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';
import { Waveform } from '../../ui/Waveform';

const RISING = [0.1, 0.3, 0.2, 0.55, 0.4, 0.8, 1];
const FALLING = [...RISING].reverse();
const HALF = { width: 72, height: 72, barWidth: 6 };

interface Props {
  title: string;
  hint: string;
  action: React.ComponentProps<typeof Button>;
}

export function EmptyLibrary({ title, hint, action }: Props) {
  const theme = useTheme();
  return (
    <View style={styles.empty}>
      <LayoutDirection dir="ltr" style={styles.picture}>
        <Waveform {...HALF} peaks={RISING} color={theme.original.vivid} />
        <Waveform {...HALF} peaks={FALLING} color={theme.reversed.vivid} />
      </LayoutDirection>
      <Text variant="heading" centered>
        {title}
      </Text>
      <Text muted centered>
        {hint}
      </Text>
      <Button {...action} style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  picture: { flexDirection: 'row', marginBottom: space.lg },
  action: { marginTop: space.lg, paddingHorizontal: space.xl },
});
