import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, sizes } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';

const MIN_HEIGHT = 200;

/** The black frame of the camera and the crop editor. `onLayout` reports its children's bounds. */
export function PhotoSurface({ children, ...viewProps }: Omit<ViewProps, 'style'>): ReactElement {
  const styles = useStyles();
  return (
    <View accessibilityIgnoresInvertColors style={styles.surface} {...viewProps}>
      {children}
      <View style={styles.outline} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: {
    flex: 1,
    minHeight: MIN_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.photoBackground,
  },
  outline: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.sheet,
  },
}));
