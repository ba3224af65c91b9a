import { formatPriceChange } from '@/lib/price-change';

describe('formatPriceChange', () => {
  it.each([
    [20, 0, '+$0.20 (<0.1%)'],
    [-20, -0.0004, '−$0.20 (<0.1%)'],
    [20, 0.0005, '+$0.20 (0.1%)'],
  ])('never shows 0.0%% for %d minor units at the ratio %d', (minorUnits, ratio, expected) => {
    expect(formatPriceChange(minorUnits, 'USD', ratio)).toBe(expected);
  });
});
