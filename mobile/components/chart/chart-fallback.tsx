import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/contexts/connectivity-context';

import { ChartPlaceholder } from './chart-placeholder';

interface ChartFallbackProps {
  height: number;
  hasError: boolean;
  onRetry: () => void;
}

/** The offline, error or loading state of a chart whose history is not on the device. */
export function ChartFallback({ height, hasError, onRetry }: ChartFallbackProps): ReactElement {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <ChartPlaceholder
        icon="cloud-offline-outline"
        message="This history will load when you’re back online."
        height={height}
      />
    );
  }
  if (hasError) {
    return (
      <ChartPlaceholder
        icon="alert-circle-outline"
        iconColor="error"
        message="Couldn’t load this history."
        height={height}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  return (
    <SkeletonGroup label="Loading the history" style={[styles.skeleton, { height }]}>
      <Skeleton height="66%" />
      <View style={styles.timeAxis}>
        <Skeleton width="16%" height={spacing.sm} />
        <Skeleton width="16%" height={spacing.sm} />
        <Skeleton width="16%" height={spacing.sm} />
      </View>
      <Skeleton width="64%" height={spacing.xxl} style={styles.summary} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { justifyContent: 'space-between' },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  summary: { alignSelf: 'center' },
});
