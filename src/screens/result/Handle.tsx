import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { clamp } from '../../core/clamp';
import { formatPosition } from '../../i18n/format';
import { adjustable } from '../../ui/adjustable';
import { Text } from '../../ui/Text';
import { radius, TOUCH_TARGET, useTheme } from '../../ui/theme';
import { SIDEWAYS_DRAG, useDrag } from '../../ui/useDrag';
import type { Edge, Section } from './useSection';
import type { Zoom } from './useZoom';

const KNOB = 22;
const STEP_MS = 100;

interface Props {
  edge: Edge;
  section: Section;
  zoom: Zoom;
  durationMs: number;
  width: number;
}

/** A sits on top and B below, so that they can be close and both be grabbed. One out of view waits at the edge. */
export function Handle({ edge, section, zoom, durationMs, width }: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const isA = edge === 'startMs';
  const timeMs = section.range[edge];
  const inView = (ms: number) => clamp(ms, zoom.startMs, zoom.startMs + zoom.spanMs);
  const grabbedMs = useRef(0);
  const drag = useDrag(({ phase, dx }) => {
    if (phase === 'start') grabbedMs.current = inView(timeMs);
    else if (dx !== 0)
      section.drag(edge, inView(grabbedMs.current + (dx / width) * zoom.spanMs), phase === 'end');
  });
  const x = ((inView(timeMs) - zoom.startMs) / zoom.spanMs) * width;
  const isSet = section.isMarked && inView(timeMs) === timeMs;
  const { solid, onSolid, soft, text } = theme.neutral;
  return (
    <>
      {isSet && (
        <View style={[styles.line, { backgroundColor: solid, transform: [{ translateX: x }] }]} />
      )}
      <View
        testID={isA ? 'handle-a' : 'handle-b'}
        {...adjustable({
          label: t(isA ? 'result.handleA' : 'result.handleB'),
          value: timeMs / 1000,
          valueText: formatPosition(timeMs),
          min: 0,
          max: durationMs / 1000,
          step: Math.max(STEP_MS, Math.round(zoom.spanMs / 100 / STEP_MS) * STEP_MS) / 1000,
          onChange: (seconds) =>
            section.drag(edge, Math.min(durationMs, Math.round(seconds * 1000)), true),
        })}
        {...drag}
        style={[
          styles.target,
          isA ? styles.top : styles.bottom,
          SIDEWAYS_DRAG,
          { transform: [{ translateX: x }] },
        ]}
      >
        <View style={[styles.knob, { backgroundColor: isSet ? solid : soft }]}>
          <Text variant="tiny" color={isSet ? onSolid : text} centered maxFontSizeMultiplier={1}>
            {isA ? 'A' : 'B'}
          </Text>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: TOUCH_TARGET / 2 - 1,
    width: 2,
    pointerEvents: 'none',
  },
  target: {
    position: 'absolute',
    start: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    borderRadius: radius.md,
  },
  top: { top: 0 },
  bottom: { bottom: 0, justifyContent: 'flex-end' },
  knob: {
    width: KNOB,
    height: KNOB,
    justifyContent: 'center',
    borderRadius: radius.full,
    pointerEvents: 'none',
  },
});
