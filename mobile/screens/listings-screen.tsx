import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ListingList } from '@/components/listings/listing-list';
import { ListingRowSkeleton } from '@/components/listings/listing-row';
import { BackHeader, TitleHeader } from '@/components/ui/headers';
import { ListScreen } from '@/components/ui/list-screen';
import { RequestErrorView } from '@/components/ui/request-error-view';
import { Screen } from '@/components/ui/screen';
import { SkeletonGroup } from '@/components/ui/skeleton';
import { StateView } from '@/components/ui/state-view';
import { TextButton } from '@/components/ui/text-button';
import { useListings } from '@/hooks/use-listings';
import { useOpenLink } from '@/hooks/use-open-link';
import { CONDITIONS } from '@/lib/stamp-schema';
import { hasErrorCode } from '@/services/api/api-error';

const SKELETON_ROW_COUNT = 6;

export function ListingsScreen(): ReactElement {
  const params = useLocalSearchParams<{ scanId: string; condition?: string }>();
  const condition = CONDITIONS.find((value) => value === params.condition) ?? 'unknown';
  const { data: similarListings, error, refetch } = useListings(params.scanId, condition);
  const openLink = useOpenLink();

  if (similarListings) {
    const soldItemsLink = (
      <TextButton
        label="Find sold items"
        icon="open-outline"
        accessibilityRole="link"
        accessibilityHint="Opens eBay’s own search of sold items"
        onPress={() => openLink(similarListings.sold_search_url)}
      />
    );
    return (
      <ListScreen header={<BackHeader trailing={soldItemsLink} />}>
        {(listProps) => <ListingList {...listProps} similarListings={similarListings} />}
      </ListScreen>
    );
  }

  function renderState(): ReactElement {
    if (hasErrorCode(error, 'not_found')) {
      return (
        <StateView
          icon="pricetags-outline"
          title="No listings yet"
          message="Refresh this stamp’s value to see what sellers are asking."
        />
      );
    }
    if (error) {
      return <RequestErrorView title="Couldn’t load listings" error={error} onRetry={refetch} />;
    }
    return (
      <SkeletonGroup label="Loading listings">
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <ListingRowSkeleton key={index} />
        ))}
      </SkeletonGroup>
    );
  }

  return (
    <Screen header={<BackHeader />}>
      <TitleHeader overline="On eBay" title="Similar listings" />
      {renderState()}
    </Screen>
  );
}
