import { memo, useMemo, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LayoutDirection } from './LayoutDirection';
import { displayGain, waveformPath } from './waveformPath';

const UNPLAYED_OPACITY = 0.32;

interface Props {
  peaks: readonly number[];
  color: string;
  height: number;
  /** Fills its parent unless given. */
  width?: number;
  barWidth?: number;
  /** Fits the tallest bar unless given. */
  gain?: number;
  /** From 0 to 1: the part before it is in full colour. It moves without a render. */
  played?: Animated.Value;
}

/** A picture of a sound, hidden from screen readers. */
export const Waveform = memo(function Waveform({
  peaks,
  color,
  height,
  width: fixedWidth,
  barWidth = 3,
  gain,
  played,
}: Props) {
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = fixedWidth ?? measuredWidth;
  const path = useMemo(
    () => waveformPath(peaks, { width, height, barWidth }, gain ?? displayGain(peaks)),
    [peaks, width, height, barWidth, gain],
  );
  const bars = width > 0 && (
    <Svg width={width} height={height}>
      <Path d={path} stroke={color} strokeWidth={barWidth} strokeLinecap="round" />
    </Svg>
  );
  return (
    <LayoutDirection
      dir="ltr"
      aria-hidden
      style={[styles.picture, { height, width: fixedWidth }]}
      onLayout={
        fixedWidth ? undefined : (event) => setMeasuredWidth(event.nativeEvent.layout.width)
      }
    >
      <View style={[StyleSheet.absoluteFill, played && { opacity: UNPLAYED_OPACITY }]}>{bars}</View>
      {played && (
        <PlayedPart played={played} width={width}>
          {bars}
        </PlayedPart>
      )}
    </LayoutDirection>
  );
});

interface PlayedPartProps {
  played: Animated.Value;
  width: number;
  children: React.ReactNode;
}

/** A window slides in while its content slides the other way, so that nothing is laid out again. */
function PlayedPart({ played, width, children }: PlayedPartProps) {
  const slideFrom = (startX: number) => {
    const range = { inputRange: [0, 1], outputRange: [startX, 0], extrapolate: 'clamp' as const };
    return { transform: [{ translateX: played.interpolate(range) }] };
  };
  const [pane, content] = [slideFrom(-width), slideFrom(width)];
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.picture, pane]}>
      <Animated.View style={content}>{children}</Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ picture: { overflow: 'hidden', pointerEvents: 'none' } });
