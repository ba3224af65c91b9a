import { DAY_MS } from '@/lib/dates';
import type {
  CollectionHistory,
  ItemHistory,
  PricePoint,
  RangeChange,
  Snapshot,
} from '@/services/api/generated';

export function getTimestampDaysAgo(dayCount: number) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

export function buildPricePoint(ageInDays: number, median: string): PricePoint {
  return { priced_at: getTimestampDaysAgo(ageInDays), low: '1.00', median, high: '99.00' };
}

/** `baselineIndex` is the latest point that is not comparable with its predecessor. */
export function buildItemHistory(points: PricePoint[], baselineIndex = 0): ItemHistory {
  return { currency: 'USD', points, price_baseline_at: points[baselineIndex]?.priced_at ?? null };
}

export function buildSnapshot(ageInDays: number, totalValue: string, itemCount = 1): Snapshot {
  const createdAt = getTimestampDaysAgo(ageInDays);
  return {
    created_at: createdAt,
    date: createdAt.slice(0, 10),
    total_value: totalValue,
    item_count: itemCount,
  };
}

export function buildRangeChange(overrides: Partial<RangeChange> = {}): RangeChange {
  return {
    total: '30.00',
    price_changes: '5.00',
    added_or_edited: '25.00',
    includes_exchange_rates: false,
    ...overrides,
  };
}

export function buildCollectionHistory(
  overrides: Partial<CollectionHistory> = {},
): CollectionHistory {
  return {
    currency: 'USD',
    snapshots: [buildSnapshot(20, '10.00'), buildSnapshot(10, '38.00')],
    total_value: '40.00',
    change: buildRangeChange(),
    ...overrides,
  };
}
