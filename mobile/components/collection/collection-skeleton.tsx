import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { PanelSkeleton } from '@/components/ui/panel-skeleton';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { radii, sizes, spacing } from '@/constants/theme';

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
      <PanelSkeleton />
      <Skeleton height={sizes.input} radius={radii.input} style={styles.searchField} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <ItemRowSkeleton key={index} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  searchField: { marginVertical: spacing.xxs },
  rowText: { flex: 1, gap: spacing.xs },
});
