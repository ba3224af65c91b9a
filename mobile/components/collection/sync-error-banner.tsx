import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { useCollectionState } from '@/contexts/collection-context';
import { useIsOnline } from '@/contexts/connectivity-context';
import { useSyncRetry } from '@/hooks/use-sync-retry';
import { hasErrorCode } from '@/services/api/api-error';

/** Reports a sync that failed although the device is online. */
export function SyncErrorBanner(): ReactElement | null {
  const isOnline = useIsOnline();
  // An `offline` error remains after reconnection until the next sync finishes.
  const hasSyncError = useCollectionState(
    ({ syncError }) => syncError !== null && !hasErrorCode(syncError, 'offline'),
  );
  const retryAction = useSyncRetry();
  if (!isOnline || !hasSyncError) {
    return null;
  }

  return (
    <Banner
      tone="warning"
      message="Your collection couldn’t sync"
      detail="This is the copy on your phone. Your changes are kept, and Perfora will keep trying."
      action={retryAction}
    />
  );
}
