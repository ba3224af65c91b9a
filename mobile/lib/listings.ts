import { HOUR_MS, parseDate } from '@/lib/dates';
import { formatAmount } from '@/lib/money';
import { CONDITION_LABELS, joinDetails } from '@/lib/stamp-text';
import type { ExclusionReason, SimilarListing } from '@/services/api/generated';

/** eBay's licence requires that older listings are not presented as current. */
const MAX_CURRENT_AGE_MS = 6 * HOUR_MS;

const EXCLUSION_LABELS: Record<ExclusionReason, string> = {
  multiple_stamps: 'More than one stamp',
  postal_cover: 'On an envelope or card',
  not_genuine: 'Not a genuine stamp',
  different_stamp: 'A different stamp',
  unconvertible_currency: 'Currency can’t be converted',
  different_condition: 'Different condition',
  seller_limit: 'Seller already counted 3 times',
  outlier: 'Price far from the others',
};

export function areListingsCurrent(fetchedAt: string, now: number = Date.now()): boolean {
  return now - parseDate(fetchedAt).getTime() <= MAX_CURRENT_AGE_MS;
}

function getStatusLabel({ exclusion_reason, condition }: SimilarListing): string {
  if (exclusion_reason) return EXCLUSION_LABELS[exclusion_reason];
  return condition === 'unknown' ? 'Condition not stated' : CONDITION_LABELS[condition];
}

/** The exclusion reason or the condition, then the price before conversion: `Used · £3.95`. */
export function describeListing(listing: SimilarListing): string {
  const { original_price, original_currency } = listing;
  return joinDetails([
    getStatusLabel(listing),
    original_price && original_currency && formatAmount(original_price, original_currency),
  ]);
}
