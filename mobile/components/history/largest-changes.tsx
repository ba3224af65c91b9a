import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ItemRowSkeleton } from '@/components/collection/collection-skeleton';
import { ItemRow } from '@/components/collection/item-row';
import { Banner } from '@/components/ui/banner';
import { FadeIn } from '@/components/ui/fade-in';
import { SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useCollectionItems } from '@/contexts/collection-context';
import { useIsOnline } from '@/contexts/connectivity-context';
import { useLargestChanges } from '@/hooks/use-largest-changes';
import { HISTORY_RANGES } from '@/lib/history-range';
import { formatSignedMoney, parseMinorUnits } from '@/lib/money';
import { parsePercent } from '@/lib/price-change';
import type { HistoryRange } from '@/services/api/generated';

/** The items whose price changes moved the total most in `range`. */
export function LargestChanges({ range }: { range: HistoryRange }): ReactElement {
  const { data, error, refetch } = useLargestChanges(range);
  const items = useCollectionItems();
  if (!data) return <LargestChangesFallback error={error} onRetry={refetch} />;

  // A stored response can name an item that has since been deleted.
  const rows = data.changes.flatMap((change) => {
    const item = items.find(({ id }) => id === change.item_id);
    return item ? { ...change, item } : [];
  });
  if (rows.length === 0) {
    return <Text color="textSecondary">{`No price changes ${HISTORY_RANGES[range].phrase}.`}</Text>;
  }

  return (
    <FadeIn style={styles.list}>
      {rows.map(({ item, amount, percent }) => (
        <ItemRow
          key={item.id}
          item={item}
          amount={formatSignedMoney(parseMinorUnits(amount, data.currency), data.currency)}
          changeRatio={parsePercent(percent)}
        />
      ))}
    </FadeIn>
  );
}

function LargestChangesFallback({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry: () => void;
}): ReactElement {
  const isOnline = useIsOnline();
  if (!isOnline) return <Text color="textSecondary">These will load when you’re back online.</Text>;
  if (error) {
    return (
      <Banner
        tone="error"
        message="Couldn’t load the biggest movers"
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  return (
    <SkeletonGroup label="Loading the biggest movers" style={styles.list}>
      <ItemRowSkeleton />
      <ItemRowSkeleton />
      <ItemRowSkeleton />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
});
