import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartFallback } from '@/components/chart/chart-fallback';
import { RangeSelector } from '@/components/chart/range-selector';
import { CollectionOfflineBanner } from '@/components/collection/collection-offline-banner';
import { LargestChanges } from '@/components/history/largest-changes';
import { TotalChart } from '@/components/history/total-chart';
import { Card } from '@/components/ui/card';
import { BackHeader, SectionHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import {
  useCollectionActions,
  useCollectionStatus,
  useCollectionTotal,
} from '@/contexts/collection-context';
import { useCollectionHistory } from '@/hooks/use-collection-history';
import { getLiveValue } from '@/lib/history-points';
import { formatMoney } from '@/lib/money';
import { formatCount, joinDetails } from '@/lib/stamp-text';
import type { HistoryRange } from '@/services/api/generated';

const FALLBACK_HEIGHT = 258;

export function ValueHistoryScreen(): ReactElement {
  const [range, setRange] = useState<HistoryRange>('30d');
  const { data: history, error, refetch } = useCollectionHistory(range);
  const status = useCollectionStatus();
  const { sync } = useCollectionActions();

  function retryLoading(): void {
    void sync();
    refetch();
  }

  return (
    <Screen header={<BackHeader />}>
      <CollectionOfflineBanner />
      <View>
        <Text variant="overline" accessibilityRole="header">
          Your collection over time
        </Text>
        {status === 'ready' && <LiveTotal />}
      </View>
      <RangeSelector value={range} onChange={setRange} />
      {history && status === 'ready' ? (
        <>
          <Card style={styles.chartCard}>
            <TotalChart history={history} />
          </Card>
          <SectionHeader title="Biggest movers" />
          <LargestChanges range={range} />
        </>
      ) : (
        <Card>
          <ChartFallback
            height={FALLBACK_HEIGHT}
            hasError={error !== null || status === 'error'}
            onRetry={retryLoading}
          />
        </Card>
      )}
    </Screen>
  );
}

function LiveTotal(): ReactElement {
  const total = useCollectionTotal();
  const value = getLiveValue(total);
  const unpricedCount = total.itemCount - total.pricedCount;
  return (
    <View accessible>
      <Text variant="amount" testID="live-total">
        {value === null ? 'No prices yet' : formatMoney(value, total.currency)}
      </Text>
      <Text color="textSecondary">
        {joinDetails([
          'Now',
          formatCount(total.itemCount, 'stamp'),
          unpricedCount > 0 && `${unpricedCount.toLocaleString()} unpriced`,
        ])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chartCard: { gap: spacing.sm },
});
