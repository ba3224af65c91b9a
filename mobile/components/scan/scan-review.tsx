import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { BackHandler, StyleSheet } from 'react-native';

import { ScanActions } from '@/components/scan/scan-actions';
import { ScanLine } from '@/components/scan/scan-line';
import { ScanPhoto } from '@/components/scan/scan-photo';
import { ScanProgress } from '@/components/scan/scan-progress';
import { radii } from '@/constants/theme';
import { useScanQueueActions } from '@/contexts/scan-queue-context';
import { canIdentify, type ScanRecord } from '@/services/scans/scan-record';

const MIN_PHOTO_HEIGHT = 140;

/** Shows a scan from its draft until it is identified, and then opens Result. */
export function ScanReview({ scan }: { scan: ScanRecord }): ReactElement {
  const router = useRouter();
  const { setReviewedScan } = useScanQueueActions();
  const isIdentified = scan.status === 'identified';

  useFocusEffect(
    useCallback(() => {
      if (!isIdentified) return;
      router.push(`/result/${scan.id}`);
      // Closing the review on blur keeps the camera from starting during the transition.
      return () => setReviewedScan(null);
    }, [isIdentified, scan.id, router, setReviewedScan]),
  );

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setReviewedScan(null);
        return true;
      });
      return () => subscription.remove();
    }, [setReviewedScan]),
  );

  return (
    <>
      <ScanPhoto scan={scan} variant="large" label="Your stamp photo" style={styles.photo}>
        {scan.status === 'identifying' && <ScanLine />}
      </ScanPhoto>
      {canIdentify(scan) ? <ScanActions scan={scan} /> : <ScanProgress scan={scan} />}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, minHeight: MIN_PHOTO_HEIGHT, borderRadius: radii.sheet },
});
