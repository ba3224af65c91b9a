import { getExtent, type ChartPoint, type Interval } from '@/lib/chart-scale';
import { DAY_MS, formatMonthDay, formatMonthYear } from '@/lib/dates';
import { formatCompactMoney } from '@/lib/money';

const MAX_VALUE_INTERVAL_COUNT = 4;
const STEP_FACTORS = [1, 2, 5];
/** Relative to the largest value, so that a negligible change does not fill the chart's height. */
const MIN_VALUE_SPAN_RATIO = 0.05;
const MAX_SPAN_WITH_DAY_LABELS_MS = 180 * DAY_MS;

export interface Axis {
  domain: Interval;
  /** Evenly spaced from the start of `domain` to its end; a single tick is at its center. */
  ticks: { value: number; label: string }[];
}

/** Returns the smallest step of 1, 2 or 5 times a power of ten that covers the interval. */
function selectStep([min, max]: Interval, magnitude = 1): number {
  const fittingStep = STEP_FACTORS.map((factor) => factor * magnitude).find(
    (step) => Math.ceil(max / step) - Math.floor(min / step) <= MAX_VALUE_INTERVAL_COUNT,
  );
  return fittingStep ?? selectStep([min, max], magnitude * 10);
}

/** Covers every value and band of `points`, which must not be empty, with round ticks. */
export function buildValueAxis(points: readonly ChartPoint[], currency: string): Axis {
  const [min, max] = getExtent(
    points.flatMap(({ value, band }) => (band ? [band.low, value, band.high] : value)),
  );
  const padding = Math.max(0, Math.max(1, max * MIN_VALUE_SPAN_RATIO) - (max - min)) / 2;
  const interval: Interval = [Math.max(0, min - padding), max + padding];

  const step = selectStep(interval);
  const firstMultiple = Math.floor(interval[0] / step);
  const lastMultiple = Math.ceil(interval[1] / step);
  const ticks = Array.from({ length: lastMultiple - firstMultiple + 1 }, (_, index) => {
    const value = (firstMultiple + index) * step;
    return { value, label: formatCompactMoney(value, currency, step) };
  });
  return { domain: [firstMultiple * step, lastMultiple * step], ticks };
}

/** Labels the start, middle and end of `points`, which must not be empty. */
export function buildTimeAxis(points: readonly ChartPoint[]): Axis {
  const [start, end] = getExtent(points.map(({ time }) => time));
  const formatTick = end - start > MAX_SPAN_WITH_DAY_LABELS_MS ? formatMonthYear : formatMonthDay;
  const endTick = { value: end, label: points.at(-1)?.label ?? formatTick(end) };
  if (start === end) return { domain: [end - DAY_MS, end + DAY_MS], ticks: [endTick] };

  const middle = (start + end) / 2;
  const hasDistinctMiddle = new Set([start, middle, end].map(formatTick)).size === 3;
  const earlierTicks = (hasDistinctMiddle ? [start, middle] : [start]).map((value) => ({
    value,
    label: formatTick(value),
  }));
  return { domain: [start, end], ticks: [...earlierTicks, endTick] };
}
