import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Diamond } from '@/components/ui/diamond';
import { FadeIn } from '@/components/ui/fade-in';
import { Icon } from '@/components/ui/icon';
import { MetricRow } from '@/components/ui/metric-row';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { radii, sizes, spacing, typography } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { formatAge } from '@/lib/dates';
import { getEstimateWarnings, getMedianPosition } from '@/lib/estimate';
import { formatAmount } from '@/lib/money';
import { formatCount, joinDetails } from '@/lib/stamp-text';
import type { Estimate } from '@/services/api/generated';

const OVERLINE = 'Median asking price';
const MARKER_SIZE = 10;
const VALUE_SKELETON_WIDTH = 48;
const METRICS = [
  { label: 'Low', field: 'low' },
  { label: 'Average', field: 'average' },
  { label: 'High', field: 'high' },
] as const;

export function EstimateSummary({ estimate }: { estimate: Estimate }): ReactElement {
  const styles = useStyles();
  const { currency } = estimate;

  return (
    <FadeIn>
      <Text variant="overline" align="center">
        {OVERLINE}
      </Text>
      <Text variant="amount" align="center" testID="median-price">
        {formatAmount(estimate.median, currency)}
      </Text>
      <View aria-hidden style={styles.track}>
        <Diamond
          size={MARKER_SIZE}
          style={[styles.marker, { left: `${getMedianPosition(estimate) * 100}%` }]}
        />
      </View>
      <MetricRow
        metrics={METRICS.map(({ label, field }) => ({
          label,
          value: formatAmount(estimate[field], currency),
        }))}
      />
      <Text variant="caption" align="center" style={styles.source}>
        {joinDetails([
          formatCount(estimate.listing_count, 'eBay listing'),
          currency,
          formatAge(estimate.fetched_at),
        ])}
      </Text>
      <View style={styles.warnings}>
        {getEstimateWarnings(estimate).map((warning) => (
          <View key={warning} style={styles.warning}>
            <Icon name="warning-outline" size={sizes.iconSmall} color="warning" />
            <Text variant="caption" color="warning" style={styles.warningText}>
              {warning}
            </Text>
          </View>
        ))}
      </View>
    </FadeIn>
  );
}

/** Has the height of `EstimateSummary`, so that the content below does not move. */
export function EstimateSummarySkeleton(): ReactElement {
  const styles = useStyles();
  const valueSkeleton = (
    <View style={styles.valuePlaceholder}>
      <Skeleton width={VALUE_SKELETON_WIDTH} />
    </View>
  );

  return (
    <SkeletonGroup label="Checking eBay prices">
      <Text variant="overline" align="center">
        {OVERLINE}
      </Text>
      <View style={styles.amountPlaceholder}>
        <Skeleton width="40%" height={typography.screenTitle.fontSize} />
      </View>
      <View style={styles.track} />
      <MetricRow metrics={METRICS.map(({ label }) => ({ label, value: valueSkeleton }))} />
      <Text variant="caption" align="center" style={styles.source}>
        Checking eBay listings…
      </Text>
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: '70%',
    height: spacing.xxs,
    alignSelf: 'center',
    justifyContent: 'center',
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  marker: { position: 'absolute', marginLeft: -MARKER_SIZE / 2 },
  source: { marginTop: spacing.xs },
  warnings: { alignSelf: 'center', maxWidth: '100%' },
  warning: {
    flexDirection: 'row',
    gap: spacing.xs,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  warningText: { flexShrink: 1 },
  amountPlaceholder: {
    height: typography.amount.lineHeight,
    alignItems: 'center',
    justifyContent: 'center',
  },
  valuePlaceholder: { height: typography.rowTitle.lineHeight, justifyContent: 'center' },
}));
