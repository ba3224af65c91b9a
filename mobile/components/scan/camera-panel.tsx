import { useCameraPermissions } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { CameraNotice } from '@/components/scan/camera-notice';
import { LiveCamera } from '@/components/scan/live-camera';
import type { Action } from '@/components/ui/button';
import { useServices } from '@/contexts/services-context';
import type { CameraSettings } from '@/hooks/use-camera-settings';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { useOnForeground } from '@/hooks/use-on-foreground';
import { usePhotoInput } from '@/hooks/use-photo-input';

/** The live camera, or the reason why it cannot run. Import works in every state. */
export function CameraPanel({ settings }: { settings: CameraSettings }): ReactElement {
  const { system } = useServices();
  const photoInput = usePhotoInput();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const [hasMountError, setHasMountError] = useState(false);
  useOnForeground(() => void refreshPermission());

  if (permission?.status === 'undetermined') {
    return (
      <CameraNotice
        icon="camera-outline"
        title="Use your camera"
        message="Perfora uses the camera to see a stamp and identify it. It only takes a photo when you press the shutter."
        action={{ label: 'Continue', onPress: requestPermission }}
        photoInput={photoInput}
      />
    );
  }
  if (permission?.status === 'denied') {
    // Android also reports an expired "Only this time" grant as denied; only a request renews it.
    const requestAction: Action = {
      label: 'Ask again',
      icon: 'camera-outline',
      onPress: requestPermission,
    };
    return (
      <CameraNotice
        icon="videocam-off-outline"
        title="Camera access is off"
        message="Perfora needs the camera to photograph your stamps. Turn it on in Settings, or import photos instead."
        action={{ label: 'Open Settings', onPress: () => void system.openSettings() }}
        secondaryAction={permission.canAskAgain ? requestAction : undefined}
        photoInput={photoInput}
      />
    );
  }
  if (hasMountError) {
    return (
      <CameraNotice
        tone="error"
        icon="alert-circle-outline"
        title="Camera unavailable"
        message="Another app may be using it. Try again, or import photos you already have."
        action={{ label: 'Try again', onPress: () => setHasMountError(false) }}
        photoInput={photoInput}
      />
    );
  }
  return (
    <LiveCamera
      isActive={permission !== null && isFocused && isForeground}
      settings={settings}
      photoInput={photoInput}
      onMountError={() => setHasMountError(true)}
    />
  );
}
