import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/contexts/theme-context';
import { buildRosettePath } from '@/lib/ornament-paths';

const STROKE_WIDTH = 0.7;
/** A smaller rosette has fewer curves, which keeps the density of its mesh. */
const SIZE_PER_CURVE = 28;

interface RosetteProps {
  size: number;
  /** Centered on top of the ring. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A decorative guilloche ring. It is hidden from screen readers, along with its children. */
export function Rosette({ size, children, style }: RosetteProps): ReactElement {
  const { colors } = useTheme();
  const path = useMemo(() => buildRosettePath(size, Math.round(size / SIZE_PER_CURVE)), [size]);
  return (
    <View aria-hidden style={[styles.rosette, { width: size, height: size }, style]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Path d={path} fill="none" stroke={colors.border} strokeWidth={STROKE_WIDTH} />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  rosette: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
