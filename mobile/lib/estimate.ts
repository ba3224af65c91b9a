import { parseMinorUnits } from '@/lib/money';
import { formatCount } from '@/lib/stamp-text';
import type {
  Condition,
  Estimate,
  Item,
  RefreshOutcome,
  Valuation,
} from '@/services/api/generated';

const MIN_RELIABLE_LISTING_COUNT = 5;
const MAX_RELIABLE_SPREAD_RATIO = 10;

/** Why there is no estimate. `unpriced` is for a saved item, where the cause is unknown. */
export type NoEstimateStatus =
  | 'too_few_listings'
  | 'unavailable'
  | 'quota_exceeded'
  | 'request_failed'
  | 'offline'
  | 'subscription_required'
  | 'unpriced';

export type EstimateState =
  | { status: 'priced'; estimate: Estimate }
  | { status: 'loading'; estimate?: undefined }
  | { status: NoEstimateStatus; estimate?: undefined };

export function getEstimateState(valuation: Valuation, condition: Condition): EstimateState {
  const estimate = valuation.estimates.find((candidate) => candidate.condition === condition);
  if (estimate) return { status: 'priced', estimate };
  const marketStatus = valuation.market_status;
  return { status: marketStatus === 'available' ? 'too_few_listings' : marketStatus };
}

/** The position of the median between low (0) and high (1). */
export function getMedianPosition({ low, median, high }: Estimate): number {
  const range = Number(high) - Number(low);
  return range > 0 ? (Number(median) - Number(low)) / range : 0.5;
}

function getReliabilityWarning({ low, high, currency, listing_count }: Estimate): string | null {
  const hasFewListings = listing_count < MIN_RELIABLE_LISTING_COUNT;
  const hasWideSpread =
    parseMinorUnits(high, currency) > MAX_RELIABLE_SPREAD_RATIO * parseMinorUnits(low, currency);
  const listings = formatCount(listing_count, 'listing');

  if (hasFewListings && hasWideSpread) return `Only ${listings}, and prices vary widely.`;
  if (hasFewListings) return `Only ${listings}, so this is a rough guide.`;
  if (hasWideSpread) return 'Prices vary widely. Check the listings.';
  return null;
}

function getFallbackWarning({ condition, is_condition_fallback }: Estimate): string | null {
  if (!is_condition_fallback) return null;
  return condition === 'damaged'
    ? 'Few damaged copies are listed, so this includes used ones and those with no stated condition. Yours is likely worth less.'
    : `Few ${condition} copies are listed, so this includes those with no stated condition.`;
}

export function getEstimateWarnings(estimate: Estimate): string[] {
  return [getReliabilityWarning(estimate), getFallbackWarning(estimate)].filter(
    (warning) => warning !== null,
  );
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
