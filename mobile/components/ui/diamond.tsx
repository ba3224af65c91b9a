import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

export const DIAMOND_SIZE = 7;

interface DiamondProps {
  /** The side length before rotation. */
  size?: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** Marks a selection or a position on a scale. */
export function Diamond({
  size = DIAMOND_SIZE,
  color = 'accent',
  style,
}: DiamondProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.diamond, { width: size, height: size, backgroundColor: colors[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  diamond: { transform: [{ rotate: '45deg' }] },
});
