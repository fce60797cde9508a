import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../i18n/format';
import { Text } from '../../ui/Text';
import { radius, space, useTheme } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';

const STEPS = ['listen', 'repeat', 'reveal'] as const;

export function Steps({ current }: { current: (typeof STEPS)[number] }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const at = STEPS.indexOf(current);
  const label = t('challenge.step', {
    number: formatNumber(at + 1),
    name: t(`challenge.steps.${current}`),
  });
  useAnnouncement(label);
  return (
    <View testID={`step-${current}`} accessible role="img" aria-label={label} style={styles.steps}>
      {STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <View
            style={[
              styles.bar,
              { backgroundColor: index <= at ? theme.reversed.vivid : theme.line },
            ]}
          />
          <Text variant="tiny" muted={index !== at} centered>
            {t(`challenge.steps.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: space.sm },
  step: { flex: 1, gap: space.xs },
  bar: { height: 4, borderRadius: radius.full },
});
