import { useEffect, useEffectEvent, useState } from 'react';
import { Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { durations } from '@/constants/theme';
import { interpolateRectangle, type Rectangle } from '@/lib/geometry';

const easeOut = Easing.out(Easing.cubic);

/** Eases towards `target` on each frame. With reduced motion, returns `target` itself. */
export function useAnimatedRectangle(target: Rectangle): Rectangle {
  const isMotionReduced = useReducedMotion();
  const [rectangle, setRectangle] = useState(target);
  const getRectangle = useEffectEvent(() => rectangle);
  const { x, y, width, height } = target;

  useEffect(() => {
    const start = getRectangle();
    const startTime = Date.now();
    let frameId = requestAnimationFrame(function renderFrame() {
      const progress = Math.min(1, (Date.now() - startTime) / durations.fade);
      setRectangle(interpolateRectangle(start, { x, y, width, height }, easeOut(progress)));
      if (progress < 1) frameId = requestAnimationFrame(renderFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [x, y, width, height]);

  return isMotionReduced ? target : rectangle;
}
