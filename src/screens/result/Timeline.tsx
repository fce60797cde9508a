import { useLayoutEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';

import type { Pcm } from '../../audio/pcm';
import { clamp } from '../../core/clamp';
import type { Direction } from '../../core/time';
import type { Player } from '../../playback/types';
import { LayoutDirection } from '../../ui/LayoutDirection';
import { radius, space, TOUCH_TARGET, useTheme } from '../../ui/theme';
import { NATIVE_DRIVER, usePlayedFraction } from '../../ui/usePlayedFraction';
import { Waveform } from '../../ui/Waveform';
import { usePeaks } from '../usePeaks';
import { Handle } from './Handle';
import { Clock, SeekSurface } from './SeekSurface';
import type { Section } from './useSection';
import type { Zoom } from './useZoom';

const FLIP_MS = 280;
const MARGIN = 24;

/** The new side starts as the mirror image of itself, which is the old side, and turns over. */
function useFlip(direction: Direction): Animated.Value {
  const [scaleX] = useState(() => new Animated.Value(1));
  const shown = useRef(direction);
  useLayoutEffect(() => {
    if (shown.current === direction) return;
    shown.current = direction;
    scaleX.setValue(-1);
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      const duration = isReduced ? 0 : FLIP_MS;
      Animated.timing(scaleX, { toValue: 1, duration, ...NATIVE_DRIVER }).start();
    });
  }, [direction, scaleX]);
  return scaleX;
}

interface Props {
  pcm: Pcm;
  player: Player;
  direction: Direction;
  section: Section;
  zoom: Zoom;
  /** Of the whole take, so that zooming does not change the bars' scale. */
  gain: number;
  height: number;
}

/** The large waveform with its playhead and the A and B handles. */
export function Timeline({ pcm, player, direction, section, zoom, gain, height }: Props) {
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  const { startMs, spanMs } = zoom;
  const peaks = usePeaks(pcm, direction, { startMs, endMs: startMs + spanMs });
  const played = usePlayedFraction(player, startMs, spanMs);
  const scaleX = useFlip(direction);
  const tint = theme[direction];
  const xOf = (timeMs: number) => clamp((timeMs - startMs) / spanMs, 0, 1) * width;
  const [fromX, toX] = [xOf(section.range.startMs), xOf(section.range.endMs)];
  const translateX = played.interpolate({
    inputRange: [0, 1],
    outputRange: [0, width],
    extrapolate: 'clamp',
  });
  const handle = { section, zoom, width, durationMs: player.durationMs };
  return (
    <LayoutDirection dir="ltr" style={[styles.card, { backgroundColor: theme.surface }]}>
      <View>
        <View style={styles.lane} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          {section.isMarked && (
            <View
              style={[
                styles.band,
                { start: fromX, width: toX - fromX, backgroundColor: tint.soft },
              ]}
            />
          )}
          <Animated.View style={[styles.picture, { transform: [{ scaleX }] }]}>
            <Waveform {...{ peaks, gain, height, played }} color={tint.vivid} />
            <Animated.View
              style={[
                styles.playhead,
                { backgroundColor: tint.solid, transform: [{ translateX }] },
              ]}
            />
          </Animated.View>
          <SeekSurface player={player} zoom={zoom} width={width} />
        </View>
        <View style={styles.clock}>
          <Clock player={player} />
        </View>
        <Handle edge="startMs" {...handle} />
        <Handle edge="endMs" {...handle} />
      </View>
    </LayoutDirection>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs + space.xxs, borderRadius: radius.lg },
  lane: { marginHorizontal: TOUCH_TARGET / 2 },
  band: { position: 'absolute', top: 0, bottom: 0 },
  picture: { marginVertical: MARGIN - space.xs },
  playhead: {
    position: 'absolute',
    top: -space.xs,
    bottom: -space.xs,
    start: -1,
    width: 2,
    borderRadius: radius.full,
  },
  clock: { position: 'absolute', bottom: -space.xxs, start: 0, end: 0, pointerEvents: 'none' },
});
