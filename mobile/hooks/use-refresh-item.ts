import { useMutation, useMutationState, type MutationState } from '@tanstack/react-query';
import { useState } from 'react';

import { useCollectionActions } from '@/contexts/collection-context';
import { useSubscriberAction } from '@/hooks/use-subscriber-action';
import type { RefreshOutcome } from '@/services/api/generated';
import {
  buildItemRefreshOptions,
  ITEM_REFRESH_MUTATION_KEY,
} from '@/services/collection/collection-queries';

interface ItemRefresh {
  /** Opens the Paywall if needed. Never rejects; resolves to null if no refresh completed. */
  refreshItem: () => Promise<RefreshOutcome | null>;
  isRefreshing: boolean;
  /** Of the latest refresh since mount. */
  outcome: RefreshOutcome | null;
  error: Error | null;
}

/** The state also covers the automatic refresh that follows an identifying edit. */
export function useRefreshItem(itemId: string): ItemRefresh {
  const { sync } = useCollectionActions();
  const runAsSubscriber = useSubscriberAction();
  const [mountedAt] = useState(Date.now);
  const { mutateAsync } = useMutation(buildItemRefreshOptions(sync));
  const refreshes = useMutationState<MutationState<RefreshOutcome>>({
    filters: { mutationKey: ITEM_REFRESH_MUTATION_KEY },
  }).filter(({ variables }) => variables === itemId);
  const latestRefresh = refreshes.findLast(({ submittedAt }) => submittedAt >= mountedAt);

  return {
    refreshItem: () => runAsSubscriber(() => mutateAsync(itemId)).catch(() => null),
    isRefreshing: refreshes.some(({ status }) => status === 'pending'),
    outcome: latestRefresh?.data ?? null,
    error: latestRefresh?.error ?? null,
  };
}
