import { useEffect, useEffectEvent } from 'react';

import { useToast } from '@/contexts/toast-context';
import { describeItemRefresh } from '@/lib/refresh-text';
import { hasErrorCode } from '@/services/api/api-error';
import { getErrorMessage } from '@/services/api/error-messages';
import type { Item, RefreshOutcome } from '@/services/api/generated';

/** Reports each finished refresh of `item`. `outcome` and `error` are null while one runs. */
export function useItemRefreshToast(
  item: Item,
  outcome: RefreshOutcome | null,
  error: Error | null,
): void {
  const showToast = useToast();

  const showOutcome = useEffectEvent((finishedOutcome: RefreshOutcome) => {
    const { message, tone } = describeItemRefresh(finishedOutcome, item.estimate !== null);
    showToast(message, { tone });
  });

  useEffect(() => {
    if (outcome) showOutcome(outcome);
  }, [outcome]);

  useEffect(() => {
    // The Paywall already explains a missing subscription.
    if (error && !hasErrorCode(error, 'subscription_required')) {
      showToast(getErrorMessage(error), { tone: 'error' });
    }
  }, [error, showToast]);
}
