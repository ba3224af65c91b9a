import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations } from '@/constants/theme';

/** Above 0, because iOS hides a fully transparent view from touches and from VoiceOver. */
const INITIAL_OPACITY = 0.05;

/** Fades its content in on mount. Reanimated skips the animation when the system reduces motion. */
export function FadeIn({ style, ...viewProps }: ViewProps): ReactElement {
  const opacity = useSharedValue(INITIAL_OPACITY);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(1, { duration: durations.fade }));
  }, [opacity]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
