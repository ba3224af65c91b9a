import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Spinner } from '@/components/ui/spinner';
import { Touchable } from '@/components/ui/touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import type { CameraSettings } from '@/hooks/use-camera-settings';
import type { PhotoInput } from '@/hooks/use-photo-input';

const SHUTTER_SIZE = 78;

interface CameraControlsProps {
  settings: CameraSettings;
  photoInput: PhotoInput;
  isCameraReady: boolean;
  onShutterPress: () => void;
}

export function CameraControls({
  settings,
  photoInput,
  isCameraReady,
  onShutterPress,
}: CameraControlsProps): ReactElement {
  const styles = useStyles();
  const isCapturing = photoInput.activeSource === 'camera';
  const isImporting = photoInput.activeSource === 'library';
  return (
    <View style={styles.row}>
      <IconButton
        icon="images-outline"
        label="Import photos"
        variant="outlined"
        size={sizes.button}
        iconSize={sizes.iconLarge}
        isLoading={isImporting}
        onPress={photoInput.importPhotos}
      />
      <Touchable
        accessibilityLabel="Take photo"
        disabled={!isCameraReady || isImporting}
        isLoading={isCapturing}
        onPress={onShutterPress}
        style={styles.shutter}
      >
        <View style={styles.shutterFill}>{isCapturing && <Spinner color="onPrimary" />}</View>
      </Touchable>
      <IconButton
        icon={settings.isFlashOn ? 'flash' : 'flash-off-outline'}
        label="Flash"
        accessibilityRole="switch"
        aria-checked={settings.isFlashOn}
        variant={settings.isFlashOn ? 'filled' : 'outlined'}
        size={sizes.button}
        iconSize={sizes.iconLarge}
        onPress={settings.toggleFlash}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xxs,
    borderWidth: 2 * sizes.border,
    borderColor: colors.accent,
    borderRadius: radii.full,
  },
  shutterFill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
