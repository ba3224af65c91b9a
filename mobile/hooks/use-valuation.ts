import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAccessGate } from '@/contexts/access-gate-context';
import { useIsOnline } from '@/contexts/connectivity-context';
import { useAccount, useSubscription } from '@/contexts/session-context';
import { getScanQueryKey } from '@/hooks/use-scan';
import { getEstimateState, type EstimateState } from '@/lib/estimate';
import { hasErrorCode } from '@/services/api/api-error';
import {
  createValuation,
  getValuation,
  type Candidate,
  type Condition,
  type Valuation,
} from '@/services/api/generated';

export interface ValuationResult {
  valuation: Valuation | undefined;
  /** The state for the selected condition. */
  estimateState: EstimateState;
  /** Discards the valuation and requests it again. */
  reloadValuation: () => void;
  /** `reloadValuation` for a subscriber; otherwise opens the Paywall. */
  retryValuation: () => void;
}

/**
 * Prices `candidate` for a subscriber, and reads the stored valuation for anyone else. Pass null
 * while the scan's selected candidate is changing.
 */
export function useValuation(
  scanId: string,
  candidate: Candidate | null,
  condition: Condition,
): ValuationResult {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { currency } = useAccount();
  const { isSubscribed } = useSubscription();
  const { requestAccess } = useAccessGate();

  // `condition` is not in the key: one response has the estimates of every condition.
  const queryKey = ['valuation', scanId, { candidate, currency, isSubscribed }];
  const {
    data: valuation,
    error,
    isFetching,
  } = useQuery({
    queryKey,
    queryFn: ({ signal }) =>
      isSubscribed
        ? createValuation(scanId, { condition }, { signal })
        : getValuation(scanId, { signal }),
    enabled: isOnline && candidate !== null,
    staleTime: Infinity,
    // The server deletes a candidate's estimates when another is selected, so none may be reused.
    gcTime: 0,
  });

  function getState(): EstimateState {
    if (valuation) return getEstimateState(valuation, condition);
    if (!isOnline) return { status: 'offline' };
    if (isFetching || !error) return { status: 'loading' };
    const lacksSubscription = !isSubscribed && hasErrorCode(error, 'not_found');
    return { status: lacksSubscription ? 'subscription_required' : 'request_failed' };
  }

  function reloadValuation(): void {
    // Another device may have saved the scan or selected another candidate.
    void queryClient.invalidateQueries({ queryKey: getScanQueryKey(scanId) });
    void queryClient.resetQueries({ queryKey });
  }

  function retryValuation(): void {
    if (isSubscribed) reloadValuation();
    // A purchase changes the query key, which prices the stamp.
    else void requestAccess({ needsConsent: false });
  }

  return { valuation, estimateState: getState(), reloadValuation, retryValuation };
}
