const ZERO_DECIMAL_CURRENCIES = new Set(['ISK', 'JPY', 'KRW']);
const MINUS_SIGN = '\u2212';

const UNSCALED = { divisor: 1, suffix: '' };
const COMPACT_SCALES = [
  { divisor: 1e9, suffix: 'B' },
  { divisor: 1e6, suffix: 'M' },
  { divisor: 1e3, suffix: 'k' },
];
const MAX_COMPACT_FRACTION_DIGITS = 2;

// Constructing an Intl.NumberFormat is slow on Hermes, and every list row formats an amount.
const numberFormatCache = new Map<string, Intl.NumberFormat>();

function formatNumber(value: number, fractionDigits: number, currency?: string): string {
  const cacheKey = `${currency}:${fractionDigits}`;
  let numberFormat = numberFormatCache.get(cacheKey);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat(undefined, {
      ...(currency && { style: 'currency', currency }),
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    numberFormatCache.set(cacheKey, numberFormat);
  }
  return numberFormat.format(value);
}

function getSignPrefix(value: number): string {
  if (value === 0) return '';
  return value > 0 ? '+' : MINUS_SIGN;
}

/** The number of fraction digits that the server rounds `currency` to. */
function getFractionDigits(currency: string): number {
  return ZERO_DECIMAL_CURRENCIES.has(currency) ? 0 : 2;
}

/** Parses a decimal string of the API into integer minor units, rounding half away from zero. */
export function parseMinorUnits(amount: string, currency: string): number {
  // An exponent shifts the decimal point exactly; multiplying gives 1.005 * 100 = 100.49999.
  const scaled = Number(`${amount}e${getFractionDigits(currency)}`);
  if (Number.isNaN(scaled)) {
    throw new RangeError(`amount must be a decimal string, got "${amount}"`);
  }
  return scaled < 0 ? -Math.round(-scaled) : Math.round(scaled);
}

function convertToMajorUnits(minorUnits: number, currency: string): number {
  return minorUnits / 10 ** getFractionDigits(currency);
}

/** `1284.60`: locale-independent and without a symbol; the inverse of `parseMinorUnits`. */
export function formatDecimal(minorUnits: number, currency: string): string {
  return convertToMajorUnits(minorUnits, currency).toFixed(getFractionDigits(currency));
}

/** `$1,284.60`, in the device's locale. */
export function formatMoney(minorUnits: number, currency: string): string {
  const majorUnits = convertToMajorUnits(minorUnits, currency);
  return formatNumber(majorUnits, getFractionDigits(currency), currency);
}

/** `formatMoney` for a decimal string of the API. */
export function formatAmount(amount: string, currency: string): string {
  return formatMoney(parseMinorUnits(amount, currency), currency);
}

/** `+$18.40` or `−$3.00`; zero has no sign. */
export function formatSignedMoney(minorUnits: number, currency: string): string {
  return getSignPrefix(minorUnits) + formatMoney(Math.abs(minorUnits), currency);
}

/**
 * An axis label such as `$70` or `$1.3k`. `stepMinorUnits` is the interval between ticks: the label
 * keeps as many digits as it needs to differ from the adjacent ones.
 */
export function formatCompactMoney(
  minorUnits: number,
  currency: string,
  stepMinorUnits: number,
): string {
  const majorUnits = convertToMajorUnits(minorUnits, currency);
  const isStepRepresentable = (divisor: number, digits: number): boolean =>
    (stepMinorUnits * 10 ** digits) % (divisor * 10 ** getFractionDigits(currency)) === 0;

  const { divisor, suffix } =
    COMPACT_SCALES.find(
      (scale) =>
        Math.abs(majorUnits) >= scale.divisor &&
        isStepRepresentable(scale.divisor, MAX_COMPACT_FRACTION_DIGITS),
    ) ?? UNSCALED;
  // An unscaled amount shows all of its fraction digits or none: $4.50, never $4.5.
  const shorterDigitCounts = suffix ? [0, 1] : [0];
  const fractionDigits =
    shorterDigitCounts.find((digits) => isStepRepresentable(divisor, digits)) ??
    MAX_COMPACT_FRACTION_DIGITS;

  // Hermes has no compact notation on iOS. The suffix follows the last digit, because some locales
  // put the currency symbol after the number.
  const label = formatNumber(majorUnits / divisor, fractionDigits, currency);
  return label.replace(/^.*\p{Nd}/u, (digits) => digits + suffix);
}

/** `1.5%` for a `ratio` of 0.015 or -0.015. */
export function formatPercent(ratio: number): string {
  return `${formatNumber(Math.abs(ratio) * 100, 1)}%`;
}

/** `+2.8%` or `−1.2%`; zero has no sign. */
export function formatSignedPercent(ratio: number): string {
  return getSignPrefix(ratio) + formatPercent(ratio);
}
