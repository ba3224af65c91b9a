import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { ValueCard } from '@/components/valuation/value-card';
import { sizes, spacing } from '@/constants/theme';
import type { ValuationResult } from '@/hooks/use-valuation';
import type { Condition } from '@/services/api/generated';

interface ValuationSectionProps {
  scanId: string;
  condition: Condition;
  valuationResult: ValuationResult;
  onApplyCatalogueHint: (catalogueHint: string) => void;
}

export function ValuationSection({
  scanId,
  condition,
  valuationResult: { valuation, estimateState, retryValuation },
  onApplyCatalogueHint,
}: ValuationSectionProps): ReactElement {
  const router = useRouter();
  const isLoading = estimateState.status === 'loading';
  const hasListings = Boolean(valuation?.found_listing_count);
  const suggestedHint = estimateState.estimate ? null : valuation?.suggested_catalogue_hint;

  return (
    <View>
      <ValueCard state={estimateState} onRetry={retryValuation} />
      {suggestedHint ? (
        <Banner
          icon="bulb-outline"
          message={`Sellers list this as ${suggestedHint}`}
          detail="Compare the listings with your stamp first."
          action={{ label: 'Use it', onPress: () => onApplyCatalogueHint(suggestedHint) }}
          style={styles.suggestion}
        />
      ) : null}
      {(hasListings || isLoading) && (
        <>
          <Touchable
            disabled={isLoading}
            onPress={() =>
              router.navigate({ pathname: '/listings/[scanId]', params: { scanId, condition } })
            }
            style={styles.listingsRow}
          >
            <Icon name="pricetags-outline" />
            <Text variant="bodyStrong" color="accent" style={styles.listingsLabel}>
              See similar listings
            </Text>
            <Icon name="chevron-forward" size={sizes.iconSmall} />
          </Touchable>
          <Divider />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestion: { marginTop: spacing.sm },
  listingsRow: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  listingsLabel: { flex: 1 },
});
