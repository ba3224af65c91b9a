import { useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { ListingRow } from '@/components/listings/listing-row';
import { Banner } from '@/components/ui/banner';
import { TitleHeader } from '@/components/ui/headers';
import type { ListProps } from '@/components/ui/list-screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { StateView } from '@/components/ui/state-view';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { formatAge, formatDateTimePhrase } from '@/lib/dates';
import { areListingsCurrent } from '@/lib/listings';
import type { SimilarListings } from '@/services/api/generated';

type ListingFilter = 'all' | 'counted' | 'excluded';

const EMPTY_STATES: Record<ListingFilter, { title: string; message: string }> = {
  all: {
    title: 'No listings found',
    message: 'Check the stamp’s details, or look at what has sold on eBay.',
  },
  counted: {
    title: 'None counted',
    message: 'No listing is a single copy of this stamp in this condition.',
  },
  excluded: { title: 'None left out', message: 'Every listing is comparable with your stamp.' },
};

interface ListingListProps extends ListProps {
  similarListings: SimilarListings;
}

export function ListingList({ similarListings, ...listProps }: ListingListProps): ReactElement {
  const { listings, search_query, fetched_at } = similarListings;
  const [filter, setFilter] = useState<ListingFilter>('all');
  const isCurrent = areListingsCurrent(fetched_at);

  const counted = listings.filter((listing) => listing.exclusion_reason === null);
  const excluded = listings.filter((listing) => listing.exclusion_reason !== null);
  const sections = [
    { key: 'counted', data: counted },
    { key: 'excluded', data: excluded },
  ].filter(({ key, data }) => data.length > 0 && (filter === 'all' || filter === key));

  const header = (
    <View style={styles.header}>
      <TitleHeader
        overline={`On eBay ${isCurrent ? 'now' : formatAge(fetched_at)}`}
        title="Similar listings"
        subtitle={`Asking prices for “${search_query}”, fetched ${formatDateTimePhrase(fetched_at)}.`}
      />
      {!isCurrent && <Banner icon="time-outline" message="Some may have ended or changed price." />}
      {listings.length > 0 && (
        <SegmentedControl
          label="Listings to show"
          options={[
            { value: 'all', label: `All · ${listings.length}` },
            { value: 'counted', label: `Counted · ${counted.length}` },
            { value: 'excluded', label: `Left out · ${excluded.length}` },
          ]}
          value={filter}
          onChange={setFilter}
        />
      )}
    </View>
  );

  return (
    <SectionList
      {...listProps}
      sections={sections}
      keyExtractor={(listing) => listing.external_id}
      renderItem={({ item }) => <ListingRow listing={item} />}
      renderSectionHeader={({ section }) =>
        section.key === 'excluded' ? (
          <Text variant="overline" accessibilityRole="header" style={styles.sectionHeader}>
            Left out of the estimate
          </Text>
        ) : null
      }
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <StateView isCompact icon="pricetags-outline" {...EMPTY_STATES[filter]} />
      }
      contentContainerStyle={[listProps.contentContainerStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { gap: spacing.sm, paddingBottom: spacing.xxs },
  sectionHeader: { marginTop: spacing.lg },
});
