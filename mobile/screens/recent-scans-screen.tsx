import { FlashList } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemRowSkeleton } from '@/components/collection/collection-skeleton';
import { BatchStatus } from '@/components/scan/batch-status';
import { RecentScanRow } from '@/components/scan/recent-scan-row';
import { ScanStorageBanner } from '@/components/scan/scan-storage-banner';
import { Banner } from '@/components/ui/banner';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { BackHeader, TitleHeader } from '@/components/ui/headers';
import { ListScreen } from '@/components/ui/list-screen';
import { Screen } from '@/components/ui/screen';
import { SkeletonGroup } from '@/components/ui/skeleton';
import { StateView } from '@/components/ui/state-view';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/contexts/connectivity-context';
import { useScanQueueActions, useScanState } from '@/contexts/scan-queue-context';
import { useGoBack } from '@/hooks/use-go-back';

function ListHeader(): ReactElement {
  const isOnline = useIsOnline();
  const { syncScans } = useScanQueueActions();
  const isListIncomplete = useScanState(
    ({ syncStatus, scans }) => syncStatus === 'failed' && scans.length > 0,
  );
  return (
    <View style={styles.header}>
      <TitleHeader overline="Not saved yet" title="Recent scans" />
      <ScanStorageBanner />
      {isOnline && isListIncomplete && (
        <Banner
          tone="error"
          message="Couldn’t load scans from your other devices"
          action={{ label: 'Try again', onPress: syncScans }}
        />
      )}
      <BatchStatus />
    </View>
  );
}

function EmptyList(): ReactElement {
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const { syncScans } = useScanQueueActions();
  const syncStatus = useScanState((state) => state.syncStatus);

  if (isOnline && syncStatus === 'pending') {
    return (
      <SkeletonGroup label="Loading your scans" style={styles.skeleton}>
        <ItemRowSkeleton />
        <ItemRowSkeleton />
        <ItemRowSkeleton />
      </SkeletonGroup>
    );
  }
  if (isOnline && syncStatus === 'failed') {
    return (
      <StateView
        tone="error"
        icon="alert-circle-outline"
        title="Couldn’t load your scans"
        message="None are waiting on this phone, but there may be some from your other devices."
        action={{ label: 'Try again', onPress: syncScans }}
      />
    );
  }
  return (
    <StateView
      icon="time-outline"
      title="Nothing waiting"
      message="Scans stay here until you save or discard them. Import several photos to identify them all at once."
      action={{ label: 'Scan a stamp', icon: 'scan-outline', onPress: goBack }}
    />
  );
}

export function RecentScansScreen(): ReactElement {
  const isOnline = useIsOnline();
  const { discardScan, syncScans } = useScanQueueActions();
  const scans = useScanState((state) => state.scans);
  const [scanIdToDiscard, setScanIdToDiscard] = useState<string | null>(null);

  useEffect(() => {
    if (isOnline) void syncScans();
  }, [isOnline, syncScans]);

  function confirmDiscard(): void {
    if (scanIdToDiscard) discardScan(scanIdToDiscard);
    setScanIdToDiscard(null);
  }

  return (
    <>
      {scans.length > 0 ? (
        <ListScreen header={<BackHeader />}>
          {(listProps) => (
            <FlashList
              {...listProps}
              data={scans}
              keyExtractor={(scan) => scan.id}
              renderItem={({ item }) => (
                <RecentScanRow scan={item} onDiscardPress={setScanIdToDiscard} />
              )}
              ListHeaderComponent={ListHeader}
              maintainVisibleContentPosition={{ disabled: true }}
            />
          )}
        </ListScreen>
      ) : (
        <Screen header={<BackHeader />}>
          <ListHeader />
          <EmptyList />
        </Screen>
      )}
      <ConfirmDialog
        isOpen={scanIdToDiscard !== null}
        title="Discard this scan?"
        message="Its photo and result will be deleted from Perfora. Your photo library isn’t changed."
        confirmLabel="Discard scan"
        isDestructive
        onConfirm={confirmDiscard}
        onCancel={() => setScanIdToDiscard(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  skeleton: { gap: spacing.xs },
});
