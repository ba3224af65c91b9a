import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/contexts/theme-context';
import { toAbsoluteLayout, type Rectangle } from '@/lib/geometry';

const STROKE_WIDTH = 3;
const OFFSET = -STROKE_WIDTH / 2;

const CORNER_LAYOUTS = [
  { top: OFFSET, left: OFFSET },
  { top: OFFSET, right: OFFSET, transform: [{ rotate: '90deg' }] },
  { bottom: OFFSET, right: OFFSET, transform: [{ rotate: '180deg' }] },
  { bottom: OFFSET, left: OFFSET, transform: [{ rotate: '270deg' }] },
];

interface CornerBracketsProps {
  bounds: Rectangle;
  armLength: number;
  radius?: number;
}

export function CornerBrackets({
  bounds,
  armLength,
  radius = 0,
}: CornerBracketsProps): ReactElement {
  const styles = useStyles();
  const shape = { width: armLength, height: armLength, borderTopLeftRadius: radius };
  return (
    <View style={[styles.bounds, toAbsoluteLayout(bounds)]}>
      {CORNER_LAYOUTS.map((layout, index) => (
        <View key={index} style={[styles.bracket, shape, layout]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bounds: { pointerEvents: 'none' },
  bracket: {
    position: 'absolute',
    borderTopWidth: STROKE_WIDTH,
    borderLeftWidth: STROKE_WIDTH,
    borderColor: colors.onPhotoAccent,
  },
}));
