import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ChartFallback } from '@/components/chart/chart-fallback';
import { RangeSelector } from '@/components/chart/range-selector';
import { ValueChart } from '@/components/chart/value-chart';
import { Card } from '@/components/ui/card';
import { Diamond } from '@/components/ui/diamond';
import { Divider } from '@/components/ui/divider';
import { SectionHeader } from '@/components/ui/headers';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { useItemHistory } from '@/hooks/use-item-history';
import { formatDate } from '@/lib/dates';
import { HISTORY_RANGES } from '@/lib/history-range';
import { formatPriceChange, getChangeColor } from '@/lib/price-change';
import { selectPriceRange, type PriceRange } from '@/lib/price-history';
import type { HistoryRange, ItemHistory } from '@/services/api/generated';

const PLOT_HEIGHT = 124;
const FALLBACK_HEIGHT = 208;
const MIN_RANGE_SELECTOR_WIDTH = 140;

export function PriceHistorySection({ itemId }: { itemId: string }): ReactElement {
  const styles = useStyles();
  const [range, setRange] = useState<HistoryRange>('1y');
  const { data: history, error, refetch } = useItemHistory(itemId);

  return (
    <>
      <SectionHeader
        title="Price history"
        trailing={<RangeSelector value={range} onChange={setRange} style={styles.rangeSelector} />}
      />
      <Card style={styles.card}>
        {history ? (
          <PriceChart history={history} range={range} />
        ) : (
          <ChartFallback height={FALLBACK_HEIGHT} hasError={error !== null} onRetry={refetch} />
        )}
      </Card>
    </>
  );
}

function PriceChart({
  history,
  range,
}: {
  history: ItemHistory;
  range: HistoryRange;
}): ReactElement {
  const styles = useStyles();
  const [now] = useState(Date.now);
  const { durationMs, phrase } = HISTORY_RANGES[range];
  const { points, change } = useMemo(
    () => selectPriceRange(history, now - durationMs),
    [history, now, durationMs],
  );

  return (
    <>
      <ValueChart
        label="Price history"
        points={points}
        currency={history.currency}
        height={PLOT_HEIGHT}
        emptyMessage={`No prices ${phrase}. Refresh the value to add one.`}
      />
      {points.length > 0 && (
        <>
          <Divider />
          <View style={styles.footer}>
            <PriceChange change={change} currency={history.currency} />
            <Legend hasMarker={points.some(({ hasMarker }) => hasMarker)} />
          </View>
        </>
      )}
    </>
  );
}

function PriceChange({
  change,
  currency,
}: {
  change: PriceRange['change'];
  currency: string;
}): ReactElement {
  if (!change) {
    return (
      <Text variant="caption" align="center">
        Each refresh adds a point.
      </Text>
    );
  }
  const { amount, ratio, referenceTime } = change;
  return (
    <Text variant="caption" align="center">
      <Text variant="captionStrong" color={getChangeColor(amount)}>
        {amount === 0 ? 'No change' : formatPriceChange(amount, currency, ratio)}
      </Text>
      {` since ${formatDate(referenceTime)}`}
    </Text>
  );
}

function Legend({ hasMarker }: { hasMarker: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.legend}>
      <LegendEntry symbol={<View style={styles.lineSymbol} />} label="Median, one copy" />
      <LegendEntry symbol={<View style={styles.bandSymbol} />} label="Low to high" />
      {hasMarker && (
        <LegendEntry
          symbol={<Diamond color="accentSecondary" />}
          label="Not comparable with earlier prices"
        />
      )}
    </View>
  );
}

function LegendEntry({ symbol, label }: { symbol: ReactElement; label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.legendEntry}>
      {symbol}
      <Text variant="small" style={styles.legendLabel}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rangeSelector: { flexGrow: 1, minWidth: MIN_RANGE_SELECTOR_WIDTH },
  card: { gap: spacing.sm },
  footer: { gap: spacing.xxs },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  legendEntry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  legendLabel: { flexShrink: 1 },
  lineSymbol: { width: spacing.sm, height: spacing.xxs / 2, backgroundColor: colors.accent },
  bandSymbol: {
    width: spacing.sm,
    height: spacing.sm,
    backgroundColor: colors.accentSecondaryTint,
  },
}));
