import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { usePhotoZoom } from '@/hooks/use-photo-zoom';

const BUTTON_ZOOM_FACTOR = 2;

interface PhotoViewerProps {
  uri: string | null;
  isVisible: boolean;
  onClose: () => void;
}

/** A full-screen photo that zooms by pinch, double tap or buttons. */
export function PhotoViewer({ uri, isVisible, onClose }: PhotoViewerProps): ReactElement {
  return (
    <Modal
      visible={isVisible && uri !== null}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {uri !== null && <ZoomablePhoto uri={uri} onClose={onClose} />}
    </Modal>
  );
}

function ZoomablePhoto({ uri, onClose }: { uri: string; onClose: () => void }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height, onLayout } = useLayoutSize();
  const { gesture, animatedStyle, zoomByFactor } = usePhotoZoom({ width, height });

  // On Android a modal is a separate window, which needs its own gesture root.
  return (
    <GestureHandlerRootView style={styles.viewer}>
      <StatusBar style="light" />
      <GestureDetector gesture={gesture}>
        <View onLayout={onLayout} onAccessibilityEscape={onClose} style={styles.fill}>
          <Animated.View style={[styles.photo, animatedStyle]}>
            <Image
              source={{ uri }}
              contentFit="contain"
              allowDownscaling={false}
              cachePolicy="memory"
              accessible
              accessibilityLabel="Enlarged photo of the stamp"
              accessibilityIgnoresInvertColors
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        variant="overlay"
        icon="close"
        label="Close photo"
        onPress={onClose}
        style={[styles.closeButton, { top: insets.top + spacing.sm }]}
      />
      <View style={[styles.zoomControls, { bottom: insets.bottom + spacing.xl }]}>
        <IconButton
          icon="remove"
          color="onPhoto"
          label="Zoom out"
          onPress={() => zoomByFactor(1 / BUTTON_ZOOM_FACTOR)}
        />
        <Text variant="caption" color="onPhoto">
          Pinch to zoom
        </Text>
        <IconButton
          icon="add"
          color="onPhoto"
          label="Zoom in"
          onPress={() => zoomByFactor(BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: colors.photoBackground },
  fill: { flex: 1 },
  photo: { flex: 1, pointerEvents: 'none' },
  closeButton: { position: 'absolute', right: spacing.gutter },
  zoomControls: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.photoOverlay,
  },
}));
