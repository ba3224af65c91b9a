import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/contexts/connectivity-context';
import { useScanQueueActions } from '@/contexts/scan-queue-context';
import { useIdentifyScans } from '@/hooks/use-identify-scans';
import { describeScan, OFFLINE_MESSAGE } from '@/services/scans/scan-messages';
import type { ScanRecord } from '@/services/scans/scan-record';

function ScanNotice({ scan }: { scan: ScanRecord }): ReactElement {
  const isOnline = useIsOnline();
  const { title, detail } = describeScan(scan);
  if (!isOnline) {
    return <OfflineBanner message={OFFLINE_MESSAGE} detail="Your photo is kept in Recent." />;
  }
  if (scan.status === 'failed') {
    return (
      <Banner
        tone={scan.failure === 'not_a_stamp' ? 'warning' : 'error'}
        message={title}
        detail={detail}
      />
    );
  }
  return (
    <Text color="textSecondary" align="center" style={styles.hint}>
      {detail}
    </Text>
  );
}

/** What can be done with a draft or a failed scan. */
export function ScanActions({ scan }: { scan: ScanRecord }): ReactElement {
  const router = useRouter();
  const isOnline = useIsOnline();
  const identifyScans = useIdentifyScans();
  const { discardScan, setReviewedScan } = useScanQueueActions();
  const hasFailed = scan.status === 'failed';
  return (
    <>
      <ScanNotice scan={scan} />
      <Button
        label={hasFailed ? 'Retry' : 'Identify'}
        icon={hasFailed ? 'refresh' : 'sparkles-outline'}
        disabled={!isOnline}
        onPress={() => identifyScans([scan.id])}
      />
      <View style={styles.row}>
        <TextButton label="Retake" icon="camera-outline" onPress={() => discardScan(scan.id)} />
        {scan.photo && (
          <TextButton label="Crop" icon="crop-outline" onPress={() => router.navigate('/crop')} />
        )}
        <TextButton
          label="Later"
          icon="time-outline"
          accessibilityHint="Keeps the photo in Recent and returns to the camera"
          onPress={() => setReviewedScan(null)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingVertical: spacing.xxs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: spacing.sm,
  },
});
