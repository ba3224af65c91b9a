import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LabeledProgress } from '@/components/scan/labeled-progress';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { TextButton } from '@/components/ui/text-button';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/contexts/connectivity-context';
import { useScanQueueActions, useScanState } from '@/contexts/scan-queue-context';
import { useIdentifyScans } from '@/hooks/use-identify-scans';
import { formatCount } from '@/lib/stamp-text';
import { OFFLINE_MESSAGE } from '@/services/scans/scan-messages';
import { canIdentify, isInProgress } from '@/services/scans/scan-record';

/** The progress of the running batch, or a button that starts one. */
export function BatchStatus(): ReactElement | null {
  const isOnline = useIsOnline();
  const identifyScans = useIdentifyScans();
  const { cancelScan } = useScanQueueActions();
  const scans = useScanState((state) => state.scans);
  const batchScanIds = useScanState((state) => state.batchScanIds);

  const runningIds = scans.filter(isInProgress).map(({ id }) => id);
  const totalCount = new Set([...batchScanIds, ...runningIds]).size;
  // The same photo would fail again with `not_a_stamp`.
  const pendingIds = scans
    .filter((scan) => canIdentify(scan) && scan.failure !== 'not_a_stamp')
    .map(({ id }) => id);

  if (!isOnline) {
    return <OfflineBanner message={OFFLINE_MESSAGE} detail="Photos you take now are kept here." />;
  }
  if (runningIds.length > 0 && totalCount > 1) {
    return (
      <Card style={styles.card}>
        <View style={styles.progress}>
          <LabeledProgress
            label="Identifying"
            completedCount={totalCount - runningIds.length}
            totalCount={totalCount}
          />
        </View>
        <TextButton label="Stop" onPress={() => runningIds.forEach(cancelScan)} />
      </Card>
    );
  }
  return pendingIds.length > 1 ? (
    <Button
      label={`Identify ${formatCount(pendingIds.length, 'photo')}`}
      icon="sparkles-outline"
      onPress={() => identifyScans(pendingIds)}
    />
  ) : null;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  progress: { flex: 1 },
});
