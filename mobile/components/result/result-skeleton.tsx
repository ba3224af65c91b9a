import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useResultPhotoHeight } from '@/components/result/result-photo';
import { PanelSkeleton } from '@/components/ui/panel-skeleton';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { radii, sizes, spacing } from '@/constants/theme';

export function ResultSkeleton(): ReactElement {
  const photoHeight = useResultPhotoHeight();
  return (
    <SkeletonGroup label="Loading the result" style={styles.group}>
      <Skeleton height={photoHeight} radius={radii.card} />
      <Skeleton width="30%" />
      <Skeleton width="60%" height={spacing.xxl} />
      <Skeleton width="80%" />
      <Skeleton height={sizes.touchTarget} radius={radii.full} />
      <PanelSkeleton />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
