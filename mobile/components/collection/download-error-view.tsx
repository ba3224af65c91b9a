import type { ReactElement } from 'react';

import { StateView } from '@/components/ui/state-view';
import { useCollectionState } from '@/contexts/collection-context';
import { useIsOnline } from '@/contexts/connectivity-context';
import { useSyncRetry } from '@/hooks/use-sync-retry';
import { getErrorMessage } from '@/services/api/error-messages';

/** The error state of a screen that needs the collection's first download. */
export function DownloadErrorView({ title }: { title: string }): ReactElement {
  const isOnline = useIsOnline();
  const syncError = useCollectionState((state) => state.syncError);
  const retryAction = useSyncRetry();

  return (
    <StateView
      tone="error"
      icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
      title={title}
      message={
        isOnline
          ? getErrorMessage(syncError)
          : 'Connect once to download your collection. After that it works offline too.'
      }
      action={retryAction}
    />
  );
}
