import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CollectionSkeleton } from '@/components/collection/collection-skeleton';
import { StateView } from '@/components/ui/state-view';
import { useCollectionState, useCollectionStatus } from '@/contexts/collection-context';
import { useIsOnline } from '@/contexts/connectivity-context';
import { useSyncRetry } from '@/hooks/use-sync-retry';
import { getErrorMessage } from '@/services/api/error-messages';

/** The loading, error or empty state of a collection without a list to show. */
export function CollectionPlaceholder(): ReactElement {
  const status = useCollectionStatus();
  const isOnline = useIsOnline();
  const syncError = useCollectionState((state) => state.syncError);
  const retryAction = useSyncRetry();

  if (status === 'loading') {
    return <CollectionSkeleton />;
  }
  if (status === 'error') {
    return (
      <StateView
        tone="error"
        icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
        title="Couldn’t load your stamps"
        message={
          isOnline
            ? getErrorMessage(syncError)
            : 'Connect once to download your collection. After that it works offline too.'
        }
        action={retryAction}
      />
    );
  }
  return (
    <StateView
      icon="scan-outline"
      title="No stamps yet"
      message="Scan your first stamp to see what it is, what sellers ask for it and how that changes."
      action={{ label: 'Scan', icon: 'scan-outline', onPress: () => router.navigate('/scan') }}
    />
  );
}
