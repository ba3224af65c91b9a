import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncNotices } from '@/components/collection/sync-notices';
import { BackHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { StateView } from '@/components/ui/state-view';
import { radii, spacing } from '@/constants/theme';
import { useCollectionActions, useCollectionStatus } from '@/contexts/collection-context';

/** The screen for an item that is not on this device: not downloaded yet, or deleted. */
export function MissingStamp({ itemId }: { itemId: string }): ReactElement {
  const status = useCollectionStatus();
  const { sync } = useCollectionActions();

  return (
    <Screen header={<BackHeader />}>
      <SyncNotices itemId={itemId} />
      {status === 'loading' && <StampSkeleton />}
      {status === 'error' && (
        <StateView
          tone="error"
          icon="cloud-offline-outline"
          title="Couldn’t load this stamp"
          message="It isn’t on this phone yet. Check your connection and try again."
          action={{ label: 'Try again', onPress: sync }}
        />
      )}
      {status === 'ready' && (
        <StateView
          icon="trash-outline"
          title="No longer in your collection"
          message="This stamp was deleted, here or on another device."
          action={{ label: 'Go to Collection', onPress: () => router.dismissTo('/collection') }}
        />
      )}
    </Screen>
  );
}

function StampSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading this stamp" style={styles.column}>
      <View style={styles.overview}>
        <Skeleton width="38%" height={128} radius={radii.card} />
        <View style={[styles.column, styles.description]}>
          <Skeleton width="50%" height={spacing.sm} />
          <Skeleton height={spacing.xl} />
          <Skeleton width="70%" height={spacing.sm} />
        </View>
      </View>
      <Skeleton height={204} radius={radii.card} />
      <Skeleton width="45%" height={spacing.xl} />
      <Skeleton height={168} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  overview: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  description: { flex: 1 },
});
