import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useCollectionActions } from '@/contexts/collection-context';
import { useIsOnline } from '@/contexts/connectivity-context';
import { useToast } from '@/contexts/toast-context';
import { useSubscriberAction } from '@/hooks/use-subscriber-action';
import { describeRefreshResult, getRefreshTone } from '@/lib/refresh-text';
import { getErrorMessage } from '@/services/api/error-messages';
import { refreshCollection as sendRefreshRequest } from '@/services/api/generated';
import { runRefresh } from '@/services/collection/collection-queries';

interface CollectionRefresh {
  /** Re-prices stale items, opening the Paywall if needed, and reports the outcome in a toast. */
  refreshCollection: () => Promise<void>;
  isRefreshing: boolean;
}

export function useRefreshCollection(): CollectionRefresh {
  const { sync } = useCollectionActions();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const runAsSubscriber = useSubscriberAction();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: () => runRefresh(sendRefreshRequest, sync, queryClient),
  });

  async function refreshCollection(): Promise<void> {
    if (!isOnline) {
      showToast('Refreshing values needs a connection');
      return;
    }
    try {
      const result = await runAsSubscriber(mutateAsync);
      if (result) {
        showToast(describeRefreshResult(result), { tone: getRefreshTone(result) });
      }
    } catch (error) {
      showToast(getErrorMessage(error), { tone: 'error' });
    }
  }

  return { refreshCollection, isRefreshing: isPending };
}
