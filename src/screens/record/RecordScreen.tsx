import { useIsFocused, useNavigation } from '@react-navigation/native';
import FileMusic from 'lucide-react-native/icons/file-music';
import Film from 'lucide-react-native/icons/film';
import Trash from 'lucide-react-native/icons/trash';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_AUDIO_MS } from '../../core/limits';
import { ActionBar } from '../../ui/ActionBar';
import { RecordButton } from '../../ui/RecordButton';
import { RecordingMeter } from '../../ui/RecordingMeter';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { LaunchNotices } from '../LaunchNotices';
import { MicrophoneNotice } from '../MicrophoneNotice';
import { clearRefusals, RecordJobs } from './RecordJobs';
import { useImports } from './useImports';
import { useRecording } from './useRecording';

const SHORT_WINDOW_HEIGHT = 700;

export function RecordScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const recording = useRecording();
  const imports = useImports();
  const { isRecording } = recording;
  const error = recording.error ?? imports.error;

  const clearErrors = () => {
    recording.clearError();
    imports.clearError();
  };
  /** An earlier refusal says nothing about what the user does next. */
  const afresh = (action: () => void) => () => {
    clearErrors();
    clearRefusals();
    action();
  };

  const idleActions = [
    {
      testID: 'import-audio',
      label: t('record.importAudio'),
      icon: FileMusic,
      onPress: afresh(imports.importAudio),
    },
    {
      testID: 'import-video',
      label: t('record.importVideo'),
      icon: Film,
      onPress: afresh(imports.importVideo),
    },
    {
      testID: 'start-challenge',
      label: t('record.challenge'),
      icon: Trophy,
      onPress: afresh(() => navigation.navigate('Challenge')),
    },
  ];
  const discard = {
    testID: 'discard-recording',
    label: t('record.discard'),
    icon: Trash,
    onPress: recording.discard,
  };

  return (
    <Screen
      testID="record-screen"
      title={t('record.title')}
      footer={<ActionBar actions={isRecording ? [discard] : idleActions} />}
    >
      {isFocused && error && <MicrophoneNotice error={error} onDismiss={clearErrors} />}
      {isFocused && <LaunchNotices />}
      {isFocused && <RecordJobs />}
      <View style={styles.meter}>
        <RecordingMeter
          meter={recording.meter}
          limitMs={MAX_AUDIO_MS}
          barsHeight={isShort ? 56 : 140}
        />
      </View>
      <View style={[styles.control, !isShort && styles.raised]}>
        <RecordButton
          testID="record-button"
          label={isRecording ? t('record.stop') : t('record.start')}
          isRecording={isRecording}
          onPress={afresh(recording.toggle)}
        />
        <Text variant="caption" muted centered>
          {isRecording ? t('record.stopHint') : t('record.startHint')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  meter: { flexGrow: 1, justifyContent: 'center' },
  control: { gap: space.md },
  raised: { paddingBottom: space.xl },
});
