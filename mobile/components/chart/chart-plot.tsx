import { memo, useId, type ReactElement } from 'react';
import Svg, { Defs, G, Line, LinearGradient, Stop } from 'react-native-svg';
// The package's index would add every other chart type to the bundle.
import { VictoryArea } from 'victory-native/lib/components/victory-area';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { VictoryScatter } from 'victory-native/lib/components/victory-scatter';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import type { ChartLayout } from '@/lib/chart-layout';
import type { ChartPoint } from '@/lib/chart-scale';

import { SERIES_SHAPES } from './series-shapes';

const LINE_WIDTH = 2;
const DOT_RADIUS = 2.75;
const MIN_DOT_SPACING = 12;

interface ChartPlotProps {
  points: ChartPoint[];
  layout: ChartLayout;
  hasAreaFill: boolean;
}

/** The grid and the series. Memoized, so that scrubbing does not redraw them. */
export const ChartPlot = memo(function ChartPlot({
  points,
  layout,
  hasAreaFill,
}: ChartPlotProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const { width, height, padding, timeAxis, valueAxis, scaleX, scaleY } = layout;
  const singlePoint = points.length === 1 ? points[0] : undefined;
  const seriesProps = {
    standalone: false,
    groupComponent: <G />,
    width,
    height,
    padding,
    domain: { x: timeAxis.domain, y: valueAxis.domain },
    data: points.map(({ time, value }) => ({ x: time, y: value })),
  };
  const bandData = points.flatMap(({ time, band }) =>
    band ? { x: time, y: band.high, y0: band.low } : [],
  );

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0.24} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {valueAxis.ticks.map(({ value }) => (
        <Line
          key={value}
          x1={0}
          x2={width - padding.right}
          y1={scaleY(value)}
          y2={scaleY(value)}
          stroke={colors.borderSubtle}
        />
      ))}
      {bandData.length > 1 && (
        <VictoryArea
          {...seriesProps}
          dataComponent={SERIES_SHAPES.area}
          data={bandData}
          style={{ data: { fill: colors.accentSecondaryTint, stroke: 'none' } }}
        />
      )}
      {singlePoint?.band && (
        <Line
          x1={scaleX(singlePoint.time)}
          x2={scaleX(singlePoint.time)}
          y1={scaleY(singlePoint.band.low)}
          y2={scaleY(singlePoint.band.high)}
          stroke={colors.accentSecondaryTint}
          strokeWidth={spacing.xxl}
        />
      )}
      {!singlePoint && hasAreaFill && (
        <VictoryArea
          {...seriesProps}
          dataComponent={SERIES_SHAPES.area}
          style={{ data: { fill: `url(#${gradientId})`, stroke: 'none' } }}
        />
      )}
      {!singlePoint && (
        <VictoryLine
          {...seriesProps}
          dataComponent={SERIES_SHAPES.line}
          style={{
            data: {
              stroke: colors.accent,
              strokeWidth: LINE_WIDTH,
              strokeLinecap: 'round',
              strokeLinejoin: 'round',
            },
          }}
        />
      )}
      {width / points.length >= MIN_DOT_SPACING && (
        <VictoryScatter
          {...seriesProps}
          dataComponent={SERIES_SHAPES.point}
          size={DOT_RADIUS}
          style={{ data: { fill: colors.accent } }}
        />
      )}
    </Svg>
  );
});
