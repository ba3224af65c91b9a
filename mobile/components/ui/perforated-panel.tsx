import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { sizes, spacing } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/contexts/theme-context';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { buildPerforatedPath } from '@/lib/ornament-paths';

const PERFORATION = { holeRadius: 3.4, pitch: 13, inset: sizes.border / 2 };
const FRAME_INSET = 11;

/** A surface with a stamp's perforated edge and inner frame. Children stretch to its width. */
export function PerforatedPanel({
  children,
  style,
  ...viewProps
}: Omit<ViewProps, 'onLayout'>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, height, onLayout } = useLayoutSize();
  return (
    <View onLayout={onLayout} style={[styles.panel, style]} {...viewProps}>
      <View aria-hidden style={styles.background}>
        {width > 0 && (
          <Svg width={width} height={height}>
            <Path
              d={buildPerforatedPath({ width, height, ...PERFORATION })}
              fill={colors.surface}
              stroke={colors.borderStrong}
              strokeWidth={sizes.border}
            />
          </Svg>
        )}
        <View style={styles.frame} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { paddingHorizontal: spacing.md, paddingVertical: spacing.xl },
  background: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  frame: {
    position: 'absolute',
    inset: FRAME_INSET,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
}));
