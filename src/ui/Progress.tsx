import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatPercent } from '../i18n/format';
import { Button } from './Button';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  label: string;
  fraction: number;
  onCancel?(): void;
  testID?: string;
}

/** A wait: what is happening, how far it is, and a way out. */
export function Progress({ label, fraction, onCancel, testID = 'job-progress' }: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const percent = Math.round(fraction * 100);
  useAnnouncement(label);
  return (
    <View testID={testID} style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.meter}
      >
        <View style={styles.row}>
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
          <Text variant="caption" muted>
            {formatPercent(fraction)}
          </Text>
        </View>
        <View style={[styles.track, { backgroundColor: theme.line }]}>
          <View
            style={[styles.track, { width: `${percent}%`, backgroundColor: theme.reversed.vivid }]}
          />
        </View>
      </View>
      {onCancel && (
        <Button testID="job-cancel" size="small" label={t('common.cancel')} onPress={onCancel} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  meter: { flex: 1, gap: space.xs },
  label: { flex: 1 },
  track: { height: 6, borderRadius: radius.full },
});
