import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useScanPhotoHeight } from '@/components/result/scan-photo';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { radii, sizes, spacing } from '@/constants/theme';

const VALUE_CARD_HEIGHT = 206;

export function ResultSkeleton(): ReactElement {
  const photoHeight = useScanPhotoHeight();
  return (
    <SkeletonGroup label="Loading the result" style={styles.group}>
      <Skeleton height={photoHeight} radius={radii.card} />
      <Skeleton width="30%" />
      <Skeleton width="60%" height={spacing.xxl} />
      <Skeleton width="80%" />
      <Skeleton height={sizes.touchTarget} radius={radii.full} />
      <Skeleton height={VALUE_CARD_HEIGHT} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
