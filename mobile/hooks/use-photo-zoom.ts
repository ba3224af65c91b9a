import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

import type { Point, Size } from '@/lib/geometry';
import { applyPan, applyZoom, IDENTITY_TRANSFORM, MIN_SCALE } from '@/lib/zoom';

const DOUBLE_TAP_FACTOR = 3;

interface PhotoZoom {
  /** For an untransformed view that has the size of the viewport. */
  gesture: ComposedGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
  zoomByFactor: (factor: number) => void;
}

export function usePhotoZoom(viewport: Size): PhotoZoom {
  const transform = useSharedValue(IDENTITY_TRANSFORM);

  const getCenterOffset = (x: number, y: number): Point => {
    'worklet';
    return { x: x - viewport.width / 2, y: y - viewport.height / 2 };
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const focalPoint = getCenterOffset(focalX, focalY);
    transform.set(applyZoom(transform.get(), scaleChange, focalPoint, viewport));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      transform.set(applyPan(transform.get(), { x: changeX, y: changeY }, viewport));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const current = transform.get();
      const target =
        current.scale > MIN_SCALE
          ? IDENTITY_TRANSFORM
          : applyZoom(current, DOUBLE_TAP_FACTOR, getCenterOffset(x, y), viewport);
      transform.set(withTiming({ ...target }));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function zoomByFactor(factor: number): void {
    const target = applyZoom(transform.get(), factor, { x: 0, y: 0 }, viewport);
    transform.set(withTiming({ ...target }));
  }

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    animatedStyle,
    zoomByFactor,
  };
}
