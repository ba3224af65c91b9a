import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { radii, sizes, spacing, themes } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { clamp } from '@/lib/geometry';

const BUTTON_STEP = 0.1;
const CONTROL_WIDTH = 228;

/** The height that the control occupies at the bottom of its parent. */
export const ZOOM_CONTROL_INSET = sizes.touchTarget + spacing.md;

interface ZoomControlProps {
  /** From 0 to 1. */
  level: number;
  onChange: (level: number) => void;
}

export function ZoomControl({ level, onChange }: ZoomControlProps): ReactElement {
  const styles = useStyles();
  // The control is over the camera image in both themes.
  const { colors } = themes.dark;
  return (
    <View style={styles.control}>
      <IconButton
        icon="remove"
        label="Zoom out"
        color="onPhoto"
        onPress={() => onChange(clamp(level - BUTTON_STEP, 0, 1))}
      />
      <Slider
        accessibilityLabel="Zoom"
        value={level}
        onValueChange={onChange}
        minimumTrackTintColor={colors.borderStrong}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.onPhotoAccent}
        tapToSeek
        style={styles.slider}
      />
      <IconButton
        icon="add"
        label="Zoom in"
        color="onPhoto"
        onPress={() => onChange(clamp(level + BUTTON_STEP, 0, 1))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  control: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    width: CONTROL_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.photoOverlay,
  },
  slider: { flex: 1, height: sizes.touchTarget },
}));
