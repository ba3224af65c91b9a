import { getExtent, type ChartPoint } from '@/lib/chart-scale';
import { formatDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';

export function formatPointDate(point: ChartPoint): string {
  return point.label ?? formatDate(point.time);
}

/** `Mar 4, 2027: $48.00, low $32.50, high $69.00` */
export function describePoint(point: ChartPoint, currency: string): string {
  const description = `${formatPointDate(point)}: ${formatMoney(point.value, currency)}`;
  if (!point.band) return description;
  const { low, high } = point.band;
  return `${description}, low ${formatMoney(low, currency)}, high ${formatMoney(high, currency)}`;
}

/**
 * The text that a screen reader speaks for a chart. It states values without calling their
 * difference a gain or loss, because additions and corrections also move the line.
 */
export function summarizeChart(points: readonly ChartPoint[], currency: string): string {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return 'No values yet.';

  function describeValue({ value, label, time }: ChartPoint): string {
    return `${formatMoney(value, currency)} ${label?.toLowerCase() ?? `on ${formatDate(time)}`}`;
  }
  if (points.length === 1) return `${describeValue(first)}.`;

  const [min, max] = getExtent(points.map(({ value }) => value));
  if (min === max)
    return `Steady at ${formatMoney(min, currency)} since ${formatDate(first.time)}.`;
  return (
    `From ${describeValue(first)} to ${describeValue(last)}. ` +
    `Lowest ${formatMoney(min, currency)}, highest ${formatMoney(max, currency)}.`
  );
}
