import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sparkline } from '@/components/chart/sparkline';
import { Icon } from '@/components/ui/icon';
import { MetricRow } from '@/components/ui/metric-row';
import { PerforatedPanel } from '@/components/ui/perforated-panel';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import { useCollectionTotal } from '@/contexts/collection-context';
import { useCollectionHistory } from '@/hooks/use-collection-history';
import { useCollectionQuery } from '@/hooks/use-collection-query';
import { buildTotalPoints } from '@/lib/history-points';
import { formatMoney, parseMinorUnits } from '@/lib/money';
import { formatPriceChange, getChangeColor, parsePercent } from '@/lib/price-change';
import { SUMMARY_QUERY } from '@/services/collection/collection-queries';

function LastRefreshChange(): ReactElement | null {
  const { data: summary } = useCollectionQuery(SUMMARY_QUERY);
  if (!summary?.last_change) {
    return null;
  }
  const amount = parseMinorUnits(summary.last_change.amount, summary.currency);
  const ratio = parsePercent(summary.last_change.percent);
  const color = getChangeColor(amount);
  if (amount === 0) {
    return (
      <Text variant="caption" align="center">
        No change since last refresh
      </Text>
    );
  }

  return (
    <View style={styles.change}>
      <Icon
        name={amount > 0 ? 'trending-up' : 'trending-down'}
        size={sizes.iconSmall}
        color={color}
      />
      <Text variant="captionStrong" color={color}>
        {formatPriceChange(amount, summary.currency, ratio)}
      </Text>
      <Text variant="caption">since last refresh</Text>
    </View>
  );
}

function HistorySparkline(): ReactElement {
  const { data: history } = useCollectionHistory('30d');
  const total = useCollectionTotal();
  const [now] = useState(Date.now);
  return <Sparkline points={history ? buildTotalPoints(history, total, now) : []} />;
}

/** The collection's total and its latest change. Opens Value History. */
export function TotalPanel(): ReactElement {
  const { value, currency, itemCount, pricedCount } = useCollectionTotal();
  const unpricedCount = itemCount - pricedCount;

  return (
    <Touchable
      accessibilityHint="Opens the value history"
      onPress={() => router.navigate('/history')}
    >
      <PerforatedPanel>
        <Text variant="overline" align="center">
          Total value · asking prices
        </Text>
        <Text
          variant={value === null ? 'stampTitle' : 'amount'}
          align="center"
          testID="collection-total"
        >
          {value === null ? 'No prices yet' : formatMoney(value, currency)}
        </Text>
        <LastRefreshChange />
        <MetricRow
          style={styles.metrics}
          metrics={[
            { label: 'Stamps', value: itemCount.toLocaleString() },
            unpricedCount > 0
              ? { label: 'Unpriced', value: unpricedCount.toLocaleString() }
              : { label: 'Priced', value: pricedCount.toLocaleString() },
            { label: 'History', value: <HistorySparkline /> },
          ]}
        />
      </PerforatedPanel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  change: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xxs,
  },
  metrics: { marginTop: spacing.sm },
});
