import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';

/** Keeps VoiceOver's focus inside the sheet. */
export function SheetContainer({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View accessibilityViewIsModal style={useStyles().container}>
      {children}
    </View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  background: {
    // Moves the side and bottom borders off screen.
    marginHorizontal: -sizes.border,
    marginBottom: -sizes.border,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingVertical: spacing.sm },
  handleIndicator: {
    width: spacing.xxl,
    height: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
}));
