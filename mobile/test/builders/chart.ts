import type { ChartPoint } from '@/lib/chart-scale';
import { parseDate } from '@/lib/dates';

export function buildPoint(
  date: string,
  value: number,
  overrides: Partial<ChartPoint> = {},
): ChartPoint {
  return { time: parseDate(date).getTime(), value, ...overrides };
}

/** One point a day from January 1, 2026. */
export function buildDailyPoints(values: number[]): ChartPoint[] {
  return values.map((value, index) => ({ time: new Date(2026, 0, 1 + index).getTime(), value }));
}
