import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/contexts/theme-context';
import { buildRosettePath } from '@/lib/ornament-paths';

const STROKE_WIDTH = 0.6;

interface RosetteProps {
  size: number;
  /** Centered on top of the ring. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A decorative guilloche ring. It is hidden from screen readers, along with its children. */
export function Rosette({ size, children, style }: RosetteProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.rosette, { width: size, height: size }, style]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Path
          d={buildRosettePath(size)}
          fill="none"
          stroke={colors.border}
          strokeWidth={STROKE_WIDTH}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  rosette: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
