import fc from 'fast-check';

import {
  formatAmount,
  formatCompactMoney,
  formatDecimal,
  formatPercent,
  formatSignedMoney,
  formatSignedPercent,
  parseMinorUnits,
} from '@/lib/money';

describe('parseMinorUnits', () => {
  it.each([
    ['4.00', 'USD', 400],
    ['4', 'USD', 400],
    ['19.99', 'EUR', 1999],
    ['-3.10', 'USD', -310],
    ['123456789', 'JPY', 123456789],
    ['1500', 'KRW', 1500],
    ['140', 'ISK', 140],
    ['350.25', 'HUF', 35025],
    ['16000.50', 'IDR', 1600050],
  ])('parses %s %s as %d', (amount, currency, expected) => {
    expect(parseMinorUnits(amount, currency)).toBe(expected);
  });

  it.each([
    ['1.005', 'USD', 101],
    ['-1.005', 'USD', -101],
    ['99.5', 'JPY', 100],
  ])('rounds %s %s half away from zero', (amount, currency, expected) => {
    expect(parseMinorUnits(amount, currency)).toBe(expected);
  });

  it.each(['', 'abc', '1,50'])('rejects the non-decimal string "%s"', (amount) => {
    expect(() => parseMinorUnits(amount, 'USD')).toThrow(RangeError);
  });

  it.each(['USD', 'JPY'])('inverts formatDecimal for %s', (currency) => {
    const property = fc.property(fc.integer({ min: -1e13, max: 1e13 }), (minorUnits) => {
      expect(parseMinorUnits(formatDecimal(minorUnits, currency), currency)).toBe(minorUnits);
    });

    fc.assert(property, { seed: 1840 });
  });
});

describe('formatAmount', () => {
  it.each([
    ['1284.6', 'USD', '$1,284.60'],
    ['123456789', 'JPY', '¥123,456,789'],
    ['350.25', 'HUF', 'HUF\u00a0350.25'],
  ])('formats %s %s as %s', (amount, currency, expected) => {
    expect(formatAmount(amount, currency)).toBe(expected);
  });
});

describe('formatSignedMoney', () => {
  it.each([
    [1840, '+$18.40'],
    [-300, '−$3.00'],
    [0, '$0.00'],
  ])('formats %d as %s', (minorUnits, expected) => {
    expect(formatSignedMoney(minorUnits, 'USD')).toBe(expected);
  });
});

describe('formatCompactMoney', () => {
  it.each([
    [7000, 2000, 'USD', '$70'],
    [425, 25, 'USD', '$4.25'],
    [450, 50, 'USD', '$4.50'],
    [130000, 10000, 'USD', '$1.3k'],
    [105000, 5000, 'USD', '$1.05k'],
    [128400, 200, 'USD', '$1,284'],
    [120_000_000, 20_000_000, 'JPY', '¥120M'],
  ])('formats %d with step %d in %s as %s', (minorUnits, step, currency, expected) => {
    expect(formatCompactMoney(minorUnits, currency, step)).toBe(expected);
  });
});

describe('percentages', () => {
  it('omits the sign in formatPercent', () => {
    expect(formatPercent(-0.0149)).toBe('1.5%');
  });

  it.each([
    [0.028, '+2.8%'],
    [-0.012, '−1.2%'],
    [0, '0.0%'],
  ])('formats the ratio %d as %s in formatSignedPercent', (ratio, expected) => {
    expect(formatSignedPercent(ratio)).toBe(expected);
  });
});
