import type { ColorName } from '@/constants/theme';

/** Converts a percentage of the API, such as `"2.8"`, to a ratio. */
export function parsePercent(percent: string | null): number | null {
  return percent === null ? null : Number(percent) / 100;
}

export function getChangeColor(change: number): ColorName {
  if (change === 0) {
    return 'textSecondary';
  }
  return change > 0 ? 'success' : 'error';
}
