import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { useLayoutSize } from '@/hooks/use-layout-size';

const SWEEP_DURATION_MS = 1600;

/** A line that moves up and down its parent. With reduced motion it stays in the middle. */
export function ScanLine(): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const { height, onLayout } = useLayoutSize();
  const position = useSharedValue(isMotionReduced ? 0.5 : 0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: position.get() * height }],
  }));

  useEffect(() => {
    if (!isMotionReduced) {
      position.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1, true));
    }
  }, [isMotionReduced, position]);

  return (
    <View testID="scan-line" onLayout={onLayout} style={styles.track}>
      <Animated.View style={[styles.line, animatedStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { position: 'absolute', inset: spacing.md, pointerEvents: 'none' },
  line: {
    height: 2 * sizes.border,
    borderRadius: radii.full,
    backgroundColor: colors.onPhoto,
    boxShadow: `0 0 ${spacing.md}px ${spacing.xxs}px ${colors.onPhotoAccent}`,
  },
}));
