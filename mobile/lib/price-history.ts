import type { ChartPoint } from '@/lib/chart-scale';
import { parseMinorUnits } from '@/lib/money';
import type { ItemHistory } from '@/services/api/generated';

export interface PriceRange {
  /** The estimates in the range. One that is not comparable with its predecessor has a marker. */
  points: ChartPoint[];
  /** The change of the unit median in minor units; null without two comparable estimates. */
  change: { amount: number; ratio: number | null; referenceTime: number } | null;
}

/** Selects the part of an item's history from `startTime` on. */
export function selectPriceRange(history: ItemHistory, startTime: number): PriceRange {
  const { currency, price_baseline_at: baselineAt } = history;
  const baselineTime = baselineAt === null ? -Infinity : Date.parse(baselineAt);
  const allPoints = history.points.map(({ priced_at: pricedAt, low, median, high }, index) => ({
    time: Date.parse(pricedAt),
    value: parseMinorUnits(median, currency),
    band: { low: parseMinorUnits(low, currency), high: parseMinorUnits(high, currency) },
    hasMarker: index > 0 && Date.parse(pricedAt) === baselineTime,
  }));

  // Estimates before the baseline priced another stamp or condition, so they are never compared.
  const referencePoint = allPoints.findLast(
    ({ time }) => time <= Math.max(startTime, baselineTime),
  );
  return {
    points: allPoints.filter(({ time }) => time >= startTime),
    change: calculateChange(referencePoint, allPoints.at(-1)),
  };
}

function calculateChange(reference?: ChartPoint, latest?: ChartPoint): PriceRange['change'] {
  if (!reference || !latest || reference === latest) return null;
  const amount = latest.value - reference.value;
  const ratio = reference.value === 0 ? null : amount / reference.value;
  return { amount, ratio, referenceTime: reference.time };
}
