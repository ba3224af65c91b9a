import { selectionAsync } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';

import type { ChartLayout } from '@/lib/chart-layout';
import { findNearestPointIndex, type ChartPoint } from '@/lib/chart-scale';

const DRAG_THRESHOLD = 8;
const LONG_PRESS_DURATION_MS = 180;

interface ChartScrubbing {
  gesture: ComposedGesture;
  /** The point under the finger; undefined when there is no touch. */
  scrubbedPoint: ChartPoint | undefined;
}

/** Scrubbing starts on a horizontal drag or a long press. A vertical drag scrolls the screen. */
export function useChartScrubbing(
  points: readonly ChartPoint[],
  layout: ChartLayout,
): ChartScrubbing {
  const [scrubbedIndex, setScrubbedIndex] = useState(-1);

  useEffect(() => {
    if (scrubbedIndex >= 0) void selectionAsync();
  }, [scrubbedIndex]);

  function selectNearestPoint({ x }: { x: number }): void {
    setScrubbedIndex(findNearestPointIndex(points, layout.invertX(x)));
  }

  function createPanGesture(): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .onStart(selectNearestPoint)
      .onUpdate(selectNearestPoint)
      .onEnd(() => setScrubbedIndex(-1));
  }

  const gesture = Gesture.Race(
    createPanGesture()
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .withTestId('chart-drag'),
    createPanGesture().activateAfterLongPress(LONG_PRESS_DURATION_MS),
  );
  return { gesture, scrubbedPoint: points[scrubbedIndex] };
}
