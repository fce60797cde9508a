import { useMemo, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { observable, type Observable } from '../core/observable';
import { formatClock, formatDuration } from '../i18n/format';
import type { LevelReading } from '../jobs/recorder';
import { LayoutDirection } from './LayoutDirection';
import { Text } from './Text';
import { space, useTheme } from './theme';
import { Waveform } from './Waveform';
import { barCountOf } from './waveformPath';

const BARS = { width: 280, barWidth: 4 };

interface Reading {
  elapsedMs: number;
  /** The newest last. */
  levels: readonly number[];
}

const SILENCE: Reading = { elapsedMs: 0, levels: Array<number>(barCountOf(BARS)).fill(0) };

export interface Meter {
  reading: Observable<Reading>;
  onLevel(reading: LevelReading): void;
  reset(): void;
}

/** Holds the readings outside React, so that only the meter renders while recording. */
export function useMeter(): Meter {
  return useMemo(() => {
    const reading = observable(SILENCE);
    return {
      reading,
      onLevel: ({ level, elapsedMs }) =>
        // Squared, room noise stays low and speech stands out.
        reading.set({ elapsedMs, levels: [...reading.get().levels.slice(1), level ** 2] }),
      reset: () => reading.set(SILENCE),
    };
  }, []);
}

interface Props {
  meter: Meter;
  limitMs: number;
  barsHeight?: number;
}

/** The elapsed time, its limit and the live level bars. */
export function RecordingMeter({ meter: { reading }, limitMs, barsHeight = 96 }: Props) {
  const theme = useTheme();
  const { elapsedMs, levels } = useSyncExternalStore(reading.subscribe, reading.get);
  return (
    <View style={styles.meter}>
      <LayoutDirection dir="ltr" accessible role="timer" style={styles.clock}>
        <Text testID="record-timer" variant="display">
          {formatClock(elapsedMs)}
        </Text>
        <Text variant="heading" muted>{`/ ${formatDuration(limitMs)}`}</Text>
      </LayoutDirection>
      <View testID="level-meter">
        <Waveform
          {...BARS}
          height={barsHeight}
          peaks={levels}
          gain={1}
          color={elapsedMs > 0 ? theme.original.vivid : theme.line}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { alignItems: 'center', gap: space.sm },
  clock: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
});
