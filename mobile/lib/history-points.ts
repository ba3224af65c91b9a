import type { ChartPoint } from '@/lib/chart-scale';
import type { CollectionTotal } from '@/lib/collection-value';
import { parseMinorUnits } from '@/lib/money';
import type { CollectionHistory } from '@/services/api/generated';

/** An empty collection is worth zero; the value of one with only unpriced items is unknown. */
export function getLiveValue({ value, itemCount }: CollectionTotal): number | null {
  return itemCount === 0 ? 0 : value;
}

/** The snapshots followed by the live total. A change of the item count gets a marker. */
export function buildTotalPoints(
  history: CollectionHistory,
  total: CollectionTotal,
  now: number,
): ChartPoint[] {
  const { snapshots, currency } = history;
  const points: ChartPoint[] = snapshots.map((snapshot, index) => ({
    time: Date.parse(snapshot.created_at),
    value: parseMinorUnits(snapshot.total_value, currency),
    hasMarker: index > 0 && snapshot.item_count !== snapshots[index - 1]?.item_count,
  }));

  const liveValue = getLiveValue(total);
  if (liveValue === null) return points;
  return points.concat({
    // The device clock may be behind the server's.
    time: Math.max(now, (points.at(-1)?.time ?? 0) + 1),
    value: liveValue,
    label: 'Now',
    hasMarker: snapshots.length > 0 && total.itemCount !== snapshots.at(-1)?.item_count,
  });
}

/** In minor units. */
interface ChangeSplit {
  priceChanges: number;
  remainder: number;
}

/** Splits the change from the first snapshot to the live total; null if either is missing. */
export function splitRangeChange(
  history: CollectionHistory,
  total: CollectionTotal,
): ChangeSplit | null {
  const { change, currency } = history;
  const liveValue = getLiveValue(total);
  if (change === null || liveValue === null) return null;

  // Queued edits are in the device's total and not yet in the server's.
  const unsyncedAmount = liveValue - parseMinorUnits(history.total_value, currency);
  return {
    priceChanges: parseMinorUnits(change.price_changes, currency),
    remainder: parseMinorUnits(change.added_or_edited, currency) + unsyncedAmount,
  };
}
