import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { CameraControls } from '@/components/scan/camera-controls';
import { CornerBrackets } from '@/components/scan/corner-brackets';
import { LabeledProgress } from '@/components/scan/labeled-progress';
import { PhotoSurface } from '@/components/scan/photo-surface';
import { SelectionMask } from '@/components/scan/selection-mask';
import { ZOOM_CONTROL_INSET, ZoomControl } from '@/components/scan/zoom-control';
import { Text } from '@/components/ui/text';
import { radii, sizes } from '@/constants/theme';
import type { CameraSettings } from '@/hooks/use-camera-settings';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useLayoutSize } from '@/hooks/use-layout-size';
import type { PhotoInput } from '@/hooks/use-photo-input';
import { toAbsoluteLayout } from '@/lib/geometry';
import { calculateViewfinderLayout } from '@/lib/viewfinder-layout';

const GUIDE_ARM_RATIO = 0.16;
const FRAMING_HINT = 'Lay it flat and keep the perforations in view.';
const FOCUS_HINT = 'Blurry? Move back and zoom in.';

interface LiveCameraProps {
  /** The camera device is released while this is false. */
  isActive: boolean;
  settings: CameraSettings;
  photoInput: PhotoInput;
  onMountError: () => void;
}

export function LiveCamera({
  isActive,
  settings,
  photoInput,
  onMountError,
}: LiveCameraProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const isNarrowScreen = useIsNarrowScreen();
  const hasLargeText = useHasLargeText();
  const isHintCompact = isNarrowScreen || hasLargeText;
  const { onLayout, ...frameSize } = useLayoutSize();
  const { guide, preview, guideRatio } = calculateViewfinderLayout(frameSize, ZOOM_CONTROL_INSET);

  if (!isActive && isCameraReady) {
    setIsCameraReady(false);
  }

  const pinchGesture = Gesture.Pinch()
    .withTestId('camera-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange }) => settings.scaleZoom(scaleChange));

  function handleShutterPress(): void {
    if (cameraRef.current) void photoInput.capturePhoto(cameraRef.current, guideRatio);
  }

  return (
    <>
      <PhotoSurface testID="viewfinder" onLayout={onLayout}>
        {frameSize.width > 0 && (
          <>
            <GestureDetector gesture={pinchGesture}>
              <View style={toAbsoluteLayout(preview)}>
                {isActive && (
                  <CameraView
                    ref={cameraRef}
                    facing="back"
                    flash={settings.isFlashOn ? 'on' : 'off'}
                    zoom={settings.cameraZoom}
                    onCameraReady={() => setIsCameraReady(true)}
                    onMountError={onMountError}
                    style={styles.camera}
                  />
                )}
              </View>
            </GestureDetector>
            <SelectionMask selection={guide} />
            <CornerBrackets
              bounds={guide}
              armLength={guide.width * GUIDE_ARM_RATIO}
              radius={radii.card}
            />
            <ZoomControl level={settings.zoomLevel} onChange={settings.setZoomLevel} />
          </>
        )}
      </PhotoSurface>
      <View style={!isHintCompact && styles.spaciousHint}>
        {photoInput.importProgress ? (
          <LabeledProgress label="Preparing photos" {...photoInput.importProgress} />
        ) : (
          <Text variant={isHintCompact ? 'caption' : 'body'} color="textSecondary" align="center">
            {/* With large text, both hints would take half of the viewfinder's height. */}
            {hasLargeText ? FRAMING_HINT : `${FRAMING_HINT}\n${FOCUS_HINT}`}
          </Text>
        )}
      </View>
      <CameraControls
        settings={settings}
        photoInput={photoInput}
        isCameraReady={isCameraReady}
        onShutterPress={handleShutterPress}
      />
    </>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1 },
  spaciousHint: { minHeight: sizes.row, justifyContent: 'center' },
});
