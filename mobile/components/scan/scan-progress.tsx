import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { sizes, spacing } from '@/constants/theme';
import { useScanQueueActions, useScanState } from '@/contexts/scan-queue-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { describeScan } from '@/services/scans/scan-messages';
import type { ScanRecord } from '@/services/scans/scan-record';

/** Cancel is below the position of the Identify button, so a double tap does not reach it. */
export function ScanProgress({ scan }: { scan: ScanRecord }): ReactElement {
  const { cancelScan } = useScanQueueActions();
  const uploadProgress = useScanState((state) => state.uploadProgressById[scan.id] ?? 0);
  const { title, detail } = describeScan(scan);
  useAnnouncement(title);
  return (
    <>
      <View style={styles.description}>
        <Text variant="cardTitle" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {detail}
        </Text>
      </View>
      <View style={styles.indicator}>
        {scan.status === 'uploading' ? (
          <ProgressBar label="Upload" progress={uploadProgress} />
        ) : (
          <Spinner />
        )}
      </View>
      <TextButton label="Cancel" onPress={() => cancelScan(scan.id)} />
    </>
  );
}

const styles = StyleSheet.create({
  description: { gap: spacing.xxs, paddingTop: spacing.xs },
  indicator: { height: sizes.iconLarge, justifyContent: 'center', paddingHorizontal: spacing.xxl },
});
