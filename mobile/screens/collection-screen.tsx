import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CollectionList } from '@/components/collection/collection-list';
import { CollectionPlaceholder } from '@/components/collection/collection-placeholder';
import { OfflineBanner } from '@/components/collection/offline-banner';
import { SyncNotices } from '@/components/collection/sync-notices';
import { TitleHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { spacing } from '@/constants/theme';
import { useCollectionState } from '@/contexts/collection-context';

export function CollectionScreen(): ReactElement {
  const hasList = useCollectionState((state) => state.syncedAt !== null && state.items.length > 0);

  if (!hasList) {
    return (
      <Screen hasTabBar header={<TitleHeader title="Collection" />} contentStyle={styles.content}>
        <OfflineBanner />
        <SyncNotices />
        <CollectionPlaceholder />
      </Screen>
    );
  }

  const addButton = (
    <IconButton
      variant="outlined"
      icon="add"
      label="Add a stamp"
      onPress={() => router.navigate('/scan')}
    />
  );
  return (
    <Screen
      hasTabBar
      hasGutter={false}
      isScrollable={false}
      header={<TitleHeader title="Collection" trailing={addButton} />}
      contentStyle={styles.content}
    >
      <CollectionList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
});
