import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CameraPanel } from '@/components/scan/camera-panel';
import { ScanReview } from '@/components/scan/scan-review';
import { ScanStorageBanner } from '@/components/scan/scan-storage-banner';
import { Chip } from '@/components/ui/chip';
import { TitleHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { spacing } from '@/constants/theme';
import { useReviewedScan, useScanState } from '@/contexts/scan-queue-context';
import { useCameraSettings } from '@/hooks/use-camera-settings';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { joinDetails } from '@/lib/stamp-text';

export function ScanScreen(): ReactElement {
  const router = useRouter();
  const isNarrowScreen = useIsNarrowScreen();
  const reviewedScan = useReviewedScan();
  const scanCount = useScanState((state) => state.scans.length);
  // Held here so that zoom and flash carry over from one stamp to the next.
  const cameraSettings = useCameraSettings();
  const recentLabel = joinDetails(['Recent', scanCount]);

  return (
    <Screen hasTabBar contentStyle={isNarrowScreen && styles.narrowContent}>
      <TitleHeader
        overline="Identify"
        title="Scan a stamp"
        trailing={
          <Chip
            icon="time-outline"
            label={isNarrowScreen ? String(scanCount) : recentLabel}
            accessibilityLabel={recentLabel}
            onPress={() => router.navigate('/recent')}
          />
        }
      />
      <ScanStorageBanner />
      {reviewedScan ? (
        <ScanReview scan={reviewedScan} />
      ) : (
        <CameraPanel settings={cameraSettings} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  narrowContent: { gap: spacing.xs, paddingBottom: spacing.sm },
});
