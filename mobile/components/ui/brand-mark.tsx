import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/theme-context';
import { BRAND_MARK } from '@/lib/ornament-paths';

/** The "P" stamp. `size` is its height. */
export function BrandMark({ size = 28 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  const { width, height, outlinePath, frame, letterPath } = BRAND_MARK;
  return (
    <View aria-hidden>
      <Svg width={(size * width) / height} height={size} viewBox={`0 0 ${width} ${height}`}>
        <Path d={outlinePath} fill={colors.primary} />
        <Rect {...frame} fill="none" stroke={colors.onPrimary} />
        <Path d={letterPath} fill={colors.onPrimary} />
      </Svg>
    </View>
  );
}
