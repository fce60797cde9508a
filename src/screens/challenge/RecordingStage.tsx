import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber } from '../../i18n/format';
import { RecordButton } from '../../ui/RecordButton';
import { RecordingMeter } from '../../ui/RecordingMeter';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { layout } from './layout';
import type { ClipRecorder } from './useClipRecorder';

/** The count-in and the running recording. `children` say what to do. */
export function RecordingStage({
  recorder,
  children,
}: {
  recorder: ClipRecorder;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const { reversed } = useTheme();
  const { phase } = recorder;
  const isRecording = phase?.step === 'recording';
  // Said once, at the start: speech during the count would run into the recording.
  useAnnouncement(t('challenge.getReady'));
  return (
    <>
      <View style={layout.middle}>
        {children}
        {phase?.step === 'counting' ? (
          <Text testID="count-in" variant="display" color={reversed.text} centered>
            {formatNumber(phase.count)}
          </Text>
        ) : (
          <RecordingMeter meter={recorder.meter} limitMs={recorder.limitMs} barsHeight={64} />
        )}
      </View>
      <RecordButton
        testID="challenge-stop"
        label={t('challenge.tapWhenDone')}
        isRecording
        disabled={!isRecording}
        onPress={() => isRecording && phase.stop()}
      />
      <Text variant="caption" muted centered>
        {t(isRecording ? 'challenge.tapWhenDone' : 'challenge.getReady')}
      </Text>
    </>
  );
}
