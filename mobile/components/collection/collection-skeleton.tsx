import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { PerforatedPanel } from '@/components/ui/perforated-panel';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { radii, sizes, spacing, typography } from '@/constants/theme';

const ROW_COUNT = 5;

export function ItemRowSkeleton(): ReactElement {
  return (
    <Card variant="row">
      <Skeleton width={sizes.thumbnail} height={sizes.thumbnail} />
      <View style={styles.rowText}>
        <Skeleton width="75%" />
        <Skeleton width="45%" height={spacing.sm} />
      </View>
      <Skeleton width={sizes.thumbnail} />
    </Card>
  );
}

export function CollectionSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading your stamps" style={styles.group}>
      <PerforatedPanel style={styles.panel}>
        <Skeleton width="60%" height={spacing.sm} />
        <Skeleton width="55%" height={typography.amount.fontSize} />
        <Skeleton width="65%" height={spacing.sm} />
        <Skeleton width="85%" height={spacing.xxl} />
      </PerforatedPanel>
      <Skeleton height={sizes.input} radius={radii.input} style={styles.searchField} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <ItemRowSkeleton key={index} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  panel: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xxl },
  searchField: { marginVertical: spacing.xxs },
  rowText: { flex: 1, gap: spacing.xs },
});
