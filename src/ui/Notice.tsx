import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';

export interface NoticeAction {
  label: string;
  onPress(): void;
  testID?: string;
}

interface Props {
  message: string;
  kind?: 'error' | 'info';
  actions?: readonly NoticeAction[];
  onDismiss?(): void;
}

/** A refusal, an error or a piece of news, shown in place and announced. */
export function Notice({ message, kind = 'error', actions = [], onDismiss }: Props) {
  const { t } = useTranslation();
  const tint = useTheme()[kind === 'error' ? 'danger' : 'neutral'];
  useAnnouncement(message);
  return (
    <View testID="notice" style={[styles.notice, { backgroundColor: tint.soft }]}>
      <View style={styles.row}>
        <Icon icon={kind === 'error' ? CircleAlert : Info} color={tint.text} />
        <Text style={styles.message}>{message}</Text>
        {onDismiss && (
          <IconButton
            icon={X}
            label={t('common.dismiss')}
            onPress={onDismiss}
            style={styles.dismiss}
          />
        )}
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              {...action}
              size="small"
              variant={index === 0 ? 'solid' : 'plain'}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.sm, padding: space.md, borderRadius: radius.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  message: { flex: 1 },
  dismiss: { margin: -space.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingStart: space.xxl },
});
