import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, typography } from '@/constants/theme';

import { PerforatedPanel } from './perforated-panel';
import { Skeleton } from './skeleton';

/** The loading state of a `PerforatedPanel` with an amount above a row of metrics. */
export function PanelSkeleton(): ReactElement {
  return (
    <PerforatedPanel style={styles.panel}>
      <Skeleton width="60%" height={spacing.sm} />
      <Skeleton width="55%" height={typography.amount.fontSize} />
      <Skeleton width="65%" height={spacing.sm} />
      <Skeleton width="85%" height={spacing.xxl} />
    </PerforatedPanel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xxl },
});
