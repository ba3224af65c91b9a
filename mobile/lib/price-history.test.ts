import { DAY_MS } from '@/lib/dates';
import { selectPriceRange } from '@/lib/price-history';
import { buildItemHistory, buildPricePoint } from '@/test/builders/history';

const startTime = Date.now() - 30 * DAY_MS;
const pricePoints = [
  buildPricePoint(90, '2.00'),
  buildPricePoint(40, '4.00'),
  buildPricePoint(20, '8.00'),
  buildPricePoint(1, '6.00'),
];

it('includes only the estimates in the range', () => {
  const { points } = selectPriceRange(buildItemHistory(pricePoints), startTime);

  expect(points.map(({ value }) => value)).toEqual([800, 600]);
});

it('gives each point its low and high as a band', () => {
  const { points } = selectPriceRange(buildItemHistory(pricePoints), startTime);

  expect(points[0].band).toEqual({ low: 100, high: 9900 });
});

it("compares with the last estimate before the range's start", () => {
  const { change } = selectPriceRange(buildItemHistory(pricePoints), startTime);

  expect(change).toMatchObject({ amount: 200, ratio: 0.5 });
});

it('compares with the first estimate over all time', () => {
  const { change } = selectPriceRange(buildItemHistory(pricePoints), -Infinity);

  expect(change).toMatchObject({ amount: 400, ratio: 2 });
});

it('does not compare across a correction', () => {
  const { change } = selectPriceRange(buildItemHistory(pricePoints, 2), startTime);

  expect(change).toMatchObject({ amount: -200, ratio: -0.25 });
});

it('has no change when the latest estimate follows a correction', () => {
  expect(selectPriceRange(buildItemHistory(pricePoints, 3), startTime).change).toBeNull();
});

it('marks the estimate that follows a correction', () => {
  const { points } = selectPriceRange(buildItemHistory(pricePoints, 2), -Infinity);

  expect(points.map(({ hasMarker }) => hasMarker)).toEqual([false, false, true, false]);
});

it('does not mark the first price', () => {
  const { points } = selectPriceRange(buildItemHistory(pricePoints), -Infinity);

  expect(points[0].hasMarker).toBe(false);
});
