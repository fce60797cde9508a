import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { clamp } from '../core/clamp';
import { adjustable, type Adjustable } from './adjustable';
import { LayoutDirection } from './LayoutDirection';
import { radius, TOUCH_TARGET, useTheme } from './theme';
import { SIDEWAYS_DRAG, useDrag } from './useDrag';

const THUMB = 24;

interface Props extends Adjustable {
  color: string;
  /** What a drag rounds to; `step` unless given. */
  precision?: number;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Slider({ color, testID, style, precision, ...control }: Props) {
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  const { value, min, max, step } = control;
  const change = (wanted: number) => {
    const unit = precision ?? step;
    // Tenths do not add up exactly.
    const rounded = clamp(Number((Math.round(wanted / unit) * unit).toFixed(3)), min, max);
    if (rounded !== value) control.onChange(rounded);
  };
  const travel = Math.max(1, width - THUMB);
  const drag = useDrag(({ x }) => change(min + ((x - THUMB / 2) / travel) * (max - min)));
  const offset = max > min ? clamp((value - min) / (max - min), 0, 1) * travel : 0;
  return (
    <LayoutDirection
      dir="ltr"
      testID={testID}
      {...adjustable({ ...control, onChange: change })}
      {...drag}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.slider, SIDEWAYS_DRAG, style]}
    >
      <View style={[styles.track, { backgroundColor: theme.line }]}>
        <View style={[styles.track, { width: offset + THUMB / 2, backgroundColor: color }]} />
      </View>
      <View
        style={[styles.thumb, { backgroundColor: color, transform: [{ translateX: offset }] }]}
      />
    </LayoutDirection>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET, justifyContent: 'center', borderRadius: radius.md },
  track: { height: 6, borderRadius: radius.full, pointerEvents: 'none' },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderRadius: radius.full,
    pointerEvents: 'none',
  },
});
