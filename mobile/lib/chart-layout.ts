import { spacing } from '@/constants/theme';
import { buildTimeAxis, buildValueAxis, type Axis } from '@/lib/chart-axes';
import { createLinearScale, type ChartPoint, type Interval } from '@/lib/chart-scale';

const MIN_MARKER_SPACING = 12;

export interface ChartLayout {
  width: number;
  height: number;
  padding: { top: number; right: number; bottom: number; left: number };
  timeAxis: Axis;
  valueAxis: Axis;
  scaleX: (time: number) => number;
  scaleY: (value: number) => number;
  invertX: (x: number) => number;
  /** The x coordinate of each marker. A marker that would overlap the previous one is omitted. */
  markerPositions: number[];
}

/** Lays out `points`, which must not be empty, in a plot of the given size. */
export function calculateChartLayout(
  points: readonly ChartPoint[],
  currency: string,
  { width, height }: { width: number; height: number },
): ChartLayout {
  const markedPoints = points.filter(({ hasMarker }) => hasMarker);
  const padding = {
    top: spacing.sm,
    right: spacing.sm,
    bottom: markedPoints.length > 0 ? spacing.xl : spacing.sm,
    left: spacing.xxs,
  };
  const timeAxis = buildTimeAxis(points);
  const valueAxis = buildValueAxis(points, currency);
  const rangeX: Interval = [padding.left, width - padding.right];
  const scaleX = createLinearScale(timeAxis.domain, rangeX);

  const markerPositions: number[] = [];
  for (const { time } of markedPoints) {
    const x = scaleX(time);
    if (x - (markerPositions.at(-1) ?? -Infinity) >= MIN_MARKER_SPACING) markerPositions.push(x);
  }

  return {
    width,
    height,
    padding,
    timeAxis,
    valueAxis,
    scaleX,
    scaleY: createLinearScale(valueAxis.domain, [height - padding.bottom, padding.top]),
    invertX: createLinearScale(rangeX, timeAxis.domain),
    markerPositions,
  };
}
