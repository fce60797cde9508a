import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { clamp } from '../../core/clamp';
import { MAX_AUDIO_MS, MAX_VIDEO_MS } from '../../core/limits';
import { formatClock, formatDuration } from '../../i18n/format';
import { startAudioImport } from '../../jobs/reverseAudio';
import { getJob, takeOverFile } from '../../jobs/runner';
import { startVideoImport } from '../../jobs/video/reverseVideo';
import { audioSession } from '../../platform/audio-session';
import { Button, IconButton } from '../../ui/Button';
import { LayoutDirection } from '../../ui/LayoutDirection';
import { Screen } from '../../ui/Screen';
import { Slider } from '../../ui/Slider';
import { Text } from '../../ui/Text';
import { radius, space, useTheme } from '../../ui/theme';
import type { ScreenProps } from '../routes';
import { ClipStage } from '../video/ClipStage';
import { ClipView } from '../video/ClipView';
import { useClipControl } from '../video/useClipControl';

/** Picks a stretch of a file that was too long. The system's player previews it, so nothing is decoded whole. */
export function ChoosePartScreen({ route, navigation }: ScreenProps<'ChoosePart'>) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { jobId } = route.params;
  const [job] = useState(() => getJob(jobId));
  const isVideo = job?.type === 'video';
  const limitSeconds = (isVideo ? MAX_VIDEO_MS : MAX_AUDIO_MS) / 1000;
  const durationMs = job?.error?.details.durationMs ?? 0;
  const wholeSeconds = Math.floor(durationMs / 1000);
  const [start, setStart] = useState(0);
  const [wantedLength, setLength] = useState(limitSeconds);
  const length = Math.min(wantedLength, wholeSeconds - start);
  const range = { startMs: start * 1000, endMs: (start + length) * 1000 };
  const { control, isPlaying } = useClipControl();
  const [canPreview, setCanPreview] = useState(true);

  function moveStart(seconds: number) {
    const next = clamp(seconds, 0, wholeSeconds - 1);
    setStart(next);
    control.seek(next * 1000);
  }

  function reverse() {
    const file = takeOverFile(jobId);
    audioSession.unlock();
    navigation.popTo('Tabs', { screen: 'Record' });
    if (file) (isVideo ? startVideoImport : startAudioImport)(file, range);
  }

  const color = theme.original.vivid;
  const clip = job?.file && canPreview && (
    <ClipView
      uri={job.file.uri}
      control={control}
      isActive
      endMs={range.endMs}
      onError={() => setCanPreview(false)}
    />
  );
  return (
    <Screen
      testID="part-screen"
      title={t('record.choosePart')}
      onBack={navigation.goBack}
      footer={
        <Button
          testID="reverse-part"
          size="large"
          variant="solid"
          tint="reversed"
          label={t('part.reverse')}
          disabled={!job?.file}
          onPress={reverse}
        />
      }
    >
      <Text variant="strong" numberOfLines={2}>
        {job?.file?.name}
      </Text>
      <Text muted>
        {t('part.hint', {
          limit: formatDuration(limitSeconds * 1000),
          duration: formatDuration(durationMs),
        })}
      </Text>
      {isVideo && clip ? <ClipStage>{clip}</ClipStage> : <View style={styles.unseen}>{clip}</View>}
      <View style={[styles.panel, { backgroundColor: theme.surface }]}>
        <Text testID="part-range" variant="title" centered>
          {t('part.range', { start: formatClock(range.startMs), end: formatClock(range.endMs) })}
        </Text>
        <Text variant="label" muted>
          {t('part.start')}
        </Text>
        <LayoutDirection dir="ltr" style={styles.row}>
          <IconButton
            variant="soft"
            icon={Minus}
            label={t('part.earlier')}
            onPress={() => moveStart(start - 1)}
          />
          <Slider
            testID="part-start"
            label={t('part.start')}
            value={start}
            valueText={formatClock(range.startMs)}
            min={0}
            max={wholeSeconds - 1}
            step={1}
            color={color}
            onChange={moveStart}
            style={styles.fill}
          />
          <IconButton
            variant="soft"
            icon={Plus}
            label={t('part.later')}
            onPress={() => moveStart(start + 1)}
          />
        </LayoutDirection>
        <Text variant="label" muted>
          {t('part.length')}
        </Text>
        <LayoutDirection dir="ltr" style={styles.row}>
          <Slider
            testID="part-length"
            label={t('part.length')}
            value={length}
            valueText={formatClock(length * 1000)}
            min={1}
            max={limitSeconds}
            step={1}
            color={color}
            onChange={setLength}
            style={styles.fill}
          />
          <Text variant="strong">{formatClock(length * 1000)}</Text>
        </LayoutDirection>
        {clip ? (
          <Button
            testID="part-preview"
            tint="original"
            icon={isPlaying ? Pause : Play}
            label={t(isPlaying ? 'common.pause' : 'part.preview')}
            onPress={() => (isPlaying ? control.pause() : control.play(range.endMs, range.startMs))}
          />
        ) : null}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, padding: space.lg, borderRadius: radius.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  unseen: { height: 1, opacity: 0 },
});
