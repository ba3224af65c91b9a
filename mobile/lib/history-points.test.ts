import { buildTotalPoints, splitRangeChange } from '@/lib/history-points';
import { buildCollectionHistory, buildSnapshot } from '@/test/builders/history';

const history = buildCollectionHistory();
const total = { value: 4000, itemCount: 1, pricedCount: 1 };
const unpricedTotal = { value: null, itemCount: 1, pricedCount: 0 };
const now = Date.now();

describe('buildTotalPoints', () => {
  it('invents no points for days without a snapshot', () => {
    expect(buildTotalPoints(history, total, now).map(({ value }) => value)).toEqual([
      1000, 3800, 4000,
    ]);
  });

  it('ends with the live total as "Now"', () => {
    expect(buildTotalPoints(history, total, now).at(-1)).toMatchObject({
      time: now,
      value: 4000,
      label: 'Now',
    });
  });

  it('keeps "Now" last when the device clock is behind', () => {
    const points = buildTotalPoints(history, total, 0);

    expect(points[2].time).toBeGreaterThan(points[1].time);
  });

  it('does not plot an unpriced collection as zero', () => {
    expect(buildTotalPoints(history, unpricedTotal, now).at(-1).value).toBe(3800);
  });

  it('ends at zero after the last item is deleted', () => {
    const emptyTotal = { value: null, itemCount: 0, pricedCount: 0 };

    expect(buildTotalPoints(history, emptyTotal, now).at(-1).value).toBe(0);
  });

  it('marks each change of the item count', () => {
    const snapshots = [
      buildSnapshot(3, '4.00', 1),
      buildSnapshot(2, '9.00', 2),
      buildSnapshot(1, '9.50', 2),
    ];

    const points = buildTotalPoints({ ...history, snapshots }, total, now);

    expect(points.map(({ hasMarker }) => hasMarker)).toEqual([false, true, false, true]);
  });
});

describe('splitRangeChange', () => {
  it("uses the server's split when the totals agree", () => {
    expect(splitRangeChange(history, total)).toEqual({ priceChanges: 500, remainder: 2500 });
  });

  it('adds a queued edit to the remainder, not to the price changes', () => {
    expect(splitRangeChange(history, { ...total, value: 8000 })).toEqual({
      priceChanges: 500,
      remainder: 6500,
    });
  });

  it('is null for an unpriced collection', () => {
    expect(splitRangeChange(history, unpricedTotal)).toBeNull();
  });
});
