import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { CollectionOfflineBanner } from '@/components/collection/collection-offline-banner';
import { ItemRow } from '@/components/collection/item-row';
import { ListControls } from '@/components/collection/list-controls';
import { RefreshRow } from '@/components/collection/refresh-row';
import { SyncErrorBanner } from '@/components/collection/sync-error-banner';
import { SyncNotices } from '@/components/collection/sync-notices';
import { TotalPanel } from '@/components/collection/total-panel';
import type { ListProps } from '@/components/ui/list-screen';
import { StateView } from '@/components/ui/state-view';
import { spacing } from '@/constants/theme';
import { useSubscription } from '@/contexts/session-context';
import { useTheme } from '@/contexts/theme-context';
import { useCollectionList } from '@/hooks/use-collection-list';
import { useRefreshCollection } from '@/hooks/use-refresh-collection';
import type { Item } from '@/services/api/generated';

function renderItem({ item }: ListRenderItemInfo<Item>): ReactElement {
  return (
    <View style={styles.row}>
      <ItemRow item={item} />
    </View>
  );
}

function getItemKey(item: Item): string {
  return item.id;
}

/** The virtualized list of a collection that has items, headed by its total and controls. */
export function CollectionList(listProps: ListProps): ReactElement {
  const { colors } = useTheme();
  const { isSubscribed } = useSubscription();
  const { refreshCollection, isRefreshing } = useRefreshCollection();
  const [isPullIndicatorVisible, setIsPullIndicatorVisible] = useState(false);
  const list = useCollectionList();

  async function handlePull(): Promise<void> {
    if (isRefreshing) {
      return;
    }
    // Without a subscription the Paywall opens, and iOS freezes an indicator that leaves the screen.
    setIsPullIndicatorVisible(isSubscribed);
    await refreshCollection();
    setIsPullIndicatorVisible(false);
  }

  function clearFilters(): void {
    list.setQuery('');
    list.setCountry(null);
  }

  return (
    <FlashList
      {...listProps}
      testID="collection-list"
      data={list.matchingItems}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      // By default the list follows its first visible row to that row's index in a new sort order.
      maintainVisibleContentPosition={{ disabled: true }}
      // The header and the rows apply the gutter, so that the chips can scroll to the edges.
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={isPullIndicatorVisible}
          onRefresh={handlePull}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surface}
        />
      }
      ListHeaderComponent={
        <View style={styles.header}>
          <CollectionOfflineBanner />
          <SyncErrorBanner />
          <SyncNotices />
          {/* A search needs this space to show its results above the keyboard. */}
          {list.query === '' && (
            <>
              <TotalPanel />
              <RefreshRow isRefreshing={isRefreshing} onPress={refreshCollection} />
            </>
          )}
          <ListControls list={list} />
        </View>
      }
      ListEmptyComponent={
        <StateView
          isCompact
          icon="search-outline"
          title="No matching stamps"
          message={
            list.country
              ? `None of your stamps from ${list.country} match this search.`
              : 'Try a title, country, year, catalogue number or a word from your notes.'
          }
          action={{ label: 'Show all stamps', onPress: clearFilters }}
          style={styles.noMatch}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  header: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  noMatch: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xxl },
  row: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
