import type { ColorName } from '@/constants/theme';
import { formatPercent, formatSignedMoney } from '@/lib/money';

/** The smallest non-zero ratio that `formatPercent` shows. */
const PERCENT_RESOLUTION = 0.001;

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

/** `+$18.40 (1.5%)` for a non-zero change, or `+$0.20 (<0.1%)` if its `ratio` rounds to zero. */
export function formatPriceChange(
  minorUnits: number,
  currency: string,
  ratio: number | null,
): string {
  const amount = formatSignedMoney(minorUnits, currency);
  if (ratio === null) {
    return amount;
  }
  const roundsToZero = Math.abs(ratio) < PERCENT_RESOLUTION / 2;
  const percent = roundsToZero ? `<${formatPercent(PERCENT_RESOLUTION)}` : formatPercent(ratio);
  return `${amount} (${percent})`;
}
