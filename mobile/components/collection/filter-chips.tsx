import { memo, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { SortChip } from '@/components/collection/sort-chip';
import { Chip } from '@/components/ui/chip';
import { spacing } from '@/constants/theme';
import type { SortOrder } from '@/lib/collection-list';

interface FilterChipsProps {
  sortOrder: SortOrder;
  countries: string[];
  /** Null selects every country. */
  selectedCountry: string | null;
  onSortOrderChange: (sortOrder: SortOrder) => void;
  onCountryChange: (country: string | null) => void;
}

/** Virtualized and memoized, because a worldwide collection has hundreds of countries. */
export const FilterChips = memo(function FilterChips({
  sortOrder,
  countries,
  selectedCountry,
  onSortOrderChange,
  onCountryChange,
}: FilterChipsProps): ReactElement {
  return (
    <FlatList
      horizontal
      data={[null, ...countries]}
      keyExtractor={(country) => country ?? ''}
      renderItem={({ item: country }) => (
        <Chip
          label={country ?? 'All'}
          isSelected={country === selectedCountry}
          onPress={() => onCountryChange(country === selectedCountry ? null : country)}
          style={styles.chip}
        />
      )}
      ListHeaderComponent={<SortChip value={sortOrder} onChange={onSortOrderChange} />}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter },
  chip: { marginLeft: spacing.xs },
});
