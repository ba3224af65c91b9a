import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CollectionOfflineBanner } from '@/components/collection/collection-offline-banner';
import { SyncNotices } from '@/components/collection/sync-notices';
import { DeleteStampRow } from '@/components/stamp-detail/delete-stamp-row';
import { MissingStamp } from '@/components/stamp-detail/missing-stamp';
import { PriceHistorySection } from '@/components/stamp-detail/price-history-section';
import { StaleValueBanner } from '@/components/stamp-detail/stale-value-banner';
import { StampDetails } from '@/components/stamp-detail/stamp-details';
import { StampOverview } from '@/components/stamp-detail/stamp-overview';
import { BackHeader } from '@/components/ui/headers';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { TextButton } from '@/components/ui/text-button';
import { ValueCard } from '@/components/valuation/value-card';
import { useCollectionActions, useCollectionItem } from '@/contexts/collection-context';
import { useIsOnline } from '@/contexts/connectivity-context';
import { useToast } from '@/contexts/toast-context';
import { useGoBack } from '@/hooks/use-go-back';
import { useItemRefreshToast } from '@/hooks/use-item-refresh-toast';
import { useRefreshItem } from '@/hooks/use-refresh-item';
import { getItemEstimateState } from '@/lib/estimate';
import type { Item } from '@/services/api/generated';

export function StampDetailScreen(): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const { deleteItem } = useCollectionActions();
  const goBack = useGoBack();
  const showToast = useToast();
  // Keeps the content on screen during the closing transition.
  const [deletedItem, setDeletedItem] = useState<Item>();
  const item = useCollectionItem(itemId) ?? deletedItem;

  function handleDelete(): void {
    if (deletedItem) return;
    setDeletedItem(item);
    deleteItem(itemId);
    showToast('Stamp deleted');
    goBack();
  }

  return item ? (
    <SavedStamp item={item} onDelete={handleDelete} />
  ) : (
    <MissingStamp itemId={itemId} />
  );
}

function SavedStamp({ item, onDelete }: { item: Item; onDelete: () => void }): ReactElement {
  const isOnline = useIsOnline();
  const { refreshItem, isRefreshing, outcome, error } = useRefreshItem(item.id);
  useItemRefreshToast(item, outcome, error);

  function startRefresh(): void {
    void refreshItem();
  }

  function openEditForm(): void {
    router.navigate(`/stamps/${item.id}/edit`);
  }

  return (
    <Screen
      header={
        <BackHeader
          trailing={<TextButton label="Edit" onPress={openEditForm} style={styles.editButton} />}
        />
      }
    >
      <CollectionOfflineBanner />
      <SyncNotices itemId={item.id} />
      <StampOverview item={item} />
      <StaleValueBanner item={item} isRefreshing={isRefreshing} onRefresh={startRefresh} />
      <ValueCard
        state={getItemEstimateState(item, { isRefreshing, outcome, isOnline })}
        onRetry={startRefresh}
      />
      <PriceHistorySection itemId={item.id} />
      <ListGroup>
        <ListRow
          icon="refresh-outline"
          title="Refresh value"
          subtitle={isOnline ? undefined : 'Needs a connection'}
          disabled={!isOnline}
          isLoading={isRefreshing}
          onPress={startRefresh}
        />
        <ListRow
          icon="pricetags-outline"
          title="See similar listings"
          onPress={() => router.navigate(`/listings/${item.scan_id}?condition=${item.condition}`)}
        />
        <ListRow
          icon="chatbubble-ellipses-outline"
          title="Ask about this stamp"
          onPress={() => router.navigate(`/threads/new?itemId=${item.id}`)}
        />
      </ListGroup>
      <StampDetails item={item} onEdit={openEditForm} />
      <ListGroup>
        <DeleteStampRow item={item} onDelete={onDelete} />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  editButton: { justifyContent: 'flex-end' },
});
