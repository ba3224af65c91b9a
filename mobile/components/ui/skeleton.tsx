import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { durations, opacities, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing placeholder. Reanimated skips the animation when the system reduces motion. */
export function Skeleton({
  width = '100%',
  height = spacing.md,
  radius = radii.small,
  style,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(opacities.disabled, { duration: durations.pulse }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.borderSubtle },
        style,
        animatedStyle,
      ]}
    />
  );
}

interface SkeletonGroupProps {
  /** The accessible name, such as "Loading your stamps". */
  label: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Presents its skeletons to screen readers as one progress indicator. */
export function SkeletonGroup({ label, children, style }: SkeletonGroupProps): ReactElement {
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      aria-busy
      style={style}
    >
      {children}
    </View>
  );
}
