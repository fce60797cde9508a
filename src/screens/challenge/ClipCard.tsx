import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Turtle from 'lucide-react-native/icons/turtle';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NEUTRAL_EFFECTS } from '../../audio/effectSettings';
import type { Pcm } from '../../audio/pcm';
import type { Direction } from '../../core/time';
import { errorText } from '../../i18n/format';
import { Button, IconButton } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { radius, space, useTheme } from '../../ui/theme';
import { useLatest } from '../../ui/useLatest';
import { usePlayedFraction } from '../../ui/usePlayedFraction';
import { Waveform } from '../../ui/Waveform';
import { useAutoplay } from '../take-actions/useAutoplay';
import { usePeaks } from '../usePeaks';
import { usePlayer } from '../usePlayer';

const SLOW_SPEED = 0.6;

interface Props {
  label: string;
  pcm: Pcm;
  direction: Direction;
  testID: string;
  /** It plays by itself once, when this becomes true. */
  autoplay?: boolean;
  onEnd?(): void;
  /** The large form, which can also play slowly. */
  isHero?: boolean;
  /** At the end of the label's line. */
  note?: string;
}

export function ClipCard({
  label,
  pcm,
  direction,
  testID,
  autoplay = false,
  onEnd,
  isHero,
  note,
}: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { player, error } = usePlayer(pcm, direction);
  const played = usePlayedFraction(player);
  const peaks = usePeaks(pcm, direction);
  const [isPlaying, setIsPlaying] = useState(false);
  const reportEnd = useLatest(() => onEnd?.());
  useEffect(
    () =>
      player?.subscribe(() => {
        setIsPlaying(player.getState().isPlaying);
        if (!player.getState().isPlaying && player.positionMs() >= player.durationMs) reportEnd();
      }),
    [player, reportEnd],
  );

  function playAt(speed: number) {
    player?.seek(0);
    player?.setEffects({ ...NEUTRAL_EFFECTS, speed });
    player?.play();
  }
  useAutoplay(autoplay && player !== null, () => playAt(1));

  if (error) return <Notice message={errorText(error)} />;
  const tint = theme[direction];
  return (
    <View testID={testID} style={[styles.card, { backgroundColor: theme.surface }]}>
      <View style={styles.row}>
        <Text variant="label" color={tint.text} style={styles.fill}>
          {label}
        </Text>
        {note ? <Text variant="strong">{note}</Text> : null}
      </View>
      <View style={styles.row}>
        <IconButton
          testID={`${testID}-play`}
          variant="soft"
          tint={direction}
          diameter={48}
          filled
          icon={isPlaying ? Pause : Play}
          label={`${t(isPlaying ? 'common.pause' : 'common.play')}: ${label}`}
          onPress={() => (isPlaying ? player?.pause() : playAt(1))}
        />
        <View style={styles.fill}>
          <Waveform
            peaks={peaks}
            color={tint.vivid}
            height={isHero ? 96 : 44}
            played={isPlaying ? played : undefined}
          />
        </View>
      </View>
      {isHero && (
        <Button
          testID="play-slowly"
          size="small"
          icon={Turtle}
          label={t('challenge.slowly')}
          onPress={() => playAt(SLOW_SPEED)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md, borderRadius: radius.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
});
