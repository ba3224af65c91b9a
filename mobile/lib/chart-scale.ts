export interface ChartPoint {
  /** Milliseconds since the Unix epoch. */
  time: number;
  /** In the currency's minor units, as are the bounds of `band`. */
  value: number;
  band?: { low: number; high: number };
  /** Draws a marker on the time axis below this point. */
  hasMarker?: boolean;
  /** Replaces the point's date, as "Now" does. */
  label?: string;
}

export type Interval = [start: number, end: number];

export function getExtent(values: readonly number[]): Interval {
  return [Math.min(...values), Math.max(...values)];
}

/** Maps `domain` onto `range`. A zero-length `domain` maps to the middle of `range`. */
export function createLinearScale(domain: Interval, range: Interval): (value: number) => number {
  const domainLength = domain[1] - domain[0];
  return (value) => {
    const fraction = domainLength === 0 ? 0.5 : (value - domain[0]) / domainLength;
    return range[0] + fraction * (range[1] - range[0]);
  };
}

/** Returns the index of the point closest to `time`, or -1 if `points` is empty. */
export function findNearestPointIndex(points: readonly ChartPoint[], time: number): number {
  const distances = points.map((point) => Math.abs(point.time - time));
  return distances.indexOf(Math.min(...distances));
}
