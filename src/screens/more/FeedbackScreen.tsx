import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { toAppError, type AppError } from '../../core/errors';
import { errorText, formatNumber } from '../../i18n/format';
import { sharer } from '../../platform/share';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Switch } from '../../ui/Switch';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { showToast } from '../../ui/toast';
import type { ScreenProps } from '../routes';
import { useLeaveGuard } from '../useLeaveGuard';
import { deviceInfo, FEEDBACK_ADDRESS } from './about';

const MAX_CHARACTERS = 1000;

export function FeedbackScreen({ navigation }: ScreenProps<'Feedback'>) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [sentText, setSentText] = useState('');
  const [attachesInfo, setAttachesInfo] = useState(false);
  const [error, setError] = useState<AppError | null>(null);
  const isEmpty = text.trim() === '';
  useLeaveGuard(!isEmpty && text !== sentText, {
    title: t('more.discardTitle'),
    dismissLabel: t('more.keepWriting'),
  });

  async function send() {
    const body = attachesInfo ? `${text}\n\n${deviceInfo()}` : text;
    try {
      const outcome = await sharer.composeMessage({
        address: FEEDBACK_ADDRESS,
        subject: t('common.appName'),
        body,
      });
      if (outcome === 'copied') showToast(t('more.copied'));
      if (outcome !== 'dismissed') setSentText(text);
      setError(null);
    } catch (cause) {
      setError(toAppError(cause));
    }
  }

  return (
    <Screen
      title={t('more.feedback')}
      onBack={navigation.goBack}
      footer={
        <Button
          testID="feedback-send"
          variant="solid"
          icon={Send}
          label={t('more.send')}
          disabled={isEmpty}
          onPress={send}
        />
      }
    >
      {error && <Notice message={errorText(error)} />}
      <TextField
        testID="feedback-text"
        label={t('more.feedbackLabel')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_CHARACTERS}
        multiline
        style={styles.field}
      />
      <Text variant="caption" muted style={styles.count}>
        {t('more.feedbackCount', {
          used: formatNumber(text.length),
          limit: formatNumber(MAX_CHARACTERS),
        })}
      </Text>
      <Switch
        testID="feedback-info"
        label={t('more.attachInfo')}
        value={attachesInfo}
        onChange={setAttachesInfo}
      />
      <Text variant="caption" muted>
        {deviceInfo()}
      </Text>
      <Text muted>{t('more.feedbackHint')}</Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 160, textAlignVertical: 'top' },
  count: { alignSelf: 'flex-end' },
});
