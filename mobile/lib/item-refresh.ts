import type { EstimateState } from '@/lib/estimate';
import type { Item, RefreshOutcome } from '@/services/api/generated';

interface OutcomeDescription {
  message: string;
  tone: 'info' | 'success' | 'warning';
}

/** `isPriced` is the item's state after the refresh. */
export function describeItemRefresh(
  outcome: RefreshOutcome,
  isPriced: boolean,
): OutcomeDescription {
  const consequence = isPriced ? 'The previous value stays.' : 'This stamp has no price for now.';
  switch (outcome) {
    case 'updated':
      return { message: 'Value updated', tone: 'success' };
    case 'too_few_listings':
      return { message: `Too few comparable listings on eBay. ${consequence}`, tone: 'warning' };
    case 'market_unavailable':
      return { message: `Couldn’t get prices from eBay. ${consequence}`, tone: 'warning' };
    case 'skipped':
      return { message: 'This value is already being refreshed.', tone: 'info' };
  }
}

interface RefreshState {
  isRefreshing: boolean;
  outcome: RefreshOutcome | null;
  isOnline: boolean;
}

/** The state of a saved item's value card. An estimate stays on screen during a refresh. */
export function getItemEstimateState(
  { estimate }: Item,
  { isRefreshing, outcome, isOnline }: RefreshState,
): EstimateState {
  if (estimate) return { status: 'priced', estimate };
  if (isRefreshing) return { status: 'loading' };
  if (!isOnline) return { status: 'offline' };
  if (outcome === 'too_few_listings') return { status: 'too_few_listings' };
  return { status: outcome === 'market_unavailable' ? 'unavailable' : 'unpriced' };
}
