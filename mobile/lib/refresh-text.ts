import type { CollectionRefreshResult, RefreshOutcome } from '@/services/api/generated';

/** `20 updated, 35 to go`, followed by the reason for any item that was not updated. */
export function describeRefreshResult(result: CollectionRefreshResult): string {
  const updatedCount = result.updated_count;
  const unlistedCount = result.too_few_listings_count;
  const unavailableCount = result.market_unavailable_count;
  const remainingCount = result.remaining_count;

  if (updatedCount + unlistedCount + unavailableCount === 0) {
    return remainingCount === 0 ? 'All values are up to date' : 'A refresh is already under way';
  }
  if (updatedCount === 0 && unavailableCount > 0) {
    return 'eBay isn’t answering right now. Your values are unchanged.';
  }
  return [
    `${updatedCount} updated`,
    remainingCount > 0 && `${remainingCount.toLocaleString()} to go`,
    unlistedCount > 0 && `${unlistedCount} with too few listings`,
    unavailableCount > 0 && `no answer from eBay for ${unavailableCount}`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function getRefreshTone(result: CollectionRefreshResult): 'success' | 'warning' | 'error' {
  if (result.market_unavailable_count > 0) return 'error';
  return result.too_few_listings_count > 0 ? 'warning' : 'success';
}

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
