import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Diamond, DIAMOND_SIZE } from '@/components/ui/diamond';
import { spacing } from '@/constants/theme';
import { useChartScrubbing } from '@/hooks/use-chart-scrubbing';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { calculateChartLayout } from '@/lib/chart-layout';
import type { ChartPoint } from '@/lib/chart-scale';
import { describePoint, summarizeChart } from '@/lib/chart-summary';

import { TimeAxisLabels, ValueAxisLabels } from './chart-axis-labels';
import { ChartCursor, ChartTooltip } from './chart-cursor';
import { ChartPlaceholder } from './chart-placeholder';
import { ChartPlot } from './chart-plot';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ValueChartProps {
  /** Starts the accessible name, which continues with a summary of `points`. */
  label: string;
  /** In ascending time order. */
  points: ChartPoint[];
  currency: string;
  /** The height of the plot, without the time axis labels. */
  height: number;
  emptyMessage: string;
  hasAreaFill?: boolean;
}

/** A line chart of amounts over time. Touch scrubs it; a screen reader steps through its points. */
export function ValueChart({ emptyMessage, ...chartProps }: ValueChartProps): ReactElement {
  return chartProps.points.length === 0 ? (
    <ChartPlaceholder icon="analytics-outline" message={emptyMessage} height={chartProps.height} />
  ) : (
    <InteractiveChart {...chartProps} />
  );
}

function InteractiveChart({
  label,
  points,
  currency,
  height,
  hasAreaFill = false,
}: Omit<ValueChartProps, 'emptyMessage'>): ReactElement {
  const { width, onLayout } = useLayoutSize();
  const layout = useMemo(
    () => calculateChartLayout(points, currency, { width, height }),
    [points, currency, width, height],
  );
  const { gesture, scrubbedPoint } = useChartScrubbing(points, layout);
  const highlightedPoint = scrubbedPoint ?? points.at(-1);

  const lastIndex = points.length - 1;
  const [steppedIndex, setSteppedIndex] = useState<number | null>(null);
  const announcedIndex = Math.min(steppedIndex ?? lastIndex, lastIndex);
  const announcedPoint = points[announcedIndex];

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    setSteppedIndex(
      Math.max(0, announcedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)),
    );
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel={`${label}. ${summarizeChart(points, currency)}`}
        aria-valuetext={
          announcedPoint &&
          `${describePoint(announcedPoint, currency)}. ${announcedIndex + 1} of ${points.length}`
        }
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.chart}
      >
        <View style={styles.plotColumn}>
          <View testID="chart-plot" onLayout={onLayout} style={{ height }}>
            {width > 0 && (
              <View style={styles.plot}>
                <ChartPlot points={points} layout={layout} hasAreaFill={hasAreaFill} />
                {layout.markerPositions.map((x) => (
                  <Diamond
                    key={x}
                    color="accentSecondary"
                    style={[styles.marker, { left: x - DIAMOND_SIZE / 2 }]}
                  />
                ))}
                {highlightedPoint && (
                  <ChartCursor
                    point={highlightedPoint}
                    layout={layout}
                    hasCrosshair={scrubbedPoint !== undefined}
                  />
                )}
                {scrubbedPoint && (
                  <ChartTooltip point={scrubbedPoint} layout={layout} currency={currency} />
                )}
              </View>
            )}
          </View>
          <TimeAxisLabels layout={layout} />
        </View>
        <ValueAxisLabels layout={layout} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.xxs },
  plotColumn: { flex: 1 },
  plot: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  marker: { position: 'absolute', bottom: spacing.xxs },
});
