import { useMemo } from 'react';
import { PanResponder, Platform } from 'react-native';

import { useLatest } from './useLatest';

export interface Drag {
  phase: 'start' | 'move' | 'end';
  /** Within the view, whose children must not take pointer events. */
  x: number;
  dx: number;
}

/** Leaves sideways drags to the view, and upright ones to the browser's scrolling. */
export const SIDEWAYS_DRAG: object | null =
  Platform.OS === 'web' ? { touchAction: 'pan-y', userSelect: 'none', cursor: 'pointer' } : null;

/** Props that make a view follow a finger or a mouse sideways. */
export function useDrag(onDrag: (drag: Drag) => void) {
  const report = useLatest(onDrag);
  return useMemo(() => {
    const start = { x: 0 };
    const at = (phase: Drag['phase'], dx: number) => report({ phase, x: start.x + dx, dx });
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant({ nativeEvent }) {
        start.x = nativeEvent.locationX;
        at('start', 0);
      },
      onPanResponderMove: (_, { dx }) => at('move', dx),
      onPanResponderRelease: (_, { dx }) => at('end', dx),
      onPanResponderTerminate: (_, { dx }) => at('end', dx),
    }).panHandlers;
  }, [report]);
}
