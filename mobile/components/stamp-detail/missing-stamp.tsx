import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DownloadErrorView } from '@/components/collection/download-error-view';
import { SyncNotices } from '@/components/collection/sync-notices';
import { StampOverviewSkeleton } from '@/components/stamp-detail/stamp-overview';
import { BackHeader } from '@/components/ui/headers';
import { PanelSkeleton } from '@/components/ui/panel-skeleton';
import { Screen } from '@/components/ui/screen';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { StateView } from '@/components/ui/state-view';
import { radii, sizes, spacing } from '@/constants/theme';
import { useCollectionStatus } from '@/contexts/collection-context';

/** The screen for an item that is not on this device: not downloaded yet, or deleted. */
export function MissingStamp({ itemId }: { itemId: string }): ReactElement {
  const status = useCollectionStatus();

  return (
    <Screen header={<BackHeader />}>
      <SyncNotices itemId={itemId} />
      {status === 'loading' && <StampSkeleton />}
      {status === 'error' && <DownloadErrorView title="Couldn’t load this stamp" />}
      {status === 'ready' && (
        <StateView
          icon="trash-outline"
          title="No longer in your collection"
          message="This stamp was deleted, here or on another device."
          action={{ label: 'Open Collection', onPress: () => router.dismissTo('/collection') }}
        />
      )}
    </Screen>
  );
}

function StampSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading this stamp" style={styles.column}>
      <StampOverviewSkeleton />
      <PanelSkeleton />
      <Skeleton width="45%" height={spacing.xl} />
      <Skeleton height={3 * sizes.row} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
});
