import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { useTheme } from '@/contexts/theme-context';
import { createLinearScale, getExtent, type ChartPoint } from '@/lib/chart-scale';

const STROKE_WIDTH = 2;

interface SparklineProps {
  /** In ascending time order. Fewer than two points draw a dotted baseline. */
  points: readonly ChartPoint[];
  width?: number;
  height?: number;
}

/** A decorative trend line without axes. */
export function Sparkline({ points, width = 62, height = 22 }: SparklineProps): ReactElement {
  const { colors } = useTheme();
  const hasTrend = points.length > 1;
  const [left, right] = [STROKE_WIDTH, width - STROKE_WIDTH];
  const scaleX = createLinearScale(getExtent(points.map(({ time }) => time)), [left, right]);
  const scaleY = createLinearScale(getExtent(points.map(({ value }) => value)), [
    height - 2 * STROKE_WIDTH,
    2 * STROKE_WIDTH,
  ]);
  const coordinates = hasTrend
    ? points.flatMap(({ time, value }) => [scaleX(time), scaleY(value)])
    : [left, height / 2, right, height / 2];

  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Polyline
          points={coordinates.join(' ')}
          fill="none"
          stroke={hasTrend ? colors.accent : colors.borderStrong}
          strokeDasharray={hasTrend ? undefined : '1 5'}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
