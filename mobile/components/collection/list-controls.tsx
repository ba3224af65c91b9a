import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterChips } from '@/components/collection/filter-chips';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useCollectionState } from '@/contexts/collection-context';
import type { CollectionListState } from '@/hooks/use-collection-list';
import { formatMoney } from '@/lib/money';
import { formatCount, joinDetails } from '@/lib/stamp-text';

interface ListControlsProps {
  list: CollectionListState;
}

function Subtotal({ list: { subtotal, country } }: ListControlsProps): ReactElement {
  const currency = useCollectionState((state) => state.currency);
  const { value, itemCount, pricedCount } = subtotal;

  return (
    <View accessible aria-live="polite" testID="collection-subtotal" style={styles.subtotal}>
      <Text variant="caption" style={styles.subtotalLabel}>
        {joinDetails([
          country,
          formatCount(itemCount, 'stamp'),
          pricedCount < itemCount && `${(itemCount - pricedCount).toLocaleString()} unpriced`,
        ])}
      </Text>
      {value !== null && <Text variant="rowTitle">{formatMoney(value, currency)}</Text>}
    </View>
  );
}

/** Search, sort order and country filter, with the subtotal of the matching items. */
export function ListControls({ list }: ListControlsProps): ReactElement {
  const isFiltered = list.query !== '' || list.country !== null;

  return (
    <View style={styles.controls}>
      <SearchField label="Search your stamps" value={list.query} onChangeText={list.setQuery} />
      <FilterChips
        sortOrder={list.sortOrder}
        countries={list.countries}
        selectedCountry={list.country}
        onSortOrderChange={list.setSortOrder}
        onCountryChange={list.setCountry}
      />
      {isFiltered && list.matchingItems.length > 0 && <Subtotal list={list} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs },
  subtotal: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xxs,
    paddingRight: spacing.sm,
  },
  subtotalLabel: { flex: 1 },
});
