import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { typography } from '@/constants/theme';
import type { EstimateState } from '@/lib/estimate';
import { formatMoney, parseMinorUnits } from '@/lib/money';
import type { ItemFieldValues } from '@/lib/stamp-schema';
import type { Estimate } from '@/services/api/generated';

/** The value that the item of the enclosing `FormProvider` will have once it is saved. */
export function ValuePreview({ state }: { state: EstimateState }): ReactElement {
  function renderContent(): ReactElement {
    switch (state.status) {
      case 'priced':
        return <ItemValue estimate={state.estimate} />;
      case 'loading':
        return (
          <>
            <Text variant="caption">Checking prices…</Text>
            <Skeleton width="50%" height={typography.stampTitle.lineHeight} />
          </>
        );
      default:
        return (
          <>
            <Text variant="caption">You can refresh it later</Text>
            <Text variant="sectionTitle" color="textSecondary">
              No price
            </Text>
          </>
        );
    }
  }

  return (
    <View accessible aria-live="polite" testID="value-preview" style={styles.preview}>
      {renderContent()}
    </View>
  );
}

function ItemValue({ estimate: { median, currency } }: { estimate: Estimate }): ReactElement {
  const quantity = useWatch<ItemFieldValues, 'quantity'>({ name: 'quantity' });
  const unitValue = parseMinorUnits(median, currency);
  return (
    <>
      <Text variant="caption">
        {quantity} × {formatMoney(unitValue, currency)}
      </Text>
      <Text variant="screenTitle" shrinkToFit>
        {formatMoney(unitValue * quantity, currency)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
});
