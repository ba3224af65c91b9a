import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PhotoViewer } from '@/components/stamp/photo-viewer';
import { Icon } from '@/components/ui/icon';
import { PhotoFrame } from '@/components/ui/photo-frame';
import { sizes, spacing } from '@/constants/theme';
import { useScanPhotoUri } from '@/contexts/scan-queue-context';
import { usePhotoUri } from '@/hooks/use-photo-uri';
import type { Scan } from '@/services/api/generated';

/** Small enough that the median price is visible without scrolling on a 568-point screen. */
const WINDOW_HEIGHT_RATIO = 0.18;

export function useResultPhotoHeight(): number {
  return Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
}

export function ResultPhoto({ scan }: { scan: Scan }): ReactElement {
  const height = useResultPhotoHeight();
  const [isViewerVisible, setIsViewerVisible] = useState(false);
  const capturedUri = useScanPhotoUri(scan.id);
  const downloadedUri = usePhotoUri(capturedUri ? null : scan.image_key, 'full');
  const uri = capturedUri ?? downloadedUri;

  return (
    <>
      <PhotoFrame
        uri={uri}
        variant="large"
        cachePolicy="memory"
        label="Enlarge photo"
        onPress={() => setIsViewerVisible(uri !== null)}
        style={{ height }}
      >
        {uri !== null && (
          <View style={styles.enlargeIcon}>
            <Icon name="expand-outline" size={sizes.iconSmall} color="onPhotoAccent" />
          </View>
        )}
      </PhotoFrame>
      <PhotoViewer
        uri={uri}
        isVisible={isViewerVisible}
        onClose={() => setIsViewerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  enlargeIcon: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
